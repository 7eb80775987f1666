import { parseNumber } from '../tokens/numbers';
import {
  isNumeral,
  isOneOf,
  isWordOrNoun,
  omitWords,
  takeLastWhile,
  type Token,
  type TokenOfKind,
} from '../tokens/token';
import {
  DETAIL_WORDS,
  DETERMINERS,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  MODAL_VERBS,
  MODIFIERS,
  NEGATIONS,
  PART_WORDS,
  READING_WORDS,
  REFERRING_PREFIXES,
  REFERRING_SUFFIXES,
  RELEASE_WORDS,
  SECTION_WORDS,
  STAGE_WORDS,
  TITLE_PREPOSITIONS,
} from '../vocabulary/words';

const MAX_QUALIFIER_COUNT = 3;
const STAGE_SEPARATORS = new Set([':', '-', '–', '—', '(']);
/** "5-page", "ten-page" or "minute". */
const LENGTH_WORD = /^\d|^minute|page$/;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}{3,}$/u;

type NounToken = TokenOfKind<'noun'>;

/** The tokens of a sentence that name an item. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

function isQualifier(token: Token): boolean {
  if (isOneOf(token, MODIFIERS)) return true;
  return (
    token.kind === 'word' &&
    !LENGTH_WORD.test(token.lowerText) &&
    !isOneOf(token, FUNCTION_WORDS, NEGATIONS, REFERRING_PREFIXES, RELEASE_WORDS)
  );
}

function isStage({ noun }: NounToken): boolean {
  return noun.role === 'stage' || noun.family === 'final';
}

/** True for "draft of the essay", "outline/summary" and "Essay 1: first draft". */
function areLinkedNouns(previous: NounToken, link: Token, next: NounToken): boolean {
  if (isOneOf(link, TITLE_PREPOSITIONS)) return previous.noun.role === 'stage';
  if (link.text === '/')
    return [previous, next].every(
      ({ noun, number }) => noun.type === 'assignment' && number === null,
    );
  const canHaveStage = previous.noun.role === 'work' && !previous.isPlural;
  return isOneOf(link, STAGE_SEPARATORS) && canHaveStage && isStage(next);
}

/** True if `next` extends the name that ends with `previous`, as in "project report". */
function continuesName(previous: NounToken, gap: Token[], next: NounToken): boolean {
  const [link, ...otherLinks] = omitWords(gap, MODIFIERS, DETERMINERS);
  if (link && otherLinks.length === 0 && areLinkedNouns(previous, link, next)) return true;
  if (previous.number === null) {
    const maxGapLength = next.number === null ? MAX_QUALIFIER_COUNT - 1 : 0;
    return !previous.isPlural && gap.length <= maxGapLength && gap.every(isQualifier);
  }
  // "Lab 3 report" is one item, and "Quiz 3 Essay 1" is two.
  const isPart = isStage(next) || (next.number === null && next.noun.type === 'assignment');
  return !link && previous.noun.role !== 'event' && isPart;
}

/** Returns the token count of "Unit 2" or "Ch. 3" at the end of `tokens`, or 0. */
function countSectionTokens(tokens: Token[]): number {
  const number = tokens.at(-1);
  const tokenCount = tokens.at(-2)?.text === '.' ? 3 : 2;
  return number && isNumeral(number) && isOneOf(tokens.at(-tokenCount), SECTION_WORDS)
    ? tokenCount
    : 0;
}

/** A topic can run into a name, so of a long run of words the name takes only known modifiers. */
function countQualifiers(precedingTokens: Token[], noun: NounToken): number {
  const words = takeLastWhile(precedingTokens, isQualifier);
  const startsWithVerb = isOneOf(precedingTokens.at(-1 - words.length), MODAL_VERBS);
  const qualifiers = startsWithVerb ? words.slice(1) : words;
  const modifierCount = takeLastWhile(qualifiers, (token) => isOneOf(token, MODIFIERS)).length;
  if (noun.number !== null) {
    const isOnlyQualifier = qualifiers.length === 1 && !isWordOrNoun(precedingTokens.at(-2));
    return isOnlyQualifier ? 1 : modifierCount;
  }
  if (qualifiers.length === 0) return countSectionTokens(precedingTokens);
  if (qualifiers.length <= MAX_QUALIFIER_COUNT) return qualifiers.length;
  return modifierCount > 0 || noun.noun.role === 'event' ? modifierCount : MAX_QUALIFIER_COUNT;
}

/** True for the second word of "Final Showcase", and false for that of "Final Review". */
function isTitleAfterFinal(word: Token | undefined): boolean {
  return (
    word?.kind === 'word' &&
    CAPITALIZED_WORD.test(word.text) &&
    isQualifier(word) &&
    !isOneOf(word, MODIFIERS, REFERRING_SUFFIXES, GENERIC_WORDS, READING_WORDS, DETAIL_WORDS)
  );
}

/** True for the words after the noun in "Project Phase 2" and "paper topic". */
function isNameSuffix([word, number, otherToken]: Token[], { noun }: NounToken): boolean {
  if (!number && noun.family === 'final') return isTitleAfterFinal(word);
  if (!number) return noun.type === 'assignment' && isOneOf(word, STAGE_WORDS);
  return !otherToken && isOneOf(word, PART_WORDS) && parseNumber(number.text) !== null;
}

/** Finds the names that are built around the nouns of the vocabulary. */
export function findNounSpans(tokens: Token[]): Span[] {
  const spans: Span[] = [];
  let previousNoun: NounToken | undefined;
  for (const [index, token] of tokens.entries()) {
    const span = spans.at(-1);
    if (span && previousNoun && isNameSuffix(tokens.slice(span.end, index + 1), previousNoun)) {
      span.end = index + 1;
    }
    if (token.kind !== 'noun') continue;

    const gap = tokens.slice(span?.end ?? 0, index);
    if (span && previousNoun && continuesName(previousNoun, gap, token)) span.end = index + 1;
    else spans.push({ start: index - countQualifiers(gap, token), end: index + 1 });
    previousNoun = token;
  }
  return spans;
}
