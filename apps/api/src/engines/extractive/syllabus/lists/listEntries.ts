import type { Line } from '../schedule/line';
import { isProse } from '../tokens/sentences';
import {
  filterTokens,
  getTokensBefore,
  hasKind,
  hasOneOf,
  isOneOf,
  isTitleWord,
  type Token,
} from '../tokens/token';
import { VALUE_WORDS } from '../vocabulary/words';

/** A title with the date, time and weight that a list gives it. */
export interface ListEntry {
  title: Token[];
  values: Token[];
  /** The line that has the title. */
  line: Line;
  /** The lines that have nothing but values of this entry. */
  valueLines: Line[];
}

const MAX_TITLE_TOKEN_COUNT = 14;
const FIELD_SEPARATORS = new Set([',', ';', '|', '\t']);

function isValue(token: Token): boolean {
  return hasKind([token], 'date', 'undated', 'time', 'weekday', 'percent', 'points', 'due');
}

export function hasDay(tokens: Token[]): boolean {
  return hasKind(tokens, 'date', 'undated');
}

/** True for "Sep 14", "5%" and "Due date: Sep 14 at 5 pm". */
export function isValueLine({ tokens }: Line): boolean {
  return !tokens.some(isTitleWord);
}

/** Returns the runs of words between the values, without the punctuation and "at" around them. */
function findTitles(tokens: Token[]): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (isValue(token)) runs.push([]);
    else runs.at(-1)?.push(token);
  }
  const isEdge = (token: Token): boolean =>
    token.kind !== 'punctuation' && !isOneOf(token, VALUE_WORDS);
  return runs
    .filter((run) => run.some(isTitleWord))
    .map((run) => run.slice(run.findIndex(isEdge), run.findLastIndex(isEdge) + 1));
}

/** In "Essay, Sep 14, bring a copy", the last words are not a second title. */
function omitTrailingNote(titles: Token[][], tokens: Token[]): Token[][] {
  const [, [firstWord, ...otherWords] = []] = titles;
  if (!firstWord || titles.length > 2 || filterTokens(tokens, 'date').length > 1) return titles;
  const isOwnField = isOneOf(getTokensBefore(tokens, firstWord).at(-1), FIELD_SEPARATORS);
  return isOwnField && !hasKind([firstWord, ...otherWords], 'noun') ? titles.slice(0, 1) : titles;
}

/** Reads "Quiz 1, Sep 14, 5%", "Sep 14, Quiz 1, 5%", or several such entries on one line. */
export function readInlineEntries(line: Line): ListEntry[] {
  const { tokens, kind, period, isPeriodInherited } = line;
  const titles = omitTrailingNote(findTitles(tokens), tokens);
  const isOneTitle = (title: Token[]): boolean =>
    title.length <= MAX_TITLE_TOKEN_COUNT &&
    !isProse(title) &&
    (kind === 'cell' || !hasOneOf(title, FIELD_SEPARATORS));
  if (line.sharesRow || !titles.every(isOneTitle)) return [];

  const entries = titles.map((title): ListEntry => ({ title, values: [], line, valueLines: [] }));
  let [titleCount, dayCount] = [0, 0];
  for (const token of tokens) {
    if (token === titles[titleCount]?.[0]) titleCount += 1;
    if (hasDay([token])) dayCount += 1;
    if (isValue(token)) entries[Math.max(titleCount, dayCount, 1) - 1]?.values.push(token);
  }
  const isDatedByRow =
    kind === 'cell' && period !== null && (!isPeriodInherited || hasKind(tokens, 'due'));
  return (dayCount || Number(isDatedByRow)) === titleCount ? entries : [];
}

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
    const [title = []] = findTitles(line.tokens);
    return [{ title, values, line, valueLines: record.filter(isValueLine) }];
  });
}
