import { getShare, groupBy } from '../../../collections';
import { isEverydayTerm } from '../text/wordFrequency';
import { getStems } from '../text/words';
import { getTextLength, isProse, type Line } from './lines';

const MIN_LABELLED_SHARE = 0.35;
const MIN_CONVERSATIONAL_SHARE = 0.2;
const MIN_PROSE_SHARE = 0.65;
const MIN_BOLD_TERM_COUNT = 5;
/** Denser bold type is for stress. */
const MIN_CHARACTERS_PER_KEY_TERM = 250;
const MIN_LABEL_SUBJECT_COUNT = 3;
const MAX_BRIEF_LENGTH = 8000;
const MAX_TERSE_LENGTH = 2000;
const MIN_WORD_LIST_SHARE = 0.9;
const MIN_VOCABULARY_SHARE = 0.5;
const MAX_PAIR_WORDS = 3;
const MIN_EVERYDAY_SHARE = 0.2;
/** The opening lines are enough to tell the style. */
const SAMPLE_LINE_COUNT = 1000;
const CONVERSATIONAL_SENTENCE =
  /^(?:so|and|now|well|ok(?:ay)?|all ?right)\b|\b(?:i['’]m|(?:we|you)['’]re|that['’]s|going to|gonna|um|uh|let['’]s)\b/i;

/** How a material is written, which decides how far each kind of evidence can be trusted. */
export interface MaterialStyle {
  /** Largely "term: definition" lines or two-column rows, as in a student's notes. */
  isGlossary: boolean;
  /** A glossary of translations or in another language, whose wording the models cannot judge. */
  isVocabulary: boolean;
  /** A short note or a word list. The models saw few of these. */
  isTerse: boolean;
  isSpoken: boolean;
  /** Too short for a key term to recur. */
  isBrief: boolean;
  /** True for a textbook whose author has marked the key terms. */
  hasBoldKeyTerms: boolean;
  /** Labels that recur under different subjects, such as "Habitat", and so are no terms. */
  repeatedLabels: Set<string>;
}

function hasBoldKeyTerms(lines: Line[]): boolean {
  const proseLines = lines.filter(isProse);
  const proseLength = getTextLength(proseLines);
  const termCount = proseLines.flatMap((line) => line.boldTerms).length;
  return (
    proseLength >= MIN_PROSE_SHARE * getTextLength(lines) &&
    termCount >= MIN_BOLD_TERM_COUNT &&
    proseLength / termCount >= MIN_CHARACTERS_PER_KEY_TERM
  );
}

function isEntry({ entry }: Line): boolean {
  return entry !== null;
}

function isVocabularyEntry({ entry }: Line): boolean {
  if (!entry) return false;
  const stems = getStems(entry.text);
  return stems.length <= MAX_PAIR_WORDS || getShare(stems, isEverydayTerm) < MIN_EVERYDAY_SHARE;
}

function findRepeatedLabels(lines: Line[]): Set<string> {
  const entryLines = lines.filter((line) => line.entry && line.type !== 'heading');
  const isRepeated = (group: Line[]): boolean =>
    new Set(group.map((line) => line.parent?.text)).size >= MIN_LABEL_SUBJECT_COUNT;
  const groups = [...groupBy(entryLines, (line) => line.entry?.label ?? '')];
  return new Set(groups.filter(([, group]) => isRepeated(group)).map(([label]) => label));
}

export function detectStyle(lines: Line[]): MaterialStyle {
  const sample = lines
    .slice(0, SAMPLE_LINE_COUNT)
    .filter((line) => line.type !== 'heading' && !line.isSpeakerNote);
  const sentences = sample.flatMap((line) => line.sentences);
  const bodyLines = lines.filter((line) => line.type !== 'heading');
  const isVocabulary = getShare(bodyLines, isVocabularyEntry) > MIN_VOCABULARY_SHARE;
  return {
    isGlossary: getShare(sample, isEntry) >= MIN_LABELLED_SHARE,
    isVocabulary,
    isTerse:
      getTextLength(bodyLines) <= MAX_TERSE_LENGTH ||
      isVocabulary ||
      getShare(bodyLines, isEntry) >= MIN_WORD_LIST_SHARE,
    isBrief: getTextLength(sample) <= MAX_BRIEF_LENGTH,
    isSpoken:
      getShare(sentences, ({ source }) => CONVERSATIONAL_SENTENCE.test(source)) >=
      MIN_CONVERSATIONAL_SHARE,
    hasBoldKeyTerms: hasBoldKeyTerms(sample),
    repeatedLabels: findRepeatedLabels(lines),
  };
}
