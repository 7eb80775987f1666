import { getWidth } from './geometry';
import { BULLET, LIST_NUMBER, type Line } from './lines';

/** Word widths are estimated from character counts, so a word must fit with this much to spare. */
const FIT_MARGIN_EM = 1;
const MAX_FONT_SIZE_DIFFERENCE = 1;
export const LOWERCASE_START = /^\p{Ll}/u;
const NON_LETTER = /\P{L}/u;
const HYPHENATED_END = /\p{L}[-‐\u00AD]$/u;
const ATTACHED_DASH_END = /\S[-‐–—/]$/;
const COMPOUND_WORD = /(?<!\p{L})\p{L}+-\p{L}+/gu;

/** True if `line` continues `previous`, which left `unusedWidth` points of its column empty. */
export function isWrappedLine(line: Line, previous: Line, unusedWidth: number): boolean {
  if (Math.abs(line.fontSize - previous.fontSize) > MAX_FONT_SIZE_DIFFERENCE) return false;
  if (BULLET.test(line.text)) return false;
  const isPreviousHalfFull = getWidth(previous) > unusedWidth;
  if (LOWERCASE_START.test(line.text) && isPreviousHalfFull) return !LIST_NUMBER.test(line.text);
  if (previous.isBold && !line.runs[0]?.isBold) return false;
  if (line.isBold && !previous.runs.at(-1)?.isBold && !line.text.endsWith('.')) return false;

  const [firstWord = ''] = line.text.split(/\s/, 1);
  const firstWordWidth = (getWidth(line) * firstWord.length) / line.text.length;
  return firstWordWidth + FIT_MARGIN_EM * line.fontSize > unusedWidth;
}

/** Returns the hyphenated words of `texts`, whose hyphen is kept when it falls at a line break. */
export function findCompoundWords(texts: string[]): Set<string> {
  const hyphenatedTexts = texts.filter((text) => text.includes('-'));
  return new Set(hyphenatedTexts.flatMap((text) => text.toLowerCase().match(COMPOUND_WORD) ?? []));
}

function isSplitWord(text: string, nextText: string, compoundWords: Set<string>): boolean {
  if (!HYPHENATED_END.test(text) || !LOWERCASE_START.test(nextText)) return false;
  const prefix = text.split(NON_LETTER).at(-2) ?? '';
  const [suffix = ''] = nextText.split(NON_LETTER, 1);
  return !compoundWords.has(`${prefix}-${suffix}`.toLowerCase());
}

export function joinWrappedText(texts: string[], compoundWords: Set<string>): string {
  const parts = texts.map((text, index) => {
    const nextText = texts[index + 1];
    if (nextText === undefined) return text;
    if (isSplitWord(text, nextText, compoundWords)) return text.slice(0, -1);
    return ATTACHED_DASH_END.test(text) ? text : `${text} `;
  });
  return parts.join('');
}
