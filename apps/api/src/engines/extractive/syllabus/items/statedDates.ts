import type { Mention } from '../mentions/findMentions';
import { getEntryPrefix } from '../schedule/periods';
import {
  filterTokens,
  findToken,
  hasKind,
  hasOneOf,
  isOneOf,
  isWordOrNoun,
  omitParentheses,
  takeLastWhile,
  type Token,
  type TokenOfKind,
} from '../tokens/token';
import {
  ADMINISTRATIVE_WORDS,
  DATE_PREPOSITIONS,
  RANGE_CONNECTORS,
  RELEASE_WORDS,
} from '../vocabulary/words';

type DateToken = TokenOfKind<'date'>;

/** Returns the tokens between `date` and the date before it. */
function getDatePrefix(tokens: Token[], date: Token): Token[] {
  return takeLastWhile(tokens.slice(0, tokens.indexOf(date)), (token) => token.kind !== 'date');
}

/** True for the second date in "9/5 Quiz 1, 9/12 Quiz 2". */
function introducesNextItem(date: Token, { after, sentence }: Mention): boolean {
  const index = after.indexOf(date);
  return (
    hasKind(getEntryPrefix(sentence), 'date') &&
    after.at(-1) !== sentence.at(-1) &&
    !isOneOf(after[index - 1], DATE_PREPOSITIONS) &&
    !after.slice(index).some(isWordOrNoun)
  );
}

function findDateAfter(mention: Mention): DateToken | undefined {
  const dates = filterTokens(mention.after, 'date')
    .filter((date) => !introducesNextItem(date, mention))
    .map((date) => ({ date, prefix: getDatePrefix(mention.after, date) }));
  const isOtherEvent = (prefix: Token[]): boolean =>
    [RELEASE_WORDS, ADMINISTRATIVE_WORDS].some((words) =>
      hasOneOf(omitParentheses(prefix).slice(-4), words),
    );

  const dueDate = dates.find(({ prefix }) => hasKind(prefix, 'due'));
  const rangeEnd = dates.slice(1).find(({ prefix }) => isOneOf(prefix.at(-1), RANGE_CONNECTORS));
  return (dueDate ?? rangeEnd ?? dates.find(({ prefix }) => !isOtherEvent(prefix)))?.date;
}

/** Returns the date that the sentence gives the item, apart from the date that starts its line. */
export function findStatedDate(mention: Mention): DateToken | undefined {
  const { before, sentence, line } = mention;
  const dateBefore = filterTokens(before, 'date').at(-1);
  const isOwnDate =
    dateBefore !== undefined &&
    dateBefore.dates[0] !== line.period?.first &&
    (before[0] === sentence[0] ||
      (hasKind(getEntryPrefix(sentence), 'date') &&
        !hasKind(before, 'due') &&
        !isOneOf(before[before.indexOf(dateBefore) - 1], DATE_PREPOSITIONS)));
  return findDateAfter(mention) ?? (isOwnDate ? dateBefore : undefined);
}

/** Prefers the time that follows `date`, since an earlier one may be when the item opens. */
export function findStatedTime(
  { before, after, sentence }: Mention,
  date: Token | undefined,
): string | null {
  const tokensAfterDate = date ? after.slice(after.indexOf(date) + 1) : [];
  const leadingTokens = before[0] === sentence[0] ? before : [];
  return findToken([...tokensAfterDate, ...after, ...leadingTokens], 'time')?.time ?? null;
}
