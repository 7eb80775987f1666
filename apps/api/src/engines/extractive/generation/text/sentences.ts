import { capitalize } from '../../../titles';
import { BARE_CONNECTIVES, COMMA_CONNECTIVES, HEDGES, INTERJECTIONS } from './expressions';
import { countWords } from './words';

const MAX_SENTENCE_LENGTH = 600;
/** Transcripts often omit the space after a sentence. An abbreviation does not end one. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?]["”’)]? )(?<!\b(?:\p{Lu}|Dr|Mrs?|Ms|Prof|St|Jr|Fig|vs?|e\.g|i\.e|cf|al)\. )(?=["“(]?\p{Lu})|(?<=\p{Ll}{2}[.!?]”?|OK\.)(?=“?\p{Lu})|(?<=\p{Ll}{5}\. )/u;
/** Where a speaker starts a new thought, for captions that have no punctuation. */
const SPOKEN_BOUNDARY =
  / (?=(?:okay|alright|all right|and then|and so|so|now|well|but|next|for example) )/;

const FIGURE = String.raw`(?:Figure|Fig\.|Table|Exhibit|Chapter|Section|Equation)s? \d+(?:\.\d+)?[a-z]?`;
const ASIDE_PATTERNS = [
  // "(Figure 2)", "(Lee & Park, 2009)"
  String.raw` ?\([^()]*(?:${FIGURE}|\p{L}\.?, (?:19|20)\d\d)[^()]*\)`,
  // "(Lee 2009)", "(Lee et al. 2009; Park 2011)"
  String.raw` \((?:\p{Lu}[\p{L} .,&’-]+ (?:19|20)\d\d[a-z]?(?:; )?)+\)`,
  // "(see below)", "(credit: ...)", "[12]"
  String.raw` ?\((?:see |credit:)[^()]*\)|(?<=[ .,])\[\d+\]`,
  // "(you want this)", "(ouch!)", "(to be discussed shortly)"
  String.raw` \((?:you [^()]*|[^()]*\p{Ll}{2}!|[^()]*\bdiscussed [^()]*)\)`,
  // ", as Figure 2 shows," and "As shown in Table 1,"
  String.raw`(?:, (?:as|like|such as|\w+ed|shown)|^(?:As|In|From))\b[^,]{0,30}${FIGURE}[^,]{0,15},`,
  // "... as shown in Figure 2."
  String.raw`,? (?:like|(?:as )?(?:shown|seen|illustrated) in|as in) ${FIGURE}(?=[,.])`,
  // A speaker spells a word: "loess, l-o-e-s-s,"
  String.raw`, \p{L}(?:-\p{L}){3,}\b`,
  // After a number, "um" is a unit.
  String.raw`(?<!\d),? (?:um+|uh+)\b,?`,
  String.raw`, ${INTERJECTIONS}(?:,|(?=\.))`,
  String.raw`(?<=\b(?:is|are|was|means)|['’]s) ${HEDGES}(?= (?:an?|the|how|when|what) )`,
  String.raw` (?:thus|therefore)(?= \w+ed )|(?<=law|theorem|rule) that(?= says that)`,
];
const ASIDE = new RegExp(ASIDE_PATTERNS.join('|'), 'gu');
/** "... through these vents called fumaroles" refers to nothing earlier. */
const INDEFINITE_THESE = / these(?=(?: (?!are )\w+){1,2} called )/;
const PARENTHESIZED_SENTENCE = /^\(([^()]+\.)\)$/;
const OPERATOR = / [=+<>/] /;
const TAG_QUESTION = /, (?:right|all right|ok|okay)\?$/i;
const LEADING_CONNECTIVES = new RegExp(`^(?:${BARE_CONNECTIVES},? |${COMMA_CONNECTIVES}, )+`, 'i');
/** "a lever, a lever is ..." */
const STUTTER = /\b((?:an?|the) \w+),? \1(?= is )/i;

export interface Sentence {
  /** Verbatim, for citations. */
  source: string;
  /** Without cross-references, fillers and leading connectives. */
  text: string;
}

export function removeAsides(text: string): string {
  return text.replace(ASIDE, '').trim();
}

function cleanSentence(source: string): string {
  const text = removeAsides(source)
    .replace(PARENTHESIZED_SENTENCE, '$1')
    .replace(LEADING_CONNECTIVES, '')
    .replace(STUTTER, '$1')
    .replace(TAG_QUESTION, '.')
    .replace(INDEFINITE_THESE, '')
    .replace(/\b(is|are) going to be\b/, '$1');
  return /^\p{Lu}/u.test(source) ? capitalize(text) : text;
}

/** Capitalizes `text`, and ends it with a period if it has at least `minWordCount` words and is no formula. */
export function formatSentence(text: string, minWordCount = 4): string {
  const needsPeriod =
    countWords(text) >= minWordCount && !/[.!?]["”)]?$/.test(text) && !OPERATOR.test(text);
  return capitalize(text) + (needsPeriod ? '.' : '');
}

export function splitSentences(text: string): Sentence[] {
  return text
    .split(SENTENCE_BOUNDARY)
    .flatMap((part) => (part.length > MAX_SENTENCE_LENGTH ? part.split(SPOKEN_BOUNDARY) : part))
    .filter((part) => part.length <= MAX_SENTENCE_LENGTH)
    .map((part) => ({ source: part.trim(), text: cleanSentence(part.trim()) }));
}
