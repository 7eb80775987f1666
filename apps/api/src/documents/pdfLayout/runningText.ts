import type { Line } from './lines';
import { splitSequence } from './sequences';
import type { TextRun } from './textRuns';

const MARGIN_SHARE_OF_PAGE = 0.12;
/** LaTeX prints a page number far above the edge of the page. */
const PAGE_NUMBER_MARGIN_SHARE_OF_PAGE = 0.2;
const MIN_GAP_TO_BODY_EM = 0.6;
const MAX_MARGIN_LINE_COUNT = 3;
/** Left, center and right. A line with more segments is a table's repeated header. */
const MAX_SEGMENT_COUNT = 3;
const MIN_REPEAT_COUNT = 3;
/** "3", "- iii -", "p. 3" or "Page 3 of 9". */
const PAGE_NUMBER =
  /^[-– ]*(?:page |p\. ?)?(?:\d{1,4}|[ivx]{1,5})(?: ?(?:of|\/) ?\d{1,4})?[-– ]*$/i;

interface PageLines {
  pageNumber: number;
  height: number;
  lines: Line[];
}

/** Returns the first and last lines of the page, if they are near its edge and apart from the body. */
function getMarginLines({ lines, height }: PageLines): Line[] {
  const groups = splitSequence(
    lines,
    (line, previous) => line.top - previous.bottom > MIN_GAP_TO_BODY_EM * line.fontSize,
  );
  const isInMargin = ({ text, top, bottom }: Line): boolean => {
    const share = PAGE_NUMBER.test(text) ? PAGE_NUMBER_MARGIN_SHARE_OF_PAGE : MARGIN_SHARE_OF_PAGE;
    return Math.min(top, height - bottom) < share * height;
  };
  return groups
    .filter((group) => group.length <= MAX_MARGIN_LINE_COUNT && group.every(isInMargin))
    .flat()
    .filter((line) => line.segments.length <= MAX_SEGMENT_COUNT);
}

/** Two texts share a key if they are equal, apart from a number that advances with the page. */
function getRepeatKeys(text: string, line: Line, pageNumber: number): string[] {
  const variants = [...text.matchAll(/\d+/g)].map(
    ({ 0: digits, index }) =>
      `${text.slice(0, index)}{${Number(digits) - pageNumber}}${text.slice(index + digits.length)}`,
  );
  return [text, ...variants].map((variant) => `${Math.round(line.bottom)} ${variant}`);
}

function findRunningLines(pages: PageLines[], bodyFontSize: number): Line[] {
  const candidates = pages.flatMap((page) =>
    getMarginLines(page).map((line) => ({
      line,
      keysBySegment: line.segments
        .filter((segment) => !PAGE_NUMBER.test(segment.text))
        .map((segment) => getRepeatKeys(segment.text, line, page.pageNumber)),
    })),
  );
  const repeatCounts = new Map<string, number>();
  for (const key of candidates.flatMap((candidate) => candidate.keysBySegment.flat())) {
    repeatCounts.set(key, (repeatCounts.get(key) ?? 0) + 1);
  }

  const runningLines = candidates.filter(({ line, keysBySegment }) => {
    // Large text on a few consecutive pages is the title of a slide that continues.
    const requiredCount = line.fontSize > bodyFontSize + 1 ? pages.length : MIN_REPEAT_COUNT;
    const minCount = Math.max(2, Math.min(requiredCount, pages.length - 1));
    const isRepeated = (key: string): boolean => (repeatCounts.get(key) ?? 0) >= minCount;
    return keysBySegment.every((keys) => keys.some(isRepeated));
  });
  return runningLines.map(({ line }) => line);
}

/** Returns the runs of the running headers, the running footers and the page numbers. */
export function findRunningText(pages: PageLines[], bodyFontSize: number): Set<TextRun> {
  const runningLines = findRunningLines(pages, bodyFontSize);
  // On a full slide, the page number shares its line with the body.
  const baselines = new Set(runningLines.map((line) => Math.round(line.bottom)));
  const sharedNumbers = pages.flatMap(({ lines, pageNumber }) =>
    lines
      .flatMap((line) => line.segments.slice(-1))
      .filter(
        ({ text, bottom }) => text === String(pageNumber) && baselines.has(Math.round(bottom)),
      ),
  );
  return new Set([...runningLines, ...sharedNumbers].flatMap((span) => span.runs));
}
