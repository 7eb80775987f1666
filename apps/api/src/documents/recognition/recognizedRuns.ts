import type { Line, Word } from 'tesseract.js';
import { getHeight, getWidth, type Box } from '../pdfLayout/geometry';
import type { PageContent } from '../pdfLayout/readPages';
import { splitSequence } from '../pdfLayout/sequences';
import type { TextRun } from '../pdfLayout/textRuns';
import { findImageRules } from './imageRules';
import type { PageImage } from './pageImages';

/** The page is scaled so that its body text has this size, since the layout rules are in points. */
const BODY_FONT_SIZE = 11;
/** Measured letter heights vary by up to this ratio within one font size. */
const MAX_BODY_HEIGHT_RATIO = 1.2;
/** The height of a capital or an ascender, as a share of the font size. */
const ASCENDER_RATIO = 0.7;
const MIN_RUN_GAP_EM = 0.9;
/** Text below this is a picture, a shadow or the desk around a page. */
const MIN_RUN_CONFIDENCE = 30;
/** Table borders are recognized as these characters. */
const BORDER_CHARACTERS = /^[|_]+|[|_]+$/g;
/** The model has no bullet character, and reads a bullet as one of these. */
const MISREAD_BULLET = /^[®¢©«»°e+](?= \p{Lu}|$)/u;

/** Measured on the words that have ascenders and no descenders. */
function measureFontSize(words: Word[]): number | undefined {
  const sizes = words
    .filter(({ text }) => /^(?=.*[A-Z\dbdhkl])[A-IK-PR-Za-fhik-or-xz\d.:]{2,}$/.test(text))
    .map(({ bbox }) => (bbox.y1 - bbox.y0) / ASCENDER_RATIO)
    .sort((left, right) => left - right);
  return sizes[(sizes.length - 1) >> 1];
}

function isRuleBetween(rule: Box, { bbox: previous }: Word, { bbox: next }: Word): boolean {
  const y = (next.y0 + next.y1) / 2;
  const isBesideWords = rule.top < y && rule.bottom > y;
  return (
    isBesideWords &&
    rule.left > (previous.x0 + previous.x1) / 2 &&
    rule.left < (next.x0 + next.x1) / 2
  );
}

function scaleBox({ left, right, top, bottom }: Box, scale: number): Box {
  return { left: scale * left, right: scale * right, top: scale * top, bottom: scale * bottom };
}

/** Converts recognized lines to the positioned text and ruling lines that a PDF page yields. */
export function convertToPageContent(
  lines: Line[],
  image: PageImage,
  pageNumber: number,
): PageContent {
  const bodySize =
    measureFontSize(lines.flatMap((line) => line.words)) ??
    lines[0]?.rowAttributes.rowHeight ??
    image.height;
  const scale = BODY_FONT_SIZE / bodySize;
  const rules = findImageRules(image, bodySize);
  const verticalRules = rules.filter((rule) => getHeight(rule) > getWidth(rule));

  const runs: TextRun[] = [];
  for (const line of lines) {
    const words = line.words
      .map((word) => ({ ...word, text: word.text.replace(BORDER_CHARACTERS, '') }))
      .filter((word) => word.text !== '');
    const lineSize = measureFontSize(words) ?? bodySize;
    const fontSize =
      lineSize > MAX_BODY_HEIGHT_RATIO * bodySize ? Math.round(scale * lineSize) : BODY_FONT_SIZE;
    // The whole line takes the start of its baseline, which straightens a curved page.
    const bottom = scale * line.baseline.y0;
    const wordGroups = splitSequence(
      words,
      (word, previous) =>
        scale * (word.bbox.x0 - previous.bbox.x1) >= MIN_RUN_GAP_EM * fontSize ||
        verticalRules.some((rule) => isRuleBetween(rule, previous, word)),
    );
    for (const group of wordGroups) {
      if (group.every((word) => word.confidence < MIN_RUN_CONFIDENCE && !/\d/.test(word.text)))
        continue;
      runs.push({
        text: `${group
          .map((word) => word.text)
          .join(' ')
          .replace(MISREAD_BULLET, '•')} `,
        fontId: 'recognized',
        fontSize,
        isBold: false,
        streamIndex: runs.length,
        left: scale * group[0].bbox.x0,
        right: scale * Math.max(...group.map((word) => word.bbox.x1)),
        top: bottom - fontSize,
        bottom,
      });
    }
  }
  return {
    pageNumber,
    width: scale * image.width,
    height: scale * image.height,
    runs,
    rules: rules.map((rule) => scaleBox(rule, scale)),
  };
}
