import { getWidth } from './geometry';
import { buildLines } from './lines';
import { splitSequence } from './sequences';
import type { TextRun } from './textRuns';

/** A shorter or narrower stack of lines is a table cell or a table column. */
const MIN_COLUMN_SHARE_OF_PAGE_HEIGHT = 0.22;
const MIN_MEAN_LINE_WIDTH_EM = 8;
const MIN_COLUMN_LINE_COUNT = 4;

function startsColumn(run: TextRun, precedingRuns: TextRun[]): boolean {
  const adjacentLines = buildLines(precedingRuns.filter((other) => other.bottom > run.top));
  const totalWidthEm = adjacentLines.reduce((sum, line) => sum + getWidth(line) / line.fontSize, 0);
  return (
    adjacentLines.length >= MIN_COLUMN_LINE_COUNT &&
    totalWidthEm / adjacentLines.length >= MIN_MEAN_LINE_WIDTH_EM &&
    adjacentLines.every((line) => line.right <= run.left)
  );
}

/**
 * Splits a page's runs, given in stream order, into columns in reading order. A column starts where
 * the stream moves far up the page, to the right of the text before it.
 */
export function splitIntoColumns(runs: TextRun[], pageHeight: number): TextRun[][] {
  return splitSequence(
    runs,
    (run, previous, column) =>
      previous.bottom - run.bottom > MIN_COLUMN_SHARE_OF_PAGE_HEIGHT * pageHeight &&
      run.left > previous.right &&
      startsColumn(run, column),
  );
}
