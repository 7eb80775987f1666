import { removeDuplicates } from '../../collections';
import { getMatchStrength, listRequiredKeywords } from '../../retrieval/matching';
import { extractTerms } from '../../retrieval/terms';
import type { Keyword, Passage } from '../../studyEngine';
import { isProse } from './context';
import { definesOtherTerm } from './definitions';
import type { Sentence } from './sentences';

/** The selected sentences of one passage, in reading order. */
export interface Excerpt {
  passage: Passage;
  sentences: Sentence[];
  /** The sentence that was selected first. */
  bestSentence: Sentence;
}

/** Returns the part of `text` whose content words are `keywords`, in order. */
function findPhrase(text: string, keywords: Keyword[]): string | undefined {
  const words = [...text.matchAll(/[\p{L}\p{N}]+(['’]\p{L}+)?/gu)]
    .map(({ 0: word, index }) => ({
      terms: extractTerms(word),
      start: index,
      end: index + word.length,
    }))
    .filter(({ terms }) => terms.length > 0);
  const startIndex = words.findIndex((_word, index) =>
    keywords.every(
      (keyword, offset) => getMatchStrength(keyword, words[index + offset]?.terms ?? []) === 1,
    ),
  );
  if (startIndex < 0 || keywords.length === 0) return undefined;
  return text.slice(words[startIndex]?.start, words[startIndex + keywords.length - 1]?.end);
}

function findSubject(sentence: Sentence, keywords: Keyword[]): string | undefined {
  const { text, boldTerms } = sentence;
  const phrase = findPhrase(text, keywords) ?? findPhrase(text, listRequiredKeywords(keywords));
  if (!phrase || definesOtherTerm(sentence, keywords)) return undefined;
  return boldTerms.find((term) => term.includes(phrase)) ?? phrase;
}

/** Makes the subject the bold term of the first sentence that names it. */
export function emphasizeSubject(excerpts: Excerpt[], keywords: Keyword[]): Excerpt[] {
  for (const sentence of excerpts.flatMap(({ sentences }) => sentences)) {
    const subject = findSubject(sentence, keywords);
    if (!subject) continue;
    return excerpts.map((excerpt) => ({
      ...excerpt,
      sentences: excerpt.sentences.map((other) =>
        other === sentence ? { ...sentence, boldTerms: [subject] } : other,
      ),
    }));
  }
  return excerpts;
}

/** Moves the prose that precedes the best sentence's run of adjacent sentences to the end. */
function leadWithAnswer(excerpt: Excerpt): Excerpt[] {
  const { passage, sentences, bestSentence } = excerpt;
  const startIndex = sentences.findLastIndex(
    ({ index }, position) =>
      index <= bestSentence.index && sentences[position - 1]?.index !== index - 1,
  );
  const [first] = sentences;
  if (!first || startIndex <= 0 || !sentences.every(isProse)) return [excerpt];
  return [
    { passage, sentences: sentences.slice(startIndex), bestSentence },
    { passage, sentences: sentences.slice(0, startIndex), bestSentence: first },
  ];
}

/** Keeps the order in which the passages were selected. */
export function groupIntoExcerpts(selection: Sentence[]): Excerpt[] {
  return removeDuplicates(selection, ({ passage }) => passage.id)
    .map((bestSentence) => ({
      passage: bestSentence.passage,
      sentences: bestSentence.siblings.filter((sibling) => selection.includes(sibling)),
      bestSentence,
    }))
    .flatMap(leadWithAnswer);
}
