import { getBounds, getWidth } from './geometry';
import { BULLET, LIST_NUMBER, type Line } from './lines';
import { isRowKey } from './scheduleText';
import { splitSequence, type NonEmptyArray } from './sequences';
import type { Table } from './tableCells';
import type { TextRun } from './textRuns';

const MAX_ROW_GAP_EM = 3.5;
const MAX_COLUMN_COUNT = 16;
const MIN_ROW_COUNT = 2;
const ALIGNMENT_TOLERANCE = 2;
/** Text that crosses a column boundary outweighs a gap at it by this factor. */
const CROSSING_PENALTY = 2;
const SECTION_NUMBER = /^\d\d?(?:\.\d\d?){0,3}$/;

function hasCells({ segments, isBold }: Line): boolean {
  const firstText = segments[0]?.text ?? '';
  const isNumbered =
    firstText.replace(LIST_NUMBER, '') === '' || (isBold && SECTION_NUMBER.test(firstText));
  return segments.length > (isNumbered ? 2 : 1);
}

/** True if `line` is a row, or stays on one side of the gap after the table's first column. */
function continuesTable(line: Line, previous: Line, tableLines: NonEmptyArray<Line>): boolean {
  if (!hasCells(tableLines[0])) return false;
  if (line.top - previous.bottom > MAX_ROW_GAP_EM * line.fontSize) return false;
  if (hasCells(line)) return true;
  const [firstCell, secondCell] = tableLines[0].segments;
  if (!firstCell || !secondCell || line.fontSize > previous.fontSize + 1) return false;
  return line.left > firstCell.right || line.right < secondCell.left;
}

/** Picks the positions that lie in the most gaps between segments and cross the least text. */
function findColumnBoundaries(lines: Line[]): number[] {
  const segments = lines.filter(hasCells).flatMap((line) => line.segments);
  let gaps = lines.flatMap((line) =>
    line.segments.slice(1).map((segment, index) => ({
      left: line.segments[index]?.right ?? segment.left,
      right: segment.left,
    })),
  );
  const countSpanning = (spans: typeof gaps, position: number): number =>
    spans.filter((span) => span.left < position && position < span.right).length;
  const getScore = (position: number): number =>
    countSpanning(gaps, position) - CROSSING_PENALTY * countSpanning(segments, position);

  const boundaries: number[] = [];
  while (boundaries.length < MAX_COLUMN_COUNT) {
    const positions = new Set(gaps.map((gap) => Math.round(gap.right - ALIGNMENT_TOLERANCE)));
    const [best] = [...positions]
      .map((position) => ({ position, score: getScore(position) }))
      .sort((first, second) => second.score - first.score);
    if (!best || best.score < (boundaries.length === 0 ? MIN_ROW_COUNT : 1)) break;
    boundaries.push(best.position);
    gaps = gaps.filter((gap) => gap.left >= best.position || gap.right <= best.position);
  }
  return boundaries.sort((first, second) => first - second);
}

/** Lines whose runs interleave in the content stream are the wrapped cells of one row. */
function groupInterleavedLines(lines: Line[]): Line[][] {
  const groups: { lines: Line[]; lastIndex: number }[] = [];
  for (const line of lines) {
    const indexes = line.runs.map((run) => run.streamIndex);
    const firstIndex = Math.min(...indexes);
    const overlapping = groups.splice(
      groups.findLastIndex((group) => group.lastIndex < firstIndex) + 1,
    );
    groups.push({
      lines: [...overlapping.flatMap((group) => group.lines), line],
      lastIndex: Math.max(...indexes, overlapping.at(-1)?.lastIndex ?? 0),
    });
  }
  // One group means that the table was written column by column.
  return groups.length > 1 ? groups.map((group) => group.lines) : lines.map((line) => [line]);
}

function getRunsByColumn(lines: Line[], boundaries: number[]): TextRun[][] {
  const columns = Array.from({ length: boundaries.length + 1 }, (): TextRun[] => []);
  for (const segment of lines.flatMap((line) => line.segments)) {
    const columnIndex = boundaries.findLastIndex((boundary) => boundary <= segment.left) + 1;
    columns[columnIndex]?.push(...segment.runs);
  }
  return columns;
}

function startsRow(lines: Line[], boundaries: number[]): boolean {
  const isFilled = getRunsByColumn(lines, boundaries).map((runs) => runs.length > 0);
  return (
    isFilled[0] === true ||
    isFilled.filter(Boolean).length > 1 ||
    (isFilled[1] === true && lines.some((line) => isRowKey(line.text)))
  );
}

function buildTable(lines: Line[], boundaries: number[]): Table {
  const widths = getRunsByColumn(lines, boundaries)
    .map(getBounds)
    .map((column, index) => getWidth({ ...column, right: boundaries[index] ?? column.right }));
  const rows = splitSequence(groupInterleavedLines(lines), (group) => startsRow(group, boundaries))
    .map((groups) => getRunsByColumn(groups.flat(), boundaries))
    .map((columns) => columns.map((runs, index) => ({ runs, width: widths[index] ?? 0 })));
  return { ...getBounds(lines), rows };
}

function canBeTable(lines: Line[]): boolean {
  if (lines.every((line) => BULLET.test(line.text))) return false;
  // The narrow gaps of two justified lines can be aligned by chance.
  const hasWideGap = lines.some((line) => line.text.includes('\t'));
  return lines.filter(hasCells).length >= (hasWideGap ? MIN_ROW_COUNT : MIN_ROW_COUNT + 1);
}

function convertGroup(lines: NonEmptyArray<Line>): (Line | Table)[] {
  if (!canBeTable(lines)) return lines;
  const boundaries = findColumnBoundaries(lines);
  const [firstBoundary] = boundaries;
  if (firstBoundary === undefined) return lines;
  // Short lines after the last row, such as the next heading, are not part of the table.
  const endIndex = lines.findLastIndex((line) => hasCells(line) || line.left > firstBoundary) + 1;
  return [buildTable(lines.slice(0, endIndex), boundaries), ...lines.slice(endIndex)];
}

/** Replaces each sequence of lines whose gaps are aligned with a table. */
export function extractAlignedTables(lines: Line[]): (Line | Table)[] {
  return splitSequence(
    lines,
    (line, previous, group) => !continuesTable(line, previous, group),
  ).flatMap(convertGroup);
}
