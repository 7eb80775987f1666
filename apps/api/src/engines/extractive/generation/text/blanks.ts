import { getStems } from './words';

export const BLANK = '_____';

/** Replaces each occurrence of `term`, in the singular or the plural, with a blank. */
export function maskTerm(text: string, term: string): string {
  const wordPatterns = getStems(term).map(
    (stem) => `${stem.replaceAll('+', '\\+').replace(/y$/, '(?:y|ie)')}(?:e?s)?`,
  );
  const termPattern = `(?<![\\p{L}\\p{N}])${wordPatterns.join('[^\\p{L}\\p{N}]{1,3}')}(?![\\p{L}\\p{N}])`;
  // The choice between "a" and "an" would give away the first letter.
  return text
    .replace(new RegExp(termPattern, 'giu'), BLANK)
    .replace(new RegExp(`\\b(a)n? (?=${BLANK})`, 'gi'), '$1(n) ');
}
