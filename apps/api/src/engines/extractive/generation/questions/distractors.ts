import { rankBy, removeDuplicates } from '../../../collections';
import {
  countWords,
  getContentStems,
  getHeadStem,
  getTermKey,
  getWordOverlap,
} from '../text/words';
import { couldAlsoBeCorrect } from './ambiguity';
import { DISTRACTOR_COUNT } from './draft';
import { listSharedRoots } from './giveaways';
import type { ChoiceTerm } from './quizTerms';

/** Terms whose lines are this far apart get half the bonus for proximity. */
const HALF_PROXIMITY_DISTANCE = 4;
const LATIN_LETTER = /\p{Script=Latin}/u;

/** Returns 1 for a shared category, 0 if one is unknown, and less for different ones. */
export function compareCategories({ categories }: ChoiceTerm, candidate: ChoiceTerm): number {
  if (categories.some((category) => candidate.categories.includes(category))) return 1;
  return categories.length > 0 && candidate.categories.length > 0 ? -0.6 : 0;
}

/** False for a choice that anyone rules out, as a process is for "a disease that ...". */
export function isConfusable(answer: ChoiceTerm, candidate: ChoiceTerm): boolean {
  const isInSameList =
    Boolean(answer.line?.entry) && answer.line?.parent === candidate.line?.parent;
  return (
    isInSameList ||
    getHeadStem(answer.term) === getHeadStem(candidate.term) ||
    compareCategories(answer, candidate) >= Math.min(answer.categories.length, 1)
  );
}

function getPlausibility(answer: ChoiceTerm, candidate: ChoiceTerm): number {
  const distance = Math.abs((answer.line?.index ?? 0) - (candidate.line?.index ?? Infinity));
  const haveSame = (getFeature: (choice: ChoiceTerm) => unknown): number =>
    Number(getFeature(answer) === getFeature(candidate));
  return (
    3 * haveSame(({ term }) => getHeadStem(term)) +
    3 * haveSame(({ termKind }) => termKind) +
    2.5 * compareCategories(answer, candidate) +
    haveSame(({ term }) => getHeadStem(term).slice(-3)) +
    haveSame(({ text }) => getContentStems(text)[0]) +
    haveSame(({ line }) => line?.parent) +
    0.5 * haveSame(({ term }) => countWords(term)) +
    0.5 * haveSame(({ topicName }) => topicName) +
    2 / (1 + distance / HALF_PROXIMITY_DISTANCE) +
    4 * getWordOverlap(answer.text, candidate.text) +
    Math.min(listSharedRoots(`${answer.term} ${answer.text}`, candidate.term).length, 1) +
    4 * candidate.quality
  );
}

/** A named theory is the only one of its kind in many materials, and is a noun too. */
function areCompatible(answer: ChoiceTerm, candidate: ChoiceTerm): boolean {
  const standsIn =
    answer.termKind === 'idea' &&
    answer.clue?.wording === 'nounPhrase' &&
    candidate.termKind === 'noun';
  const haveSameScript = LATIN_LETTER.test(answer.term) === LATIN_LETTER.test(candidate.term);
  return haveSameScript && (standsIn || candidate.termKind === answer.termKind);
}

function rankWrongTerms(answer: ChoiceTerm, candidates: ChoiceTerm[]): ChoiceTerm[] {
  const wrongTerms = candidates.filter(
    (candidate) => areCompatible(answer, candidate) && !couldAlsoBeCorrect(answer, candidate),
  );
  return rankBy(wrongTerms, (candidate) => getPlausibility(answer, candidate));
}

/**
 * Returns the terms that are of the answer's kind and surely wrong, most plausible first. Each of
 * `termPools` fills in if the earlier ones have too few.
 */
export function rankDistractors(answer: ChoiceTerm, termPools: ChoiceTerm[][]): ChoiceTerm[] {
  let wrongTerms: ChoiceTerm[] = [];
  for (const terms of termPools) {
    if (wrongTerms.length >= DISTRACTOR_COUNT) break;
    wrongTerms = removeDuplicates([...wrongTerms, ...rankWrongTerms(answer, terms)], ({ term }) =>
      getTermKey(term),
    );
  }
  return wrongTerms;
}
