import { getFirstWord, getHeadStem, getStems, getTermKey, mentionsTerm } from '../text/words';
import { revealsTerm } from './giveaways';
import type { ChoiceTerm } from './quizTerms';

const VARIANT_PREFIX_LENGTH = 8;
const GENUS_WORD_COUNT = 7;
const RENAMING = /\b(?:renamed|also (?:called|known)|some \w+ called|same as)\b/;

function listNames({ term, alias }: ChoiceTerm): string[] {
  return alias ? [term, alias] : [term];
}

/** The opening of a definition, which names the class of its term. */
function getGenus(text: string): string {
  return text.split(' ', GENUS_WORD_COUNT).join(' ');
}

/** Equal for "monism" and "monist". */
function getVariantKey(word: string): string {
  return getTermKey(word)
    .replace(/is[mt]$/, '')
    .slice(0, VARIANT_PREFIX_LENGTH);
}

/** "Lateral glacial moraine" includes "lateral moraine", and "metamorphism" "metamorphic". */
function includesName(name: string, other: string): boolean {
  if (name.includes(' ')) {
    // A letter or a numeral, as in "type I error", has no root but tells two terms apart.
    const marks = getStems(other).filter((stem) => stem.length === 1);
    return revealsTerm(name, other) && marks.every((mark) => getStems(name).includes(mark));
  }
  return !other.includes(' ') && getVariantKey(name) === getVariantKey(other);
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

/** Under the topic "Igneous rocks", "a rock that ..." is an igneous rock too. */
function isTopicClass({ term, text, topicName = '' }: ChoiceTerm, candidate: ChoiceTerm): boolean {
  return (
    mentionsTerm(topicName, candidate.term) &&
    !mentionsTerm(topicName, getFirstWord(term)) &&
    mentionsTerm(`${term} ${getGenus(text)}`, getHeadStem(candidate.term))
  );
}

/** True for a synonym, a broader or narrower term, or a term that either definition relies on. */
export function couldAlsoBeCorrect(answer: ChoiceTerm, candidate: ChoiceTerm): boolean {
  const namesOverlap = listNames(answer).some((name) =>
    listNames(candidate).some((other) => includesName(name, other) || includesName(other, name)),
  );
  const sharesDefinition =
    candidate.text.includes(answer.text) || answer.text.includes(candidate.text);
  const isRenaming =
    RENAMING.test(candidate.text) && mentionsTerm(candidate.text, getFirstWord(answer.term));
  // "A type of <answer> that ..."
  const isSubtype = mentionsTerm(getGenus(candidate.text), answer.term);
  return (
    namesOverlap ||
    sharesDefinition ||
    isRenaming ||
    isSubtype ||
    isUnder(answer, candidate) ||
    isUnder(candidate, answer) ||
    isTopicClass(answer, candidate) ||
    listNames(candidate).some((name) =>
      mentionsTerm(`${answer.text} ${answer.context ?? ''}`, name),
    )
  );
}
