import type { DateContext } from '../tokens/dates';
import { findToken, hasKind, isNumeral, isWordOrNoun, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import {
  ASSIGNMENT_LABEL,
  DATE_LABEL,
  DUE_LABEL,
  READING_LABEL,
  RELEASE_LABEL,
  TOPIC_LABEL,
  WEEK_LABEL,
  WEIGHT_LABEL,
} from '../vocabulary/phrases';
import { getEntryPrefix } from './periods';

const MAX_HEADER_LENGTH = 80;
const HEADER_LABELS = [
  ASSIGNMENT_LABEL,
  DATE_LABEL,
  DUE_LABEL,
  READING_LABEL,
  TOPIC_LABEL,
  WEEK_LABEL,
  WEIGHT_LABEL,
];
const PLAIN_NUMBER = /^\d\d?(?:\.\d\d?)?$/;
const DATE_WITHOUT_SLASH = /^(\d\d?)[-.](\d\d?)\.?$/;
const LEADING_ITEM_NUMBER = /^(?:#\d|\d\d?(?:$|:| \(| due))/i;

export interface Column {
  label: string;
  /** Set in a calendar grid, and under a header such as "Due Friday". */
  weekday: number | null;
  /** The item that the column's numbers count, as in "Homework". */
  itemNoun: string | null;
}

export interface CellParagraph {
  /** As printed. */
  source: string;
  /** With the words that its header and the other cells of its row imply. */
  text: string;
  tokens: Token[];
}

export interface Cell extends Column {
  paragraphs: CellParagraph[];
}

/** Returns null if `row` is not a header row. */
export function parseHeader(row: string[], context: DateContext): Column[] | null {
  if (row.some((text) => text.length > MAX_HEADER_LENGTH || /^\d/.test(text))) return null;
  const labels = row.map((text) => text.replaceAll('\n', ' '));
  const tokensByCell = labels.map((label) => tokenize(label, context));
  const hasValue = (token: Token): boolean =>
    token.kind === 'noun'
      ? token.number !== null
      : hasKind([token], 'date', 'week', 'percent', 'undated');
  if (tokensByCell.flat().some(hasValue)) return null;

  const columns = tokensByCell.map((tokens, index) => ({
    label: labels[index] ?? '',
    weekday: findToken(tokens, 'weekday')?.weekday ?? null,
    itemNoun: findToken(tokens, 'noun')?.singular ?? null,
  }));
  const weekdayCount = columns.filter((column) => column.weekday !== null).length;
  const knownLabels = labels.filter((label) =>
    HEADER_LABELS.some((pattern) => pattern.test(label)),
  );
  const isWeekdayRow =
    weekdayCount === 1 && tokensByCell.some((tokens) => tokens[0]?.kind === 'weekday');
  return weekdayCount > 1 || (knownLabels.length > 1 && !isWeekdayRow) ? columns : null;
}

/** Rewrites a bare value as its header explains it: "3" under "Week" becomes "Week 3". */
function applyHeader(text: string, { label, itemNoun }: Column): string {
  if (DATE_LABEL.test(label)) return text.replace(DATE_WITHOUT_SLASH, '$1/$2');
  if (WEEK_LABEL.test(label) && PLAIN_NUMBER.test(text)) return `Week ${text}`;
  if (WEIGHT_LABEL.test(label) && PLAIN_NUMBER.test(text)) return `${text}%`;
  const isItemNumber = LEADING_ITEM_NUMBER.test(text) && !READING_LABEL.test(label);
  return itemNoun !== null && isItemNumber ? `${itemNoun} ${text}` : text;
}

function getTokens(cell: Cell): Token[] {
  return cell.paragraphs.flatMap((paragraph) => paragraph.tokens);
}

/** Returns the texts of a cell that only gives the date, time or weight of an item in its row. */
function getAttributeTexts(cell: Cell, precedingCells: Cell[]): string[] {
  const tokens = getTokens(cell).filter((token) => token.kind !== 'punctuation');
  if (isWordOrNoun(tokens[0]) || hasKind(tokens, 'noun')) return [];
  const texts = cell.paragraphs.map((paragraph) => paragraph.text);
  const hasDay = hasKind(tokens, 'date', 'weekday', 'week', 'undated');
  if (tokens[0]?.kind === 'due')
    return hasDay || hasKind(tokens, 'time') || !tokens[1] ? texts : [];
  if (!hasDay) return texts;
  if (DUE_LABEL.test(cell.label)) return texts.map((text) => `due ${text}`);

  const isRowDated = precedingCells.some((other) =>
    hasKind(getEntryPrefix(getTokens(other)), 'date'),
  );
  return isRowDated || cell.weekday !== null || RELEASE_LABEL.test(cell.label) ? [] : texts;
}

function findItemCell(precedingCells: Cell[], isDue: boolean): Cell | undefined {
  const namedCells = precedingCells.filter((cell) => {
    const tokens = getTokens(cell);
    return tokens
      .slice(getEntryPrefix(tokens).length)
      .some((token) => isWordOrNoun(token) && !isNumeral(token));
  });
  const hasNoun = (cell: Cell): boolean => hasKind(getTokens(cell), 'noun');
  // In a table of assessments, the first cell names the item and the others describe it.
  const titleCell = namedCells[0] === precedingCells[0] ? namedCells[0] : undefined;
  if (titleCell && (isDue || hasNoun(titleCell))) return titleCell;
  return (
    namedCells.find(
      (cell) => ASSIGNMENT_LABEL.test(cell.label) && !READING_LABEL.test(cell.label),
    ) ?? (isDue ? namedCells.at(-1) : (namedCells.findLast(hasNoun) ?? titleCell))
  );
}

/** Pairs the paragraphs of both cells if their counts are equal. */
function appendAttributes(cell: Cell, attributeTexts: string[], context: DateContext): void {
  const isPaired = cell.paragraphs.length === attributeTexts.length;
  for (const [index, paragraph] of cell.paragraphs.entries()) {
    const texts = isPaired ? attributeTexts.slice(index, index + 1) : attributeTexts.slice(0, 3);
    paragraph.text = [paragraph.text, ...texts].join(', ');
    paragraph.tokens = tokenize(paragraph.text, context);
  }
}

/** Tokenizes a row, so that "Essay 1 | Oct 5 | 20%" under "Due" reads "Essay 1, due Oct 5, 20%". */
export function parseRow(row: string[], columns: Column[], context: DateContext): Cell[] {
  const cells: Cell[] = [];
  for (const [index, cellText] of row.entries()) {
    const column = columns[index] ?? { label: '', weekday: null, itemNoun: null };
    const paragraphs = cellText
      .split('\n')
      .filter((source) => source !== '')
      .map((source) => ({ source, text: applyHeader(source, column) }))
      .map((paragraph) => ({ ...paragraph, tokens: tokenize(paragraph.text, context) }));
    const cell = { ...column, paragraphs };

    const attributeTexts = getAttributeTexts(cell, cells);
    const isDue = attributeTexts.some((text) => DUE_LABEL.test(text));
    const itemCell = attributeTexts.length > 0 ? findItemCell(cells, isDue) : undefined;
    if (itemCell) appendAttributes(itemCell, attributeTexts, context);
    // A due date belongs to its item alone. Any other date also dates the rest of the row.
    cells.push(itemCell && isDue ? { ...cell, paragraphs: [] } : cell);
  }
  return cells;
}
