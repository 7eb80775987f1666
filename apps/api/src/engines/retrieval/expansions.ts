import { removeDuplicates } from '../collections';
import type { Keyword } from '../studyEngine';
import { isEnglishWord } from './englishFrequency';
import { SYNONYM_GROUPS } from './questionWordLists';
import { convertToTerm } from './terms';

const MIN_PREFIX_LENGTH = 2;
const MIN_ROOT_LENGTH = 6;
const MAX_SUFFIX_LENGTH = 2;
const CLIPPED_WORD = /^\p{L}{4,5}$/u;

const SYNONYM_TERM_GROUPS = SYNONYM_GROUPS.map((group) => group.map(convertToTerm));

export interface QueryWord extends Pick<Keyword, 'word' | 'role'> {
  /** True if the student may not have finished typing the word. */
  isIncomplete?: boolean;
}

/** Matches `terms`, and every term that starts with `prefix`. */
export interface TermPattern {
  terms: string[];
  prefix: string | null;
}

export interface Expansion extends QueryWord {
  exact: TermPattern;
  related: TermPattern;
}

/** An incomplete word can be longer than its term, as "respirat" is longer than "respir". */
function matchIncompleteWord(word: string): TermPattern {
  const terms = [convertToTerm(word)];
  if (!isEnglishWord(word))
    for (let length = MIN_ROOT_LENGTH; length < word.length; length += 1)
      terms.push(word.slice(0, length));
  return { terms, prefix: word.length >= MIN_PREFIX_LENGTH ? word : null };
}

/** The material may write two words as one, such as "mid term" as "midterm". */
function matchCompleteWord(word: string, previousWord = '', nextWord = ''): TermPattern {
  return { terms: [word, previousWord + word, word + nextWord].map(convertToTerm), prefix: null };
}

/** Links "glycolytic" to "glycolysis", which the stemmer keeps apart, and "mito" to "mitosis". */
function getRoot(word: string): string | null {
  if (CLIPPED_WORD.test(word) && !isEnglishWord(word)) return word;
  const term = convertToTerm(word);
  if (term.length < MIN_ROOT_LENGTH) return null;
  return term.slice(0, Math.max(MIN_ROOT_LENGTH, term.length - MAX_SUFFIX_LENGTH));
}

function matchRelatedWords(word: string): TermPattern {
  const term = convertToTerm(word);
  return {
    terms: SYNONYM_TERM_GROUPS.filter((group) => group.includes(term)).flat(),
    prefix: getRoot(word),
  };
}

/** Returns the terms that could stand for each distinct word, whatever the material contains. */
export function expandWords(words: QueryWord[]): Expansion[] {
  const expansions = words.map(({ word, role, isIncomplete }, index) => {
    const exact = isIncomplete
      ? matchIncompleteWord(word)
      : matchCompleteWord(word, words[index - 1]?.word, words[index + 1]?.word);
    return { word, role, exact, related: matchRelatedWords(word) };
  });
  return removeDuplicates(expansions, ({ word }) => convertToTerm(word));
}
