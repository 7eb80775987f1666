import { MONTH, WEEKDAY, type DateContext } from '../tokens/dates';
import { hasKind, isTitleWord, isWordOrNoun, omitWords, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { NOTE_LABEL } from '../vocabulary/phrases';
import { FUNCTION_WORDS, GENERIC_WORDS } from '../vocabulary/words';
import { applyHeader, type Column } from './tableHeaders';

/** A narrow cell wraps "Wed Feb 3" after its weekday or its month. */
const LINE_BREAK_IN_DATE = new RegExp(
  [
    String.raw`(?<=^${WEEKDAY}[.,]{0,2})\n(?=${MONTH}|\d\d?[/ ])`,
    String.raw`(?<=^${WEEKDAY}[.,]{0,2} ${MONTH}\.?)\n(?=\d)`,
  ].join('|'),
  'gim',
);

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

export function getCellTokens(cell: Cell): Token[] {
  return cell.paragraphs.flatMap((paragraph) => paragraph.tokens);
}

/** True for "due" or "(due Oct 5)", which completes the paragraph above it. */
export function isDueNote(tokens: Token[]): boolean {
  return (
    hasKind(tokens, 'due') && !omitWords(tokens, FUNCTION_WORDS, GENERIC_WORDS).some(isWordOrNoun)
  );
}

/** True for a due note, and for a date on its own below the first item of a cell. */
function completesParagraph({ tokens }: CellParagraph, paragraphsAbove: CellParagraph[]): boolean {
  const previousTokens = paragraphsAbove.at(-1)?.tokens ?? [];
  if (isDueNote(tokens)) return !hasKind(previousTokens, 'due');
  const isItem =
    previousTokens.at(-1)?.kind === 'due' ||
    (paragraphsAbove.length === 1 && hasKind(previousTokens, 'noun', 'percent'));
  return (
    isItem &&
    !hasKind(previousTokens, 'date') &&
    hasKind(tokens, 'date') &&
    !tokens.some(isTitleWord)
  );
}

export function parseCell(cellText: string, column: Column, context: DateContext): Cell {
  const parseParagraph = (source: string): CellParagraph => {
    const text = applyHeader(source, column);
    return { source, text, tokens: tokenize(text, context) };
  };
  const paragraphs: CellParagraph[] = [];
  for (const paragraph of cellText
    .replace(LINE_BREAK_IN_DATE, ' ')
    .split('\n')
    .filter(Boolean)
    .map(parseParagraph)) {
    const previous = paragraphs.at(-1);
    if (previous && completesParagraph(paragraph, paragraphs)) {
      paragraphs.splice(-1, 1, parseParagraph(`${previous.source} ${paragraph.source}`));
    } else {
      paragraphs.push(paragraph);
    }
  }
  return { ...column, paragraphs };
}

export function isFullWidth(cells: Cell[]): boolean {
  return cells.length > 1 && cells.slice(1).every((cell) => cell.paragraphs.length === 0);
}

export function countTitles(cells: Cell[]): number {
  return cells
    .flatMap((cell) => (NOTE_LABEL.test(cell.label) ? [] : cell.paragraphs))
    .filter(({ tokens }) => tokens.some(isTitleWord)).length;
}
