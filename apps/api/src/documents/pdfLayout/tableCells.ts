import { getBounds, getWidth, type Box } from './geometry';
import { buildLines, type Line } from './lines';
import { isWrappedLine, joinWrappedText } from './lineWrapping';
import { isNumericDate, isRowKey } from './scheduleText';
import { splitSequence } from './sequences';
import type { TextRun } from './textRuns';

const KEY_COLUMN_COUNT = 3;
const MAX_LINE_GAP_EM = 0.8;
const BASELINE_TOLERANCE = 3;

export interface Cell {
  runs: TextRun[];
  /** The width that is available to the cell's text. */
  width: number;
}

export interface Table extends Box {
  rows: Cell[][];
}

/** True if `keys` start at the top of the row, and each has other text on its baseline. */
function areStackedKeys(keys: Line[], rowLines: Line[]): boolean {
  const alignedLines = keys.map((key) =>
    rowLines.find(
      (line) => Math.abs(line.bottom - key.bottom) < BASELINE_TOLERANCE && line.segments.length > 1,
    ),
  );
  return alignedLines[0] === rowLines[0] && !alignedLines.includes(undefined);
}

/** Splits a row that holds several unseparated rows, such as a week with a line for each date. */
function splitStackedRows(row: Cell[]): Cell[][] {
  const keys = row
    .slice(0, KEY_COLUMN_COUNT)
    .map((cell) => buildLines(cell.runs))
    .find((lines) => lines.length > 1 && lines.every((line) => isRowKey(line.text)));
  if (!keys || !areStackedKeys(keys, buildLines(row.flatMap((cell) => cell.runs)))) return [row];

  const findKey = (run: TextRun): Line | undefined =>
    keys.findLast((key) => key.top + BASELINE_TOLERANCE < run.bottom) ?? keys[0];
  return keys.map((key) =>
    row.map((cell) => ({ ...cell, runs: cell.runs.filter((run) => findKey(run) === key) })),
  );
}

/** A word processor breaks a date that is wider than its cell, as in "10/2" above "1". */
function joinSplitDates(lines: Line[], textWidth: number): Line[] {
  const continuesDate = (line: Line, previous: Line): boolean =>
    textWidth - getWidth(previous) < line.fontSize && isNumericDate(previous.text + line.text);
  return splitSequence(lines, (line, previous) => !continuesDate(line, previous)).map((parts) => ({
    ...parts[0],
    ...getBounds(parts),
    text: parts.map((part) => part.text).join(''),
  }));
}

function getCellText({ runs, width }: Cell, compoundWords: Set<string>): string {
  const textWidth = Math.max(width, getWidth(getBounds(runs)));
  const paragraphs = splitSequence(
    joinSplitDates(buildLines(runs), textWidth),
    (line, previous) =>
      line.top - previous.bottom > MAX_LINE_GAP_EM * line.fontSize ||
      (isRowKey(line.text) && isRowKey(previous.text)) ||
      !isWrappedLine(line, previous, textWidth - getWidth(previous)),
  );
  return paragraphs
    .map((lines) => lines.map((line) => line.text))
    .map((texts) => joinWrappedText(texts, compoundWords))
    .join('\n');
}

/** Returns the text of each cell, without the rows that are empty. */
export function getTableRows(table: Table, compoundWords: Set<string>): string[][] {
  return table.rows
    .flatMap(splitStackedRows)
    .map((row) => row.map((cell) => getCellText(cell, compoundWords)))
    .filter((row) => row.some((text) => text !== ''));
}
