/** Reduces `text` to its lower-case words, separated by single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}+#]+/gu, ' ')
    .trim();
}

/** Matches whole words, ignoring case and punctuation. */
export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${normalizeText(text)} `.includes(` ${normalizeText(phrase)} `);
}

/** Joins sets and whitespace-separated lists of words. */
export function createWordSet(...lists: (string | Set<string>)[]): Set<string> {
  return new Set(
    lists.flatMap((list) => (typeof list === 'string' ? list.trim().split(/\s+/) : [...list])),
  );
}
