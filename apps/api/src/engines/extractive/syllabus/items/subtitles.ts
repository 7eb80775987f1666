import type { ItemName } from '../mentions/itemName';
import type { Mention } from '../mentions/mention';
import { isProse } from '../tokens/sentences';
import { hasOneOf, isOneOf, isWordOrNoun, omitWords, takeWhile } from '../tokens/token';
import {
  DETAIL_WORDS,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  MODIFIERS,
  RELEASE_WORDS,
  SUBTITLE_SEPARATORS,
} from '../vocabulary/words';

const MAX_SUBTITLE_WORD_COUNT = 4;
const MAX_CELL_SUBTITLE_WORD_COUNT = 6;
const WORD_JOINERS = new Set(['&', '/']);
const CAPITAL_INITIAL = /^\p{Lu}/u;

/** The words after an exam or a numbered quiz are usually the lecture's topic. */
function canHaveSubtitle({ type, number, headNoun, isPlural }: ItemName): boolean {
  if (isPlural || !headNoun) return false;
  return type === 'assignment' ? number !== null : type === 'quiz' && number === null;
}

/** Returns the short title in "Essay 1: Film Review" or "Quiz: Chapter 2". */
export function findSubtitle({ name, after: [separator, ...rest], line }: Mention): string | null {
  if (!canHaveSubtitle(name) || !isOneOf(separator, SUBTITLE_SEPARATORS)) return null;
  const phrase = takeWhile(rest, (token) => isWordOrNoun(token) || isOneOf(token, WORD_JOINERS));
  const words = omitWords(phrase, FUNCTION_WORDS, WORD_JOINERS);
  const isAbbreviated = rest[phrase.length]?.text === '.';
  const isTitleCell = line.kind === 'cell' && rest[phrase.length]?.kind === 'due';
  const isTitle =
    words.length <= (isTitleCell ? MAX_CELL_SUBTITLE_WORD_COUNT : MAX_SUBTITLE_WORD_COUNT) &&
    omitWords(words, GENERIC_WORDS, MODIFIERS).length > 0 &&
    !hasOneOf(words, RELEASE_WORDS, DETAIL_WORDS) &&
    !isProse(phrase);
  const text = line.text.slice(phrase[0]?.start, words.at(-1)?.end);
  return isTitle && !isAbbreviated && CAPITAL_INITIAL.test(text) ? text : null;
}
