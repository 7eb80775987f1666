import { getStems, singularize } from './words';

export const BLANK = '_____';

/** The signs of "C++" and "C#" belong to the word, unlike that of "ADP+Pi". */
const WORD = /[\p{L}\p{N}]+(?:[+#]+(?![\p{L}\p{N}]))?/gu;
const MAX_GAP_LENGTH = 3;
/** The choice between "a" and "an" would give away the first letter. */
const ARTICLE_BEFORE_BLANK = new RegExp(`\\b(a)n? (?=${BLANK})`, 'gi');

function isFormOf(word: string, stem: string): boolean {
  const lowerCaseWord = word.toLowerCase();
  return (
    singularize(lowerCaseWord) === stem ||
    lowerCaseWord.replace(/e?s$/, '') === stem ||
    lowerCaseWord === `${stem}s` ||
    lowerCaseWord === stem.replace(/y$/, 'ie')
  );
}

/** Replaces each occurrence of `term`, in the singular or the plural, with a blank. */
export function maskTerm(text: string, term: string): string {
  const stems = getStems(term);
  const words = [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    word,
    start: index,
    end: index + word.length,
  }));
  let maskedText = '';
  let offset = 0;
  for (const [index, { start }] of words.entries()) {
    let end = start;
    const isOccurrence = stems.every((stem, stemIndex) => {
      const next = words[index + stemIndex];
      if (!next || next.start - end > MAX_GAP_LENGTH) return false;
      end = next.end;
      return isFormOf(next.word, stem);
    });
    if (start < offset || !isOccurrence) continue;
    maskedText += text.slice(offset, start) + BLANK;
    offset = end;
  }
  return (maskedText + text.slice(offset)).replace(ARTICLE_BEFORE_BLANK, '$1(n) ');
}
