import type { ListAnchor } from '../../../components/AnchoredList';
import type { ReaderDocument, ReaderRow, TextRange } from './readerRows.rules';

export const MAX_MATCH_COUNT = 999;

export interface TextMark extends TextRange {
  style: 'bold' | 'match' | 'currentMatch';
}

interface TextSpan {
  text: string;
  styles: TextMark['style'][];
}

/** Removes the differences that a phone keyboard hides, and keeps every character's offset. */
export function foldText(text: string): string {
  return text
    .replace(/[\u00C0-\u024F]/g, (letter) => letter.normalize('NFD').charAt(0))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .toLowerCase();
}

/** Any spacing matches between words, as does the bar with which a citation separates table cells. */
export function findMatches(foldedText: string, query: string): TextRange[] {
  const words = foldText(query)
    .split(/[\s|]+/)
    .filter(Boolean);
  if (words.length === 0) return [];
  const pattern = words.map((word) => word.replace(/[\\^$.*+?()[\]{}]/g, '\\$&')).join('[\\s|]+');
  const matches: TextRange[] = [];
  for (const match of foldedText.matchAll(new RegExp(pattern, 'g'))) {
    matches.push({ start: match.index, end: match.index + match[0].length });
    if (matches.length === MAX_MATCH_COUNT) break;
  }
  return matches;
}

/** Returns the range of `snippet` in its passage or, if it is not found there, the whole passage's. */
export function findCitedRange(
  { rows, text }: ReaderDocument,
  passageId?: string,
  snippet = '',
): TextRange | undefined {
  const passageRows = rows.filter((row) => row.passageId === passageId);
  const start = passageRows[0]?.start;
  const end = passageRows.at(-1)?.end;
  if (start === undefined || end === undefined) return undefined;
  const [match] = findMatches(foldText(text.slice(start, end)), snippet.replace(/^…|…$/g, ''));
  return match ? { start: start + match.start, end: start + match.end } : { start, end };
}

export function hasOverlap(left: TextRange, right: TextRange): boolean {
  return left.start < right.end && right.start < left.end;
}

/** A heading needs no context above it, so its anchor has no `fraction`. */
export function findAnchor(rows: ReaderRow[], range: TextRange): ListAnchor | undefined {
  const index = rows.findIndex((row) => hasOverlap(row, range));
  const row = rows[index];
  if (!row) return undefined;
  if (row.content.type === 'heading') return { index };
  return { index, fraction: (range.start - row.start) / (row.end - row.start) };
}

/** `boldTerms` are in reading order, so each is looked for after the previous one. */
export function markBoldTerms(text: string, offset: number, boldTerms: string[]): TextMark[] {
  let searchIndex = 0;
  return boldTerms.flatMap((term) => {
    const index = text.indexOf(term, searchIndex);
    if (index === -1) return [];
    searchIndex = index + term.length;
    return { start: offset + index, end: offset + searchIndex, style: 'bold' };
  });
}

/** Splits `text`, which starts at `offset` in the document, wherever a mark starts or ends. */
export function splitIntoSpans(text: string, offset: number, marks: TextMark[]): TextSpan[] {
  const textEnd = offset + text.length;
  const innerBoundaries = marks
    .flatMap(({ start, end }) => [start, end])
    .filter((boundary) => boundary > offset && boundary < textEnd);
  const starts = [...new Set([offset, ...innerBoundaries])].sort((left, right) => left - right);
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? textEnd;
    return {
      text: text.slice(start - offset, end - offset),
      styles: marks.filter((mark) => hasOverlap(mark, { start, end })).map((mark) => mark.style),
    };
  });
}
