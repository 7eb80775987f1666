// The metrics have their own tokenizer, so that a change to an engine cannot move them.

const IGNORED_WORDS = new Set(
  'a an the and or as at by for from in of on to with are be is it its that which due'.split(' '),
);
const NUMBER_WORDS = [
  'one first i',
  'two second ii',
  'three third iii',
  'four fourth iv',
  'five fifth v',
  'six sixth',
];
const CANONICAL_WORDS = new Map<string, string>([
  ...NUMBER_WORDS.flatMap((words, index) =>
    words.split(' ').map((word) => [word, String(index + 1)] as const),
  ),
  ['examination', 'exam'],
  ['hw', 'homework'],
  ['quizzes', 'quiz'],
]);

const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/g;
const WORD_BOUNDARY = / |(?<=\p{L})(?=\d)/u;
const LEADING_ZEROS_OR_PLURAL = /^0+(?=\d)|(?<=.{3})s$/g;

function listWords(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Gives "HW01" and "first homework" the same tokens. */
export function listTokens(text: string): string[] {
  const words = listWords(text)
    .join(' ')
    .replace(/\bmid (?=term)/g, 'mid')
    .replace(ORDINAL_SUFFIX, '')
    .split(WORD_BOUNDARY)
    .filter((word) => word !== '' && !IGNORED_WORDS.has(word));
  return [
    ...new Set(
      words.map((word) => CANONICAL_WORDS.get(word) ?? word.replace(LEADING_ZEROS_OR_PLURAL, '')),
    ),
  ];
}

export function countCommonTokens(leftTokens: string[], rightTokens: string[]): number {
  return leftTokens.filter((token) => rightTokens.includes(token)).length;
}

/** Compares letters and digits only. */
export function includesPhrase(text: string, phrase: string): boolean {
  const characters = listWords(phrase).join('');
  return characters !== '' && listWords(text).join('').includes(characters);
}
