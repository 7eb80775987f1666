import { rankBy, removeDuplicates } from '../../../collections';
import {
  getContentStems,
  getFirstWord,
  getHeadStem,
  getTermKey,
  getWordOverlap,
  mentionsTerm,
  countWords,
} from '../text/words';
import { listSharedRoots, revealsTerm } from './giveaways';
import type { ChoiceTerm } from './quizTerms';

const GENUS_WORD_COUNT = 7;
/** Terms whose lines are this far apart get half the bonus for proximity. */
const HALF_PROXIMITY_DISTANCE = 4;
const RENAMING = /\b(?:renamed|also (?:called|known)|some \w+ called|same as)\b/;

function listNames({ term, alias }: ChoiceTerm): string[] {
  return alias ? [term, alias] : [term];
}

/** True if `narrower` is listed under a bullet or a heading that is about `broader` alone. */
function isUnder(narrower: ChoiceTerm, broader: ChoiceTerm): boolean {
  const parent = narrower.line?.parent;
  if (!parent || narrower.line?.type === 'paragraph') return false;
  return (
    parent === broader.line ||
    (mentionsTerm(parent.text, broader.term) && !/ (?:and|vs\.?) /i.test(parent.text))
  );
}

/** True for a synonym, a broader or narrower term, or a term that either definition relies on. */
function couldAlsoBeCorrect(answer: ChoiceTerm, candidate: ChoiceTerm): boolean {
  const namesOverlap = listNames(answer).some((name) =>
    listNames(candidate).some(
      (other) =>
        mentionsTerm(name, other) ||
        mentionsTerm(other, name) ||
        (name.includes(' ') && revealsTerm(name, other) && revealsTerm(other, name)),
    ),
  );
  const sharesDefinition =
    candidate.text.includes(answer.text) || answer.text.includes(candidate.text);
  const isRenaming =
    RENAMING.test(candidate.text) && mentionsTerm(candidate.text, getFirstWord(answer.term));
  // "A type of <answer> that ..."
  const isSubtype = mentionsTerm(
    candidate.text.split(' ', GENUS_WORD_COUNT).join(' '),
    answer.term,
  );
  return (
    namesOverlap ||
    sharesDefinition ||
    isRenaming ||
    isSubtype ||
    isUnder(answer, candidate) ||
    isUnder(candidate, answer) ||
    mentionsTerm(`${answer.text} ${answer.context ?? ''}`, candidate.term)
  );
}

/** Returns 1 for a shared category, 0 if one is unknown, and less for different ones. */
function compareCategories({ categories }: ChoiceTerm, candidate: ChoiceTerm): number {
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
    0.5 * candidate.termRating
  );
}

/** A named theory is the only one of its kind in many materials, and is a noun too. */
function areCompatible(answer: ChoiceTerm, candidate: ChoiceTerm): boolean {
  const standsIn =
    answer.termKind === 'idea' &&
    answer.clue?.wording === 'nounPhrase' &&
    candidate.termKind === 'noun';
  return standsIn || candidate.termKind === answer.termKind;
}

/** Returns the `candidates` that are of the answer's kind and surely wrong, most plausible first. */
export function rankDistractors(answer: ChoiceTerm, candidates: ChoiceTerm[]): ChoiceTerm[] {
  const wrongTerms = candidates.filter(
    (candidate) =>
      areCompatible(answer, candidate) &&
      candidate.termRating >= 0 &&
      !couldAlsoBeCorrect(answer, candidate),
  );
  return removeDuplicates(
    rankBy(wrongTerms, (candidate) => getPlausibility(answer, candidate)),
    ({ term }) => getTermKey(term),
  );
}
