import type { Mention } from '../mentions/findMentions';
import { isProse } from '../tokens/sentences';
import {
  hasKind,
  hasOneOf,
  isOneOf,
  isWordOrNoun,
  omitParentheses,
  takeLastWhile,
  takeWhile,
  type Token,
} from '../tokens/token';
import {
  ASSIGNMENT_LABEL,
  DUE_LABEL,
  READING_LABEL,
  RELEASE_LABEL,
  TOPIC_LABEL,
} from '../vocabulary/phrases';
import {
  DATE_PREPOSITIONS,
  FUNCTION_WORDS,
  RELEASE_WORDS,
  TITLE_PREPOSITIONS,
} from '../vocabulary/words';

const MAX_RELEASE_WORD_DISTANCE = 4;
const QUOTATION_MARKS = new Set(['"', '“', '”']);

/** True for "Essay 1 due", "Due: Essay 1 and Essay 2" and "submit Essay 1". */
export function isStatedDue({ before, after, sentence }: Mention): boolean {
  const introduction = takeWhile(sentence, (token) => token.kind !== 'noun');
  const hasLeadingCue = hasKind(
    before[0] === sentence[0] ? before : takeWhile(introduction, (token) => token.kind !== 'word'),
    'due',
  );
  const hasVerbCue = before
    .slice(1)
    .some((token) => token.kind === 'due' && token.lowerText !== 'due');
  const hasLabelCue = before.at(-2)?.kind === 'due' && before.at(-1)?.text === ':';
  return hasKind(after, 'due') || hasLeadingCue || hasVerbCue || hasLabelCue;
}

export function isUnderDueLabel({ line, name }: Mention): boolean {
  const isMixedColumn = READING_LABEL.test(line.label) || TOPIC_LABEL.test(line.label);
  return DUE_LABEL.test(line.label) && (!isMixedColumn || name.number !== null);
}

/** True for "HW 3 out", and for a column of the work that is handed out. */
export function isReleased({ after, line }: Mention): boolean {
  const words = omitParentheses(after).slice(0, MAX_RELEASE_WORD_DISTANCE);
  const [firstWord] = after.filter(isWordOrNoun);
  const phrase = takeWhile(words, isWordOrNoun);
  const isReleaseColumn =
    RELEASE_LABEL.test(line.label) &&
    !DUE_LABEL.test(line.label) &&
    !READING_LABEL.test(line.label);
  return (
    hasOneOf(phrase, RELEASE_WORDS) ||
    (isOneOf(firstWord, RELEASE_WORDS) && firstWord?.lowerText !== 'review') ||
    (isOneOf(after.at(-1), RELEASE_WORDS) && after.at(-1)?.lowerText !== 'review') ||
    isReleaseColumn
  );
}

/** False for a topic that contains an item's noun, as in "the ratio test" or "final thoughts". */
function isItemName({ name, after }: Mention): boolean {
  if (!name.headNoun?.isAmbiguous || name.number !== null) return true;
  const [next] = after;
  const endsPhrase =
    !isWordOrNoun(next) ||
    (isOneOf(next, FUNCTION_WORDS) && !['of', 'for', 'and'].includes(next?.lowerText ?? ''));
  return name.isConventional && endsPhrase;
}

/** True if a sentence without "due" dates the item with `dateToken`, or says that it has no date. */
export function isDatedBy(mention: Mention, dateToken: Token): boolean {
  const { name, after, sentence, line } = mention;
  if (!isItemName(mention)) return false;
  if (name.headNoun?.role === 'event') return true;

  const isGraded = hasKind(after, 'percent', 'points') || ASSIGNMENT_LABEL.test(line.label);
  const link = after.includes(dateToken) ? after.slice(0, after.indexOf(dateToken)) : sentence;
  if (link.at(-1)?.lowerText === 'by') return true;
  if (name.headNoun === null || name.headNoun.role === 'activity')
    return isGraded && !isProse(sentence);
  const linkWords = omitParentheses(link).filter(
    (token) => isWordOrNoun(token) && !isOneOf(token, DATE_PREPOSITIONS),
  );
  return linkWords.length === 0 || (!isProse(sentence) && (isGraded || name.number !== null));
}

/** True if a schedule entry is a deadline without the word "due", as "Quiz 4" is. */
export function isListedDeadline(mention: Mention): boolean {
  const { name, before, after, sentence, line } = mention;
  const { headNoun } = name;
  const wordsBefore = takeLastWhile(before, isWordOrNoun);
  if (
    !headNoun ||
    !isItemName(mention) ||
    (hasOneOf(before.slice(-6), QUOTATION_MARKS) && hasOneOf(after, QUOTATION_MARKS))
  )
    return false;
  if (isProse([...wordsBefore, ...takeWhile(after, isWordOrNoun)])) return false;
  if (hasOneOf(wordsBefore.slice(-2), TITLE_PREPOSITIONS)) return false;
  if (headNoun.type !== 'assignment') return !name.isPlural || name.number !== null;

  const isInAssignmentColumn = ASSIGNMENT_LABEL.test(line.label) && !READING_LABEL.test(line.label);
  const isGraded = isInAssignmentColumn || hasKind(sentence, 'percent', 'points');
  if (headNoun.role === 'activity')
    return isGraded && (name.number !== null || name.keywords.length > 1);
  if (name.number !== null || isGraded) return true;
  const isWholePhrase = wordsBefore.length === 0 && !isWordOrNoun(after[0]);
  if (headNoun.role === 'event')
    return (
      wordsBefore.length === 0 &&
      (isWholePhrase || name.keywords.length > 1) &&
      (name.isConventional || name.keywords.includes('project'))
    );
  return isWholePhrase && name.isConventional && name.keywords.length > 1 && !name.isPlural;
}
