import { getDominantFontSize, type Line } from './lines';
import { findCompoundWords } from './lineWrapping';
import { getWeightedMode } from './sequences';
import type { TextRun } from './textRuns';

const LOWERCASE_WORD_START = /^\p{Ll}{2}/u;
const MIN_HEADING_SCALE = 1.12;
const SINGLE_LINE_SPACING_EM = 1.2;

export interface DocumentStyle {
  bodyFontSize: number;
  /** The font sizes above the body's, largest first. */
  headingFontSizes: number[];
  /** The usual distance between the baselines of a paragraph. */
  lineSpacingEm: number;
  compoundWords: Set<string>;
}

/** Measured before lines that start in lower case, which nearly always continue a paragraph. */
function measureLineSpacing(lines: Line[]): number {
  const samples = lines.flatMap((line, index): [number, number][] => {
    const previous = lines[index - 1];
    if (!previous || !LOWERCASE_WORD_START.test(line.text)) return [];
    return [[Number(((line.bottom - previous.bottom) / line.fontSize).toFixed(1)), 1]];
  });
  return Math.max(SINGLE_LINE_SPACING_EM, getWeightedMode(samples));
}

/** `lines` are the lines outside ruled tables, and `runs` are all of the document's text. */
export function measureDocumentStyle(lines: Line[], runs: TextRun[]): DocumentStyle {
  const bodyFontSize = getDominantFontSize(runs);
  return {
    bodyFontSize,
    headingFontSizes: [...new Set(lines.map((line) => line.fontSize))]
      .filter((fontSize) => fontSize >= MIN_HEADING_SCALE * bodyFontSize)
      .sort((first, second) => second - first),
    lineSpacingEm: measureLineSpacing(lines),
    compoundWords: findCompoundWords(runs.map((run) => run.text)),
  };
}
