import { assertWithinSyllabusLimit } from '../../../validation/syllabusLimits';
import { isSpecificName, type ItemName } from '../mentions/itemName';
import type { Mention } from '../mentions/mention';
import { isFinalExam } from '../mentions/nameMatching';
import { parseNumber } from '../tokens/numbers';
import { isProse } from '../tokens/sentences';
import {
  filterTokens,
  getTokensAfter,
  getTokensBefore,
  hasKind,
  hasOneOf,
  hasWord,
  isOneOf,
  isWordOrNoun,
  takeLastWhile,
  type Token,
  type TokenOfKind,
} from '../tokens/token';
import {
  COMPARISON_WORDS,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  MAJOR_WORK_FAMILIES,
  NEGATIONS,
  PENALTY_WORDS,
  PER_ITEM_WORDS,
  SINGLE_ITEM_FAMILIES,
} from '../vocabulary/words';
import type { Candidate } from './candidate';

/** A part of the course grade: one item, or a group such as "Quizzes". */
export interface GradeComponent {
  mention: Mention;
  percent: number;
  /** True if `percent` is the weight of each item of the group. */
  isPerItem: boolean;
}

/** True for a sentence in the form "25% midterm, 35% final". */
function putsPercentagesFirst(sentence: Token[]): boolean {
  return filterTokens(sentence, 'percent').every((percentage) => {
    const [next] = getTokensAfter(sentence, percentage);
    return (
      percentage === sentence[0] ||
      (isWordOrNoun(next) && !isOneOf(next, FUNCTION_WORDS, GENERIC_WORDS))
    );
  });
}

function findPercentages({ before, after, sentence }: Mention): TokenOfKind<'percent'>[] {
  const percentages = putsPercentagesFirst(sentence)
    ? filterTokens(before, 'percent').slice(-1)
    : filterTokens(after, 'percent');
  return percentages.filter(({ percent }) => percent > 0 && percent < 100);
}

/** True for "each essay is 10%", "3 x 10%" and "10% each". */
function isPerItem(percentage: Token, { before, after }: Mention): boolean {
  const precedingTokens = [...before.slice(-1), ...getTokensBefore(after, percentage)];
  const link = takeLastWhile(precedingTokens, (token) => token.kind !== 'percent');
  return hasOneOf([...link, ...getTokensAfter(after, percentage).slice(0, 1)], PER_ITEM_WORDS);
}

/** Returns the count in "three essays" or "Essays (3)". */
function findItemCount({ name, before, after }: Mention): number | null {
  if (!name.isPlural) return null;
  const isCountAfter = after[0]?.text === '(' && after[2]?.text === ')';
  return parseNumber((isCountAfter ? after[1] : before.at(-1))?.text ?? '');
}

function parseComponent(mention: Mention): GradeComponent | null {
  const percentages = findPercentages(mention);
  const [total] = percentages;
  if (!total) return null;
  const context = mention.sentence.slice(0, mention.sentence.indexOf(total) + 2);
  const isScore = isOneOf(getTokensBefore(context, total).at(-1), COMPARISON_WORDS);
  if (isScore || hasOneOf(context, PENALTY_WORDS)) return null;

  const perItem = percentages.find((percentage) => isPerItem(percentage, mention));
  if (perItem) return { mention, percent: perItem.percent, isPerItem: true };
  const itemCount = findItemCount(mention);
  if (!itemCount) return { mention, percent: total.percent, isPerItem: false };
  return { mention, percent: Number((total.percent / itemCount).toFixed(2)), isPerItem: true };
}

export function findGradeComponents(mentions: Mention[]): GradeComponent[] {
  const components = mentions.flatMap((mention) => parseComponent(mention) ?? []);
  assertWithinSyllabusLimit('gradeComponentCount', components.length);
  return components;
}

/** True for "there is a cumulative final exam". */
function announcesFinalExam({ name, before, sentence }: Mention): boolean {
  return (
    isFinalExam(name) &&
    sentence[0]?.lowerText === 'there' &&
    before.at(-1)?.lowerText === 'a' &&
    !hasOneOf(sentence, NEGATIONS)
  );
}

function isSingleGradedItem(mention: Mention): boolean {
  if (announcesFinalExam(mention)) return true;
  const { name, before, after } = mention;
  const family = name.headNoun?.family ?? '';
  if (name.isPlural || !SINGLE_ITEM_FAMILIES.has(family)) return false;
  if (isOneOf(before.at(-1), PER_ITEM_WORDS) || (family === 'exam' && !isSpecificName(name)))
    return false;
  if (name.headNoun?.isAmbiguous && isWordOrNoun(after[0])) return false;
  const hasPoints = hasKind(after.slice(0, 2), 'points') && !isProse(mention.sentence);
  return hasPoints || parseComponent(mention)?.isPerItem === false;
}

/** Returns the graded exams, papers and projects, without a date. Merging removes the dated ones. */
export function findUnscheduledItems(mentions: Mention[], deadlines: Candidate[]): Candidate[] {
  const scheduledKeywords = new Set(deadlines.flatMap(({ name }) => name.keywords));
  // The schedule may call the "term project" a "policy paper".
  const hasMajorWork = [...MAJOR_WORK_FAMILIES].some((family) => scheduledKeywords.has(family));
  const mayBeScheduled = ({ type, headNoun }: ItemName): boolean =>
    type !== 'exam' && (hasMajorWork || scheduledKeywords.has(headNoun?.family ?? ''));
  // The later names in "Term project (30%): you will write a paper" describe the first.
  const isDescription = ({ name, sentence, indexInSentence }: Mention): boolean =>
    name.type !== 'exam' && indexInSentence > 0 && isProse(sentence) && hasWord(sentence, ':');
  return mentions
    .filter((mention) => isSingleGradedItem(mention) && !isDescription(mention))
    .filter(({ name }) => !mayBeScheduled(name))
    .map((mention) => ({
      name: mention.name,
      date: null,
      dueTime: null,
      isExplicit: false,
      mention,
    }));
}
