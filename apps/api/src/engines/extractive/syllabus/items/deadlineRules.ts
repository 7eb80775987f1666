import { isGenericAssignment, isSpecificName, type ItemName } from '../mentions/itemName';
import type { Mention } from '../mentions/mention';
import { isAssignmentLabel, isMixedLabel, isReadingLabel } from '../schedule/labels';
import { omitEntryPrefix } from '../schedule/periods';
import { DIGIT } from '../tokens/numbers';
import { isProse } from '../tokens/sentences';
import {
  filterTokens,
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
} from '../tokens/token';
import { DUE_LABEL, READING_LABEL, RELEASE_LABEL } from '../vocabulary/phrases';
import {
  ADMINISTRATIVE_WORDS,
  DATE_PREPOSITIONS,
  DEADLINE_PREPOSITIONS,
  FUNCTION_WORDS,
  HYPOTHESIS_WORDS,
  INDEFINITE_DETERMINERS,
  INSTRUCTION_WORDS,
  READING_WORDS,
  RELEASE_WORDS,
  SAME_DAY_WORDS,
  SESSION_FAMILIES,
  TITLE_PREPOSITIONS,
  TOPIC_LINKS,
} from '../vocabulary/words';

const QUOTATION_MARKS = new Set(['"', '“', '”']);

function endsWithDueLabel(tokens: Token[]): boolean {
  return tokens.at(-2)?.kind === 'due' && tokens.at(-1)?.text === ':';
}

/** True for "Essay 1 due", "Due: Essay 1 and Essay 2" and "submit Essay 1". */
export function isStatedDue(mention: Mention): boolean {
  const { before, after, sentence, indexInSentence, isLastInSentence } = mention;
  const labelsNextName =
    !isLastInSentence && endsWithDueLabel(after) && before.at(-1)?.text === ':';
  return (
    (hasKind(after, 'due') && !labelsNextName) ||
    (indexInSentence === 0 && hasKind(before, 'due')) ||
    omitEntryPrefix(sentence)[0]?.kind === 'due' ||
    filterTokens(before, 'due').some((cue) => cue.isVerb) ||
    endsWithDueLabel(before)
  );
}

export function isUnderDueLabel({ line, name }: Mention): boolean {
  return (
    DUE_LABEL.test(line.label) &&
    (!isMixedLabel(line.label) || name.number !== null || name.isConventional)
  );
}

/** True for "HW 3 out", "Assigned: HW 3", and a column of the work that is handed out. */
export function isReleased({ before, after, isLastInSentence, line: { label } }: Mention): boolean {
  const isReleaseColumn =
    RELEASE_LABEL.test(label) && !DUE_LABEL.test(label) && !READING_LABEL.test(label);
  const ownLabel = before.at(-1)?.text === ':' ? before.slice(-2) : [];
  const endsWithNextLabel = !isLastInSentence && after.at(-1)?.text === ':';
  const ownTokens = endsWithNextLabel ? after.slice(0, -2) : after;
  const restOfPhrase = takeWhile(omitParentheses(ownTokens), isWordOrNoun);
  const firstWord = ownTokens.find(isWordOrNoun);
  return (
    isReleaseColumn ||
    [...ownLabel, ...restOfPhrase, firstWord, ownTokens.at(-1)].some((token) =>
      isOneOf(token, RELEASE_WORDS),
    )
  );
}

/** True for "Essays are due at the start of class", which is about no particular day. */
export function isPolicy({ name, sentence, line }: Mention): boolean {
  if (name.number !== null || hasKind(sentence, 'weekday') || hasOneOf(sentence, SAME_DAY_WORDS))
    return false;
  return (
    line.isPeriodInherited && (isProse(sentence) || (name.isPlural && isGenericAssignment(name)))
  );
}

/** True for "Assignments due:", which introduces the items after it. */
export function isListLabel({ name, after }: Mention): boolean {
  const isBare = name.type === 'assignment' && name.headNoun !== null && !isSpecificName(name);
  return isBare && after.at(-1)?.text === ':' && !after.some(isWordOrNoun);
}

export function isWholePhrase({ before, after }: Mention): boolean {
  return !isWordOrNoun(omitEntryPrefix(before).at(-1)) && !isWordOrNoun(after[0]);
}

/** True for a lecture topic that contains an item's noun, as in "the ratio test". */
function isTopic({ name, after }: Mention): boolean {
  if (!name.headNoun?.isAmbiguous || (name.number !== null && !name.isPlural)) return false;
  const [next] = after;
  const continuesTopic =
    isOneOf(next, TOPIC_LINKS) ||
    (isWordOrNoun(next) &&
      !isOneOf(next, FUNCTION_WORDS, READING_WORDS) &&
      !next?.lowerText.startsWith('date'));
  return !name.isConventional || continuesTopic;
}

function isQuoted({ before, after }: Mention): boolean {
  const markCount = before.filter((token) => isOneOf(token, QUOTATION_MARKS)).length;
  return markCount % 2 === 1 && hasOneOf(after, QUOTATION_MARKS);
}

function isGraded({ after, line: { label } }: Mention): boolean {
  return isAssignmentLabel(label) || hasKind(after, 'percent', 'points');
}

/** True for "Requests to move the midterm are due Sep 15" and "If an essay is due Sep 15". */
export function isAdministrative({ before, sentence }: Mention, dateToken: Token): boolean {
  const isConditional = sentence[0]?.lowerText === 'if' && !hasKind(sentence, 'due');
  if (isConditional || isOneOf(before.at(-2), HYPOTHESIS_WORDS)) return true;
  return isProse(sentence) && hasOneOf(getTokensBefore(sentence, dateToken), ADMINISTRATIVE_WORDS);
}

function mayBeClassActivity({ headNoun, number }: ItemName): boolean {
  if (!headNoun) return true;
  return headNoun.role === 'activity' && (number === null || SESSION_FAMILIES.has(headNoun.family));
}

/** True if a sentence without "due" gives the item `dateToken`: a date, a week or "TBA". */
export function isDatedBy(mention: Mention, dateToken: Token): boolean {
  const { name, after, sentence } = mention;
  if (isTopic(mention) || isQuoted(mention)) return false;
  const link = omitParentheses(
    after.includes(dateToken) ? getTokensBefore(after, dateToken) : after,
  );
  if (name.headNoun?.role === 'event') return !hasOneOf(link, INSTRUCTION_WORDS);
  if (isOneOf(link.at(-1), DEADLINE_PREPOSITIONS)) return true;
  if (mayBeClassActivity(name)) return isGraded(mention) && !isProse(sentence);

  const isAdjacent = !omitWords(link, DATE_PREPOSITIONS).some(isWordOrNoun);
  if (isProse(sentence)) return isAdjacent && after.includes(dateToken);
  return isAdjacent || isGraded(mention) || name.number !== null;
}

function isListedAssignment(mention: Mention): boolean {
  const { name } = mention;
  const role = name.headNoun?.role;
  const isGradedEntry =
    isGraded(mention) && (mention.line.label !== '' || !mention.line.isPeriodInherited);
  if (role === 'activity') return isGradedEntry && isSpecificName(name);
  if (isGradedEntry) return true;
  if (name.headNoun?.family === 'paper' && isReadingLabel(mention.line.label)) return false;
  // "Immune Response II" is the second lecture on a topic.
  if (name.number !== null) return name.isConventional || DIGIT.test(name.title);
  if (!name.isConventional) return false;
  // "Giving an oral presentation" is a lecture on how to do it.
  if (isOneOf(mention.before.at(-1), INDEFINITE_DETERMINERS)) return false;
  if (role === 'event') return isWholePhrase(mention) || isSpecificName(name);
  return isWholePhrase(mention) && isSpecificName(name) && !name.isPlural;
}

/** True if a schedule entry is a deadline without the word "due", as "Quiz 4" is. */
export function isListedDeadline(mention: Mention): boolean {
  const { name, before, after } = mention;
  if (!name.headNoun || isTopic(mention) || isQuoted(mention)) return false;
  const wordsBefore = takeLastWhile(before, isWordOrNoun);
  // After other words, "final" on its own is an adjective whose noun is on the next line.
  if (
    name.title === 'Final' &&
    after.length === 0 &&
    hasOneOf(wordsBefore.slice(-1), FUNCTION_WORDS)
  )
    return false;
  if (hasOneOf(wordsBefore.slice(-2), TITLE_PREPOSITIONS)) return false;
  if (
    mention.line.isPeriodInherited &&
    isProse([...wordsBefore, ...takeWhile(after, isWordOrNoun)])
  )
    return false;
  return name.type === 'assignment'
    ? isListedAssignment(mention)
    : !name.isPlural || name.number !== null;
}
