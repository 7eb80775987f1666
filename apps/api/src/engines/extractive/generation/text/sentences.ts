import { capitalize } from '../../../titles';
import { countWords } from './words';

const MAX_SENTENCE_LENGTH = 600;
/** Transcripts often omit the space after a sentence. An abbreviation does not end one. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?]["”’)]? )(?<!\b(?:\p{Lu}|Dr|Mrs?|Ms|Prof|St|Jr|Fig|vs?|e\.g|i\.e|cf|al)\. )(?=["“(]?\p{Lu})|(?<=\p{Ll}{2}[.!?]|OK\.)(?=\p{Lu})|(?<=\p{Ll}{5}\. )/u;
/** Where a speaker starts a new thought, for captions that have no punctuation. */
const SPOKEN_BOUNDARY =
  / (?=(?:okay|alright|all right|and then|and so|so|now|well|but|next|for example) )/;

const FIGURE = String.raw`(?:Figure|Fig\.|Table|Exhibit|Chapter|Section|Equation)s? \d+(?:\.\d+)?[a-z]?`;
const REMOVED_PHRASES = [
  // "(see Figure 2)", "(credit: ...)", "(Lee & Park, 2009)" and "[12]"
  new RegExp(
    String.raw` ?\([^()]*(?:${FIGURE}|credit|see |\p{L}\.?, (?:19|20)\d\d)[^()]*\)| ?\[\d+\]`,
    'gu',
  ),
  // ", as Figure 2 shows," and "As shown in Table 1, "
  new RegExp(
    String.raw`(?:, (?:as|like|such as|\w+ed|shown)|^(?:As|In|From))\b[^,]{0,30}${FIGURE}[^,]{0,15},`,
    'gu',
  ),
  new RegExp(
    String.raw`,? (?:like|(?:as )?(?:shown|seen|illustrated) in|as in) ${FIGURE}(?=[,.])`,
    'gu',
  ),
  /,? \b(?:um+|uh+)\b,?|, (?:you know|I mean|like|of course|by the way|you recall|remember|then|however|therefore|in contrast|on the other hand|in turn|if you like),/g,
  /(?<=\b(?:is|are|was|means|['’]s)) (?:basically|essentially|just|really|actually|simply|kind of|sort of)\b(?! as)/g,
  /(?<=\w) (?:thus|therefore)(?= \w+ed )|(?<=law|theorem|rule) that(?= says that)/g,
];
const LEADING_CONNECTIVES =
  /^(?:(?:and|but|so|now(?! that)|then|therefore|thus|yet|ok(?:ay)?|alright|all right|um+|uh+|basically|well(?= an? | the )|(?:remember|recall|note|notice|keep in mind|it is (?:also )?(?:believed|thought|known|important to \w+)) that),? |(?:additionally|again|also|alternatively|anyway|as a result|by contrast|by the way|collectively|consequently|conversely|finally|first|first of all|further|furthermore|hence|however|in addition|in contrast|in effect|in fact|interestingly|in general|in other words|in short|in summary|indeed|instead|lastly|likewise|meanwhile|moreover|nevertheless|next|nonetheless|of course|on the other hand|rather|remember|second|similarly|simply put|specifically|still|that is|therefore|third|together|ultimately|well|yeah|yes), )+/i;

/** "a lever, a lever is ..." */
const STUTTER = /\b((?:an?|the) \w+),? \1(?= is )/i;

export interface Sentence {
  /** Verbatim, for citations. */
  source: string;
  /** Without cross-references, fillers and leading connectives. */
  text: string;
}

export function removeAsides(text: string): string {
  return REMOVED_PHRASES.reduce((result, phrase) => result.replace(phrase, ''), text).trim();
}

function cleanSentence(source: string): string {
  const text = removeAsides(source)
    .replace(LEADING_CONNECTIVES, '')
    .replace(STUTTER, '$1')
    .replace(/\b(is|are) going to be\b/, '$1');
  return /^\p{Lu}/u.test(source) ? capitalize(text) : text;
}

/** Capitalizes `text`, and ends it with a period if it has at least `minWordCount` words. */
export function formatSentence(text: string, minWordCount = 4): string {
  const needsPeriod = countWords(text) >= minWordCount && !/[.!?]["”)]?$/.test(text);
  return capitalize(text) + (needsPeriod ? '.' : '');
}

export function splitSentences(text: string): Sentence[] {
  return text
    .split(SENTENCE_BOUNDARY)
    .flatMap((part) => (part.length > MAX_SENTENCE_LENGTH ? part.split(SPOKEN_BOUNDARY) : part))
    .filter((part) => part.length <= MAX_SENTENCE_LENGTH)
    .map((part) => ({ source: part.trim(), text: cleanSentence(part.trim()) }));
}
