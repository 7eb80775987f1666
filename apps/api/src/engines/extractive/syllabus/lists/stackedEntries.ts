import type { Line } from '../schedule/line';
import { hasKind } from '../tokens/token';
import {
  findTitles,
  hasDay,
  isValue,
  isValueLine,
  MAX_TITLE_TOKEN_COUNT,
  type ListEntry,
} from './listEntry';

/** Bounds the work for each entry. */
const MAX_VALUE_COUNT = 20;

/** True for a line with a title and no date, which the lines around it may give. */
export function isTitleLine({ kind, text, tokens }: Line): boolean {
  return (
    kind !== 'cell' &&
    tokens.length <= MAX_TITLE_TOKEN_COUNT &&
    findTitles(tokens).length === 1 &&
    !hasKind(tokens, 'date', 'undated', 'due') &&
    !text.endsWith('.')
  );
}

/** True if each title is above its date, as opposed to below it. */
function isTitleFirst(lines: Line[]): boolean {
  const keyLines = lines.filter((line) => isTitleLine(line) || hasDay(line.tokens));
  const isTitle = keyLines.map(isTitleLine);
  return (
    keyLines.some(({ tokens }) => hasKind(tokens, 'due')) ||
    (isTitle[0] === true && isTitle.at(-1) === false)
  );
}

/** Returns the lines of each entry. The entries of a timeline share the date above their times. */
function splitRecords(lines: Line[]): Line[][] {
  const startsRecord = isTitleFirst(lines)
    ? isTitleLine
    : (line: Line): boolean => hasDay(line.tokens);
  const records: Line[][] = [];
  for (const line of lines) {
    const [firstLine, secondLine] = records.at(-1) ?? [];
    const isNextTime = [secondLine, line].every((other) => other?.tokens[0]?.kind === 'time');
    if (startsRecord(line)) records.push([]);
    else if (firstLine && isNextTime) records.push([firstLine]);
    records.at(-1)?.push(line);
  }
  return records;
}

/** Reads lines that have one field each, as a copied web page does: a title, its date, its points. */
export function readStackedEntries(lines: Line[]): ListEntry[] {
  return splitRecords(lines).flatMap((record) => {
    const [line, ...otherTitleLines] = record.filter(isTitleLine);
    const values = record.flatMap(({ tokens }) => tokens.filter(isValue));
    if (!line || otherTitleLines.length > 0 || !hasDay(values)) return [];
    if (values.length > MAX_VALUE_COUNT) return [];
    const [title = []] = findTitles(line.tokens);
    return [{ title, values, line, valueLines: record.filter(isValueLine) }];
  });
}
