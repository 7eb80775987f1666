import type { Mention } from '../mentions/findMentions';
import { canBeSameItem, isInstanceOf, isSameName, type ItemName } from '../mentions/itemName';
import { parseNumber } from '../tokens/numbers';
import {
  filterTokens,
  hasOneOf,
  isWordOrNoun,
  takeLastWhile,
  type Token,
  type TokenOfKind,
} from '../tokens/token';
import { PENALTY_WORDS, PER_ITEM_WORDS, SINGLE_ITEM_FAMILIES } from '../vocabulary/words';
import type { Candidate } from './candidate';

/** Bounds the matching for a document that is not a syllabus. */
const MAX_COMPONENT_COUNT = 200;

/** A part of the course grade: one item, or a group such as "Quizzes". */
export interface GradeComponent {
  mention: Mention;
  percent: number;
  /** True if `percent` is the weight of each item of the group. */
  isPerItem: boolean;
}

/** Returns the percentages after the name or, in "25% midterm, 35% final", the one before it. */
function findPercentages({ before, after, sentence }: Mention): TokenOfKind<'percent'>[] {
  const firstValue = sentence.find((token) => token.kind === 'percent' || token.kind === 'noun');
  const percentagesBefore = filterTokens(before, 'percent').slice(-1);
  const isPercentFirst =
    (firstValue?.kind === 'percent' && isWordOrNoun(sentence[sentence.indexOf(firstValue) + 1])) ||
    (sentence[0] === firstValue && firstValue?.kind === 'percent');
  return isPercentFirst && percentagesBefore.length > 0
    ? percentagesBefore
    : filterTokens(after, 'percent');
}

function isPerItem(percentage: Token, { before, after }: Mention): boolean {
  const index = after.indexOf(percentage);
  const link = takeLastWhile(
    [...before.slice(-1), ...after.slice(0, Math.max(0, index))],
    (token) => token.kind !== 'percent',
  );
  return hasOneOf([...link, ...after.slice(index + 1, index + 2)], PER_ITEM_WORDS);
}

/** Returns the count in "three essays" or "Essays (3)". */
function findItemCount({ name, before, after }: Mention): number | null {
  if (!name.isPlural) return null;
  const isCountAfter = after[0]?.text === '(' && after[2]?.text === ')';
  return parseNumber((isCountAfter ? after[1] : before.at(-1))?.text ?? '');
}

function parseComponent(mention: Mention): GradeComponent | null {
  const percentages = findPercentages(mention).filter(
    ({ percent }) => percent > 0 && percent < 100,
  );
  const [total] = percentages;
  if (!total) return null;
  const precedingTokens = mention.sentence.slice(0, mention.sentence.indexOf(total) + 3);
  if (hasOneOf(precedingTokens, PENALTY_WORDS)) return null;
  const perItem = percentages.find((percentage) => isPerItem(percentage, mention));
  if (perItem) return { mention, percent: perItem.percent, isPerItem: true };
  const itemCount = findItemCount(mention);
  if (!itemCount) return { mention, percent: total.percent, isPerItem: false };
  return { mention, percent: Number((total.percent / itemCount).toFixed(2)), isPerItem: true };
}

export function findGradeComponents(mentions: Mention[]): GradeComponent[] {
  return mentions.flatMap((mention) => parseComponent(mention) ?? []).slice(0, MAX_COMPONENT_COUNT);
}

function hasSameHeadNoun(first: ItemName, second: ItemName): boolean {
  return (
    first.type !== 'exam' &&
    first.headNoun !== null &&
    first.headNoun === second.headNoun &&
    second.number === null
  );
}

/** From the strictest to the loosest. */
const NAME_MATCHERS: ((name: ItemName, componentName: ItemName) => boolean)[] = [
  (name, componentName) => name.title.toLowerCase() === componentName.title.toLowerCase(),
  isSameName,
  (name, componentName) => isInstanceOf(name, componentName) && canBeSameItem(name, componentName),
  canBeSameItem,
  hasSameHeadNoun,
];

/** A component's total is an item's weight only if that item is the component's only one. */
export function assignWeights(
  candidates: Candidate[],
  components: GradeComponent[],
): Map<Candidate, number> {
  const weights = new Map<Candidate, number>();
  const unassigned = new Set(components);
  const matchers = [
    (candidate: Candidate, mention: Mention) => candidate.mention === mention,
    ...NAME_MATCHERS.map(
      (matchNames) => (candidate: Candidate, mention: Mention) =>
        matchNames(candidate.name, mention.name),
    ),
  ];
  for (const isMatch of matchers) {
    for (const component of unassigned) {
      const matches = candidates.filter((candidate) => isMatch(candidate, component.mention));
      const [match] = matches;
      if (!match) continue;
      const { name } = component.mention;
      const isOnlyItem =
        matches.length === 1 &&
        name.isPlural === match.name.isPlural &&
        (match.name.number === null || name.number !== null || name.type === 'exam');
      if (!component.isPerItem || matches.length > 1) unassigned.delete(component);
      if (!component.isPerItem && !isOnlyItem && !(matches.length === 1 && match.name.isPlural))
        continue;
      for (const candidate of matches)
        weights.set(candidate, weights.get(candidate) ?? component.percent);
    }
  }
  return weights;
}

/** Returns the graded exams, papers and projects that the syllabus gives no date. */
export function findUnscheduledItems(
  components: GradeComponent[],
  scheduled: Candidate[],
): Candidate[] {
  const isScheduled = (name: ItemName): boolean =>
    name.type !== 'exam' &&
    scheduled.some((other) => other.name.keywords.includes(name.headNoun?.family ?? ''));
  return components
    .map(({ mention }) => mention)
    .filter(({ name, before }) => !name.isPlural && !hasOneOf(before.slice(-1), PER_ITEM_WORDS))
    .filter(
      ({ name }) => SINGLE_ITEM_FAMILIES.has(name.headNoun?.family ?? '') && !isScheduled(name),
    )
    .map((mention) => ({
      name: mention.name,
      date: null,
      dueTime: null,
      isExplicit: false,
      mention,
    }));
}
