import { rankBy } from '../collections';
import { expandAcronymTerm, getAcronymPrefix } from './acronyms';
import { isEnglishWord, isEverydayWord } from './englishFrequency';
import {
  countPassages,
  listTermsWithPrefix,
  type PassageIndex,
  type Vocabulary,
} from './passageIndex';
import { listEdits } from './spelling';
import { convertToTerm } from './terms';
import { STOP_WORDS } from './wordLists';

const CORRECTABLE_WORD = /^[a-z]{4,24}$/;
const MAX_CORRECTED_WORDS = 4;

function listSpellings(word: string): string[] {
  if (isEnglishWord(word) || !CORRECTABLE_WORD.test(word)) return [];
  // The stemmer would also reduce a non-word such as "beyonde" to the term of an everyday word.
  return listEdits(word).filter((spelling) => isEnglishWord(spelling) || !isEverydayWord(spelling));
}

/** Prefers a function word, then the material's most frequent word, then an everyday word. */
function chooseSpelling(spellings: string[], vocabulary: Vocabulary): string | undefined {
  const getFrequency = (spelling: string): number =>
    countPassages(vocabulary, [convertToTerm(spelling)]);
  const materialWord = rankBy(spellings, getFrequency).find(
    (spelling) => getFrequency(spelling) > 0,
  );
  return (
    spellings.find((spelling) => STOP_WORDS.has(spelling)) ??
    materialWord ??
    spellings.find(isEverydayWord)
  );
}

function correctWord(word: string, vocabulary: Vocabulary): string[] {
  const [acronymTerm] = listTermsWithPrefix(vocabulary, getAcronymPrefix(word));
  if (acronymTerm) return expandAcronymTerm(acronymTerm);

  const numberedName = /^([a-z]{2,})(\d+)$/.exec(word);
  if (numberedName) return numberedName.slice(1);
  return [chooseSpelling(listSpellings(word), vocabulary) ?? word];
}

/** Maps words that the material lacks to their replacements: typos, acronyms, and "essay2". */
export async function findCorrections(
  index: PassageIndex,
  missingWords: string[],
): Promise<Map<string, string[]>> {
  const words = missingWords.filter((word) => !isEverydayWord(word)).slice(0, MAX_CORRECTED_WORDS);
  if (words.length === 0) return new Map();

  const terms = new Set(words.flatMap(listSpellings).map(convertToTerm));
  const vocabulary = await index.findTerms([...terms], words.map(getAcronymPrefix));
  return new Map(
    words.map((word) => [
      word,
      correctWord(word, vocabulary).filter((part) => !STOP_WORDS.has(part)),
    ]),
  );
}
