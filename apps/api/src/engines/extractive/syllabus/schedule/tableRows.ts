import { assertWithinSyllabusLimit, SYLLABUS_LIMITS } from '../../../validation/syllabusLimits';
import type { DateContext } from '../tokens/dates';
import { DIGIT } from '../tokens/numbers';
import { splitSentences } from '../tokens/sentences';
import {
  filterTokens,
  findToken,
  hasKind,
  isNumeral,
  isOneOf,
  isWordOrNoun,
  omitWords,
  type Token,
} from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { DUE_LABEL, RELEASE_LABEL, TITLE_LABEL, TYPE_LABEL } from '../vocabulary/phrases';
import { FUNCTION_WORDS, GENERIC_WORDS, NEGATIONS, PER_ITEM_WORDS } from '../vocabulary/words';
import { isAssignmentLabel } from './labels';
import { getEntryPrefix, omitEntryPrefix } from './periods';
import { getCellTokens, isDueNote, parseCell, type Cell, type CellParagraph } from './tableCells';
import { createColumn, type Column } from './tableHeaders';

const MAX_ATTRIBUTE_COUNT = 20;
const MAX_ATTRIBUTES_LENGTH = 300;

/** True for "10%" and "3 x 10% each = 30%". */
function isWeightOnly(tokens: Token[]): boolean {
  const words = omitWords(tokens, PER_ITEM_WORDS).filter(isWordOrNoun);
  return hasKind(tokens, 'percent') && words.every(isNumeral) && !hasKind(tokens, 'date');
}

/** In "Test 1 | 10% | Written in the gym on Oct 6 at 2 pm", the description dates the item. */
function getDescribedDate(cell: Cell, precedingCells: Cell[]): string[] {
  const itemTokens = precedingCells.flatMap(getCellTokens);
  const tokens = getCellTokens(cell);
  const [date, ...otherDates] = filterTokens(tokens, 'date');
  const isUndatedItem = hasKind(itemTokens, 'percent') && !hasKind(itemTokens, 'date');
  if (!isUndatedItem || date?.dates.length !== 1 || otherDates.length > 0) return [];
  return [`${date.text} ${findToken(tokens, 'time')?.text ?? ''}`];
}

/** Returns the texts of a cell that only gives the date, time or weight of an item in its row. */
function getAttributeTexts(cell: Cell, precedingCells: Cell[]): string[] {
  const tokens = getCellTokens(cell).filter((token) => token.kind !== 'punctuation');
  const texts = cell.paragraphs.slice(0, MAX_ATTRIBUTE_COUNT).map((paragraph) => paragraph.text);
  if (isWeightOnly(tokens)) return texts;
  const hasDay = hasKind(tokens, 'date', 'weekday', 'week', 'undated');
  const [firstToken] = omitWords(tokens, FUNCTION_WORDS, GENERIC_WORDS);
  if (!firstToken || isOneOf(tokens[0], NEGATIONS)) return [];
  if (isWordOrNoun(firstToken) || hasKind(tokens, 'noun'))
    return getDescribedDate(cell, precedingCells);
  if (firstToken.kind === 'due') return hasDay || isDueNote(tokens) ? texts : [];
  if (!hasDay) return texts;
  if (DUE_LABEL.test(cell.label)) return texts.map((text) => `due ${text}`);

  const isRowDated = precedingCells.some((other) =>
    hasKind(getEntryPrefix(getCellTokens(other)), 'date'),
  );
  const isWeekdayCell = tokens.every((token) => token.kind === 'weekday');
  return isRowDated || isWeekdayCell || cell.weekday !== null || RELEASE_LABEL.test(cell.label)
    ? []
    : texts;
}

function startsWithNumberedWork(cell: Cell): boolean {
  const [token] = getCellTokens(cell);
  return token?.kind === 'noun' && token.noun.role === 'work' && token.number !== null;
}

function findItemCell(precedingCells: Cell[], isDue: boolean): Cell | undefined {
  const namedCells = precedingCells.filter((cell) =>
    omitEntryPrefix(getCellTokens(cell)).some(isWordOrNoun),
  );
  if (namedCells.length === 1) return namedCells[0];
  const hasNoun = (cell: Cell): boolean => hasKind(getCellTokens(cell), 'noun');

  // In a table of assessments, the first cell names the item and the others describe it.
  const titleCell = namedCells[0] === precedingCells[0] ? namedCells[0] : undefined;
  const numberedCell = isDue
    ? namedCells.filter(startsWithNumberedWork).at(titleCell ? 0 : -1)
    : undefined;
  if (numberedCell) return numberedCell;
  if (titleCell && hasNoun(titleCell)) return titleCell;
  return (
    namedCells.find(({ label, itemNoun }) => isAssignmentLabel(label) || label === itemNoun) ??
    (isDue ? (titleCell ?? namedCells.at(-1)) : (namedCells.findLast(hasNoun) ?? titleCell))
  );
}

/** Omits the instructions after an item's name, which would separate it from its due date. */
function omitInstructions({ text, tokens }: CellParagraph): string {
  const [sentence = []] = splitSentences(tokens);
  return hasKind(tokens.slice(sentence.length), 'noun', 'date')
    ? text
    : text.slice(0, sentence.at(-1)?.end);
}

/** Pairs the paragraphs of both cells if their counts are equal. */
function appendAttributes(cell: Cell, attributeTexts: string[], context: DateContext): void {
  const isPaired = cell.paragraphs.length === attributeTexts.length;
  for (const [index, paragraph] of cell.paragraphs.entries()) {
    const texts = isPaired ? attributeTexts.slice(index, index + 1) : attributeTexts;
    const attributes = texts.join(', ').slice(0, MAX_ATTRIBUTES_LENGTH);
    paragraph.text = DUE_LABEL.test(texts[0] ?? '')
      ? `${omitInstructions(paragraph)} ${attributes}`
      : `${paragraph.text}, ${attributes}`;
    paragraph.tokens = tokenize(paragraph.text, context);
  }
}

/** Reads "Chapter 3 | Quiz" under "Title | Type" as "Chapter 3 Quiz". */
function mergeTypeCell(row: string[], columns: Column[], context: DateContext): string[] {
  const titleIndex = columns.findIndex(({ label }) => TITLE_LABEL.test(label));
  const typeIndex = columns.findIndex(({ label }) => TYPE_LABEL.test(label));
  const [title, type] = [row[titleIndex], row[typeIndex]];
  if (!title || !type || DIGIT.test(type)) return row;
  const hasNoun = hasKind(tokenize(title, context), 'noun');
  return row.with(typeIndex, '').with(titleIndex, hasNoun ? title : `${title} ${type}`);
}

/** In "20% | Essay 1", the weight precedes its item. */
function appendLeadingWeight([firstCell, ...otherCells]: Cell[], context: DateContext): void {
  if (!firstCell || !isWeightOnly(getCellTokens(firstCell))) return;
  const itemCell = findItemCell(otherCells, false);
  if (itemCell) appendAttributes(itemCell, getAttributeTexts(firstCell, []), context);
}

/** Omits the cells after `scheduleColumnCount`. Throws if one of them has an item or a date. */
export function omitExcessCells(row: string[], context: DateContext): string[] {
  const excessCells = row.slice(SYLLABUS_LIMITS.scheduleColumnCount);
  if (excessCells.some((text) => hasKind(tokenize(text, context), 'noun', 'due', 'date'))) {
    assertWithinSyllabusLimit('scheduleColumnCount', row.length);
  }
  return row.slice(0, SYLLABUS_LIMITS.scheduleColumnCount);
}

/** Tokenizes a row, so that "Essay 1 | Oct 5 | 20%" under "Due" reads "Essay 1 due Oct 5, 20%". */
export function parseRow(row: string[], columns: Column[], context: DateContext): Cell[] {
  const cells: Cell[] = [];
  for (const [index, cellText] of mergeTypeCell(row, columns, context).entries()) {
    const cell = parseCell(cellText, columns[index] ?? createColumn(''), context);
    const attributeTexts = getAttributeTexts(cell, cells);
    const isDue = attributeTexts.some((text) => DUE_LABEL.test(text));
    const itemCell = attributeTexts.length > 0 ? findItemCell(cells, isDue) : undefined;
    if (itemCell) appendAttributes(itemCell, attributeTexts, context);
    // A due date belongs to its item alone. Any other date also dates the rest of the row.
    cells.push(itemCell && isDue ? { ...cell, paragraphs: [] } : cell);
  }
  appendLeadingWeight(cells, context);
  return cells;
}
