import { groupBy } from '../../../collections';
import type { Line } from '../schedule/line';
import { isProse } from '../tokens/sentences';
import { filterTokens, hasOneOf, isOneOf, type Token } from '../tokens/token';
import { omitNote } from './entryMentions';
import {
  FIELD_SEPARATORS,
  findTitles,
  hasItemCue,
  isConventionalName,
  isValue,
  MAX_TITLE_TOKEN_COUNT,
  type ListEntry,
} from './listEntry';

/** True for a line that has one date before its titles, and for a cell of a table without headers. */
function isDatedRow({ kind, label, period, tokens }: Line): boolean {
  if (kind === 'cell')
    return label === '' && period !== null && !hasOneOf(tokens, FIELD_SEPARATORS);
  const [date, ...otherDates] = filterTokens(tokens, 'date');
  const firstWord = findTitles(tokens)[0]?.[0];
  return date !== undefined && otherDates.length === 0 && date.start < (firstWord?.start ?? 0);
}

function splitFields(tokens: Token[]): Token[][] {
  const fields: Token[][] = [[]];
  for (const token of tokens) {
    if (isOneOf(token, FIELD_SEPARATORS)) fields.push([]);
    else fields.at(-1)?.push(token);
  }
  return fields;
}

/** Each title takes the values before the first title, such as the date, and those after itself. */
function readFieldEntries(line: Line): ListEntry[] {
  const entries: ListEntry[] = [];
  const sharedValues: Token[] = [];
  for (const field of splitFields(line.tokens)) {
    const [title] = findTitles(field);
    for (const token of field) {
      if (token === title?.[0])
        entries.push({ title, values: [...sharedValues], line, valueLines: [] });
      if (isValue(token)) (entries.at(-1)?.values ?? sharedValues).push(token);
    }
  }
  return entries;
}

function isEvidentItem(entry: ListEntry): boolean {
  return hasItemCue(entry) || isConventionalName(omitNote(entry.title));
}

/**
 * Reads a document of rows such as "Oct 5, Lab 2, Essay 1". A column in which half of the fields are
 * evidently items holds only items. Any other column may hold topics or notes.
 */
export function readRowEntries(lines: Line[]): ListEntry[] {
  const rowLines = lines.filter(isDatedRow);
  // One line may be the document's title.
  if (rowLines.length < lines.length - 1) return [];
  const entries = rowLines.flatMap(readFieldEntries);
  if (entries.some(({ title }) => title.length > MAX_TITLE_TOKEN_COUNT || isProse(title)))
    return [];

  const rows = groupBy(entries, ({ line }) => line.snippet ?? line);
  const fields = [...rows.values()].flatMap((row) => [...row.entries()]);
  const columns = [...groupBy(fields, ([columnIndex]) => columnIndex).values()];
  const itemColumns = columns
    .map((column) => column.map(([, entry]) => entry))
    .filter((column) => column.filter(isEvidentItem).length >= column.length / 2);
  if (columns.length < 2 || itemColumns.length === 0) return [];
  const listedItems = new Set(itemColumns.flat());
  // A line without a listed item is left to the rules for sentences.
  const itemLines = new Set([...listedItems].map(({ line }) => line));
  return entries.filter(
    (entry) => listedItems.has(entry) || (itemLines.has(entry.line) && isEvidentItem(entry)),
  );
}
