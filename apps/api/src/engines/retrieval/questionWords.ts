import { isEnglishWord } from './englishFrequency';
import { FRAME_WORDS, QUESTION_FRAMES, SHORTHAND } from './questionWordLists';
import { listEdits } from './spelling';
import { REPHRASINGS } from './syllabusPatterns';
import { listContentWords, splitWords } from './terms';

/** Bounds the work for a pasted paragraph, whose question is usually at its end. */
const MAX_QUESTION_WORDS = 80;

const FRAME = new RegExp(
  Object.values(QUESTION_FRAMES)
    .map((frame) => frame.source)
    .join('|'),
  'g',
);
const FRAME_WORD_BY_TYPO = new Map(
  FRAME_WORDS.flatMap((word) =>
    listEdits(word)
      .filter((edit) => !isEnglishWord(edit) && !FRAME_WORDS.includes(edit))
      .map((typo) => [typo, word]),
  ),
);

/** Returns the question as lower-case words with single spaces, in the material's vocabulary. */
export function normalizeQuestion(question: string): string {
  let text = splitWords(question.replace(/\bb\/w\b/gi, 'between').replace(/\bw\/(o\b)?/gi, 'with '))
    .slice(-MAX_QUESTION_WORDS)
    .map((word) => SHORTHAND.get(word) ?? FRAME_WORD_BY_TYPO.get(word) ?? word)
    .join(' ');
  for (const [pattern, replacement] of REPHRASINGS) text = text.replace(pattern, replacement);
  return text;
}

/** Returns the words that say what a question is about. */
export function listSubjectWords(question: string): string[] {
  return listContentWords(normalizeQuestion(question).replace(FRAME, ' '));
}
