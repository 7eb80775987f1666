import type { Mention } from '../mentions/mention';
import { getEntryPrefix } from '../schedule/periods';
import {
  filterTokens,
  findToken,
  getTokensAfter,
  getTokensBefore,
  hasKind,
  hasOneOf,
  isOneOf,
  isWordOrNoun,
  omitParentheses,
  omitWords,
  takeLastWhile,
  takeWhile,
  type Token,
  type TokenOfKind,
} from '../tokens/token';
import {
  ADMINISTRATIVE_WORDS,
  COVERAGE_WORDS,
  DATE_PREPOSITIONS,
  FUNCTION_WORDS,
  RANGE_CONNECTORS,
  RELEASE_WORDS,
  SESSION_WORDS,
} from '../vocabulary/words';

const MAX_DATE_LABEL_LENGTH = 5;

type DateToken = TokenOfKind<'date'>;

/** Returns the tokens between `date` and the date before it. */
function getDatePrefix(tokens: Token[], date: Token): Token[] {
  return takeLastWhile(getTokensBefore(tokens, date), (token) => token.kind !== 'date');
}

/** True for the date in "Sep 12 (Quiz 2)", which ends `gap` with the opening bracket. */
function isFollowedByName(date: Token, gap: Token[], sentence: Token[]): boolean {
  if (gap.at(-2) !== date || gap.at(-1)?.text !== '(') return false;
  const [, name, bracket] = getTokensAfter(sentence, date);
  return name?.kind === 'noun' && bracket?.text === ')';
}

/** True for the second date in "9/5 Quiz 1, 9/12 Quiz 2". `gap` is between the two names. */
function introducesNextName(date: Token, gap: Token[], sentence: Token[]): boolean {
  const previous = getTokensBefore(gap, date).at(-1);
  if (isFollowedByName(date, gap, sentence)) return true;
  return (
    hasKind(getEntryPrefix(sentence), 'date') &&
    previous?.kind !== 'due' &&
    !isOneOf(previous, DATE_PREPOSITIONS) &&
    !getTokensAfter(gap, date).some(isWordOrNoun)
  );
}

/** True for the words before the date in "posted on Oct 1" or "review session Oct 1". */
function labelsOtherEvent(prefix: Token[]): boolean {
  const label = omitParentheses(prefix).slice(-MAX_DATE_LABEL_LENGTH);
  const endsCoverage = hasOneOf(label, COVERAGE_WORDS) && isOneOf(label.at(-1), RANGE_CONNECTORS);
  return endsCoverage || hasOneOf(label, RELEASE_WORDS, ADMINISTRATIVE_WORDS, SESSION_WORDS);
}

/** True for the tokens between the dates in "Oct 1 (9 am) to Oct 3". */
function continuesRange(prefix: Token[]): boolean {
  const words = omitWords(prefix, FUNCTION_WORDS, RANGE_CONNECTORS).filter(isWordOrNoun);
  return isOneOf(prefix.at(-1), RANGE_CONNECTORS) && words.length === 0;
}

function findDateAfter({ after, sentence, isLastInSentence }: Mention): DateToken | undefined {
  const dates = filterTokens(after, 'date')
    .filter((date) => isLastInSentence || !introducesNextName(date, after, sentence))
    .map((date) => ({ date, prefix: getDatePrefix(after, date) }));
  const selected =
    dates.find(({ prefix }) => hasKind(prefix, 'due')) ??
    dates.slice(1).find(({ prefix }) => continuesRange(prefix)) ??
    dates.find(({ date, prefix }) => date.isRange || !labelsOtherEvent(prefix));
  return selected?.date;
}

function findDateBefore({ before, sentence, line }: Mention): DateToken | undefined {
  const introduction = takeWhile(sentence, (token) => token.kind !== 'noun');
  const date =
    filterTokens(before, 'date').findLast((token) => introducesNextName(token, before, sentence)) ??
    filterTokens(introduction, 'date').findLast((token) => token.end <= (before.at(-1)?.end ?? 0));
  return date?.dates[0] === line.period?.first ? undefined : date;
}

/** Returns the date that the sentence gives the item, apart from the date that starts its line. */
export function findStatedDate(mention: Mention): DateToken | undefined {
  return findDateAfter(mention) ?? findDateBefore(mention);
}

/** Returns the dates of `tokens`, without those on which the item is handed out or reviewed. */
export function listOwnDates(tokens: Token[]): DateToken[] {
  return filterTokens(tokens, 'date').filter((date) => {
    const prefix = getDatePrefix(tokens, date);
    return hasKind(prefix, 'due') || !labelsOtherEvent(prefix);
  });
}

/** Prefers the time that follows `date`, since an earlier one may be when the item opens. */
export function findStatedTime(
  { before, after, indexInSentence }: Mention,
  date?: Token,
): string | null {
  const tokensAfterDate = date ? getTokensAfter(after, date) : [];
  const leadingTokens = indexInSentence === 0 ? before : [];
  return findToken([...tokensAfterDate, ...after, ...leadingTokens], 'time')?.time ?? null;
}
