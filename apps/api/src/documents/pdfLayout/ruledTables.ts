import {
  areTouching,
  containsCenter,
  getBounds,
  getCenter,
  getHeight,
  getWidth,
  type Box,
} from './geometry';
import { buildLines } from './lines';
import { splitSequence } from './sequences';
import type { Cell, Table } from './tableCells';
import type { TextRun } from './textRuns';

const JOIN_TOLERANCE = 3;
/** Closer rules are one double border. */
const MIN_CELL_SIZE = 7;
const CELL_PADDING = 5;
/** A page with more rules is a drawing. The bound keeps the quadratic grouping fast. */
const MAX_RULE_COUNT = 4000;
/** A frame around one or two columns of text is not a table. */
const MIN_FILLED_CELL_COUNT = 3;

interface RuleGroup {
  bounds: Box;
  rules: Box[];
}

/** A row or column boundary, with the rules that are drawn along it. */
interface GridLine {
  position: number;
  rules: Box[];
}

function groupConnectedRules(rules: Box[]): RuleGroup[] {
  const groups = new Set<RuleGroup>();
  for (const rule of rules.toSorted((first, second) => first.top - second.top)) {
    const merged = { bounds: rule, rules: [rule] };
    for (const group of groups) {
      if (!areTouching(group.bounds, merged.bounds, JOIN_TOLERANCE)) continue;
      if (!group.rules.some((other) => areTouching(other, rule, JOIN_TOLERANCE))) continue;
      merged.bounds = getBounds([merged.bounds, group.bounds]);
      merged.rules = merged.rules.concat(group.rules);
      groups.delete(group);
    }
    groups.add(merged);
  }
  return [...groups];
}

/** `outerPositions` close a grid that has no outer border. */
function getGridLines(rules: Box[], axis: 'x' | 'y', outerPositions: number[]): GridLine[] {
  const gridLines: GridLine[] = [
    ...outerPositions.map((position) => ({ position, rules: [] })),
    ...rules.map((rule) => ({ position: getCenter(rule)[axis], rules: [rule] })),
  ];
  return splitSequence(
    gridLines.sort((first, second) => first.position - second.position),
    (gridLine, previous) => gridLine.position - previous.position >= MIN_CELL_SIZE,
  ).map((group) => ({ position: group[0].position, rules: group.flatMap((line) => line.rules) }));
}

/** Returns the index of the last grid line before `position` that is drawn beside the text. */
function findCellIndex(
  gridLines: GridLine[],
  position: number,
  isBesideText: (rule: Box) => boolean,
): number {
  const index = gridLines
    .slice(0, -1)
    .findLastIndex((line) => line.position < position && line.rules.some(isBesideText));
  return Math.max(0, index);
}

/** A row without vertical rules is one merged cell, unless its text keeps to the table's columns. */
function splitUnruledRow(row: Cell[], columnLines: GridLine[]): Cell[] {
  if (row.slice(1).some((cell) => cell.runs.length > 0)) return row;
  const lines = buildLines(row[0]?.runs ?? []);
  if (lines.every((line) => line.segments.length === 1)) return row;

  const getColumnIndex = (x: number): number =>
    Math.max(
      0,
      columnLines.slice(0, -1).findLastIndex((line) => line.position < x),
    );
  const runs = lines.flatMap((line) => line.runs);
  if (runs.some((run) => getColumnIndex(run.left) !== getColumnIndex(run.right))) return row;
  return row.map((cell, index) => ({
    ...cell,
    runs: runs.filter((run) => getColumnIndex(run.left) === index),
  }));
}

function buildTable({ bounds, rules }: RuleGroup, runs: TextRun[]): Table {
  const verticalRules = rules.filter((rule) => getHeight(rule) > getWidth(rule));
  const horizontalRules = rules.filter((rule) => getHeight(rule) <= getWidth(rule));
  const columnLines = getGridLines(verticalRules, 'x', [bounds.left, bounds.right]);
  const rowLines = getGridLines(horizontalRules, 'y', [bounds.top, bounds.bottom]);
  const widths = columnLines
    .slice(1)
    .map((line, index) => line.position - (columnLines[index]?.position ?? 0) - 2 * CELL_PADDING);
  const rows = rowLines.slice(1).map(() => widths.map((width): Cell => ({ runs: [], width })));

  for (const run of runs.filter((candidate) => containsCenter(bounds, candidate))) {
    const x = Math.min(getCenter(run).x, run.left + run.fontSize);
    const y = run.bottom - run.fontSize / 3;
    const rowIndex = findCellIndex(rowLines, y, (rule) => rule.left <= x && x <= rule.right);
    const columnIndex = findCellIndex(columnLines, x, (rule) => rule.top <= y && y <= rule.bottom);
    rows[rowIndex]?.[columnIndex]?.runs.push(run);
  }
  return { ...bounds, rows: rows.map((row) => splitUnruledRow(row, columnLines)) };
}

function hasTabularContent({ rows }: Table): boolean {
  const filledRows = rows.map((row) => row.filter((cell) => cell.runs.length > 0));
  return (
    filledRows.flat().length >= MIN_FILLED_CELL_COUNT && filledRows.some((row) => row.length > 1)
  );
}

/** Builds a table from each grid of ruling lines. Cells with no rule between them are merged. */
export function extractRuledTables(
  runs: TextRun[],
  rules: Box[],
): { tables: Table[]; remainingRuns: TextRun[] } {
  const tables: Table[] = [];
  let remainingRuns = runs;
  const groups = rules.length > MAX_RULE_COUNT ? [] : groupConnectedRules(rules);
  for (const group of groups.filter((candidate) => candidate.rules.length > 2)) {
    const table = buildTable(group, remainingRuns);
    if (!hasTabularContent(table)) continue;
    tables.push(table);
    remainingRuns = remainingRuns.filter((run) => !containsCenter(table, run));
  }
  return { tables, remainingRuns };
}
