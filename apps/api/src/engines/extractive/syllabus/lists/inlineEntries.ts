import type { Line } from '../schedule/line';
import { isProse } from '../tokens/sentences';
import {
  filterTokens,
  getTokensBefore,
  hasKind,
  hasOneOf,
  isOneOf,
  isTitleWord,
  omitWords,
  type Token,
} from '../tokens/token';
import { FUNCTION_WORDS } from '../vocabulary/words';
import {
  FIELD_SEPARATORS,
  findTitles,
  hasDay,
  isValue,
  MAX_TITLE_TOKEN_COUNT,
  type ListEntry,
} from './listEntry';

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
  if (line.sharesRow) return [];
  const titles = omitTrailingNote(findTitles(tokens), tokens);
  const isOneTitle = (title: Token[]): boolean =>
    title.length <= MAX_TITLE_TOKEN_COUNT &&
    omitWords(title, FUNCTION_WORDS).some(isTitleWord) &&
    !isProse(title) &&
    (kind === 'cell' || !hasOneOf(title, FIELD_SEPARATORS));
  if (!titles.every(isOneTitle)) return [];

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
