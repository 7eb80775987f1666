import { countOccurrences, flatMapYielding, groupBy, rankBy } from '../../../collections';
import { getSpecificity } from '../../../retrieval/englishFrequency';
import type { Line } from '../analysis/lines';
import { indexMentions } from '../analysis/mentions';
import { isPlausibleTerm, isVagueTerm } from '../analysis/terms';
import { compilePattern, findMatches, tagText } from '../text/tokenPattern';
import { isEverydayTerm } from '../text/wordFrequency';
import { getContentStems, getTermKey } from '../text/words';
import { isGenericName } from './subjects';

/** Bounds the tagging of a whole book. */
const MAX_SAMPLE_SIZE = 600;
const MIN_MENTION_COUNT = 3;
/** "Lexical" recurs, but nearly always as a part of a longer phrase. */
const MIN_STANDALONE_SHARE = 0.3;
const WEIGHTS = { compound: 3, defined: 2, everyday: 0.5 };
const UNIT = /(?:meter|metre|gram|second|degree|percent|dollar|mile)s?$/;
const NOUN_COMPOUND = compilePattern(
  '(?<phrase> (ADJ|POSSESSIVE)? (NOUN|PROPN){1,3}) (?! NOUN|PROPN)',
);

/** A noun phrase that recurs in a material. */
export interface KeyPhrase {
  /** The most frequent spelling. */
  text: string;
  /** The line of each occurrence. */
  mentionLines: Line[];
  /** How good a name the phrase is, whatever its frequency. */
  weight: number;
}

function listSentences({ type, text, sentences }: Line): string[] {
  // Title case misleads the tagger.
  return type === 'heading' ? [text.toLowerCase()] : sentences.map((sentence) => sentence.text);
}

export function listNounCompounds(text: string): string[] {
  return findMatches(tagText(text), NOUN_COMPOUND).flatMap(({ phrase }) => phrase ?? []);
}

function canNameSubject(text: string): boolean {
  return (
    /(?:^| )(?:\p{L}{4,}|\p{Lu}{3})$/u.test(text) &&
    isPlausibleTerm(text) &&
    !isVagueTerm(text) &&
    !isGenericName(text) &&
    !UNIT.test(text)
  );
}

function getWeight(text: string, isDefined: boolean): number {
  const stems = getContentStems(text);
  return (
    Math.max(...stems.map(getSpecificity)) ** 2 *
    (stems.length > 1 ? WEIGHTS.compound : 1) *
    (isDefined ? WEIGHTS.defined : 1) *
    (stems.length === 1 && isEverydayTerm(text) ? WEIGHTS.everyday : 1)
  );
}

export async function findKeyPhrases(lines: Line[], definedTerms: string[]): Promise<KeyPhrase[]> {
  const sentences = lines.flatMap(listSentences);
  const stride = Math.ceil(sentences.length / MAX_SAMPLE_SIZE);
  const sample = sentences.filter((_, index) => index % stride === 0);
  const compounds = await flatMapYielding(sample, listNounCompounds);
  const spellingsByKey = groupBy([...compounds, ...definedTerms], getTermKey);
  const definedKeys = new Set(definedTerms.map(getTermKey));
  const mentionIndex = await indexMentions(lines, new Set(spellingsByKey.keys()));

  return flatMapYielding([...mentionIndex], ([key, mentions]) => {
    const spellings = spellingsByKey.get(key) ?? [];
    const [text = ''] = rankBy([...countOccurrences(spellings)], ([, count]) => count)[0] ?? [];
    const isRecurring =
      mentions.length >= MIN_MENTION_COUNT &&
      spellings.length * stride >= MIN_STANDALONE_SHARE * mentions.length;
    if (!isRecurring || !canNameSubject(text)) return [];
    const mentionLines = mentions.map(({ line }) => line);
    return [{ text, mentionLines, weight: getWeight(text, definedKeys.has(key)) }];
  });
}
