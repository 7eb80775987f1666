import { groupBy } from '../../../collections';
import { getTextLength, isProse, type Line } from './lines';

const MIN_LABELLED_SHARE = 0.35;
const MIN_CONVERSATIONAL_SHARE = 0.2;
const MIN_PROSE_SHARE = 0.65;
const MIN_BOLD_TERM_COUNT = 5;
/** Denser bold type is for stress. */
const MIN_CHARACTERS_PER_KEY_TERM = 250;
const MIN_LABEL_SUBJECT_COUNT = 3;
const MAX_BRIEF_LENGTH = 8000;
/** The opening lines are enough to tell the style. */
const SAMPLE_LINE_COUNT = 1000;
const CONVERSATIONAL_SENTENCE =
  /^(?:so|and|now|well|ok(?:ay)?|all ?right)\b|\b(?:i['’]m|(?:we|you)['’]re|that['’]s|going to|gonna|um|uh|let['’]s)\b/i;

/** How a material is written, which decides how far each kind of evidence can be trusted. */
export interface MaterialStyle {
  /** Largely "term: definition" lines or two-column rows, as in a student's notes. */
  isGlossary: boolean;
  isSpoken: boolean;
  /** Too short for a key term to recur. */
  isBrief: boolean;
  /** True for a textbook whose author has marked the key terms. */
  hasBoldKeyTerms: boolean;
  /** Labels that recur under different subjects, such as "Habitat", and so are no terms. */
  repeatedLabels: Set<string>;
}

function getShare<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  return items.filter(isMatch).length / (items.length || 1);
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
  return {
    isGlossary: getShare(sample, (line) => line.entry !== null) >= MIN_LABELLED_SHARE,
    isBrief: getTextLength(sample) <= MAX_BRIEF_LENGTH,
    isSpoken:
      getShare(sentences, ({ source }) => CONVERSATIONAL_SENTENCE.test(source)) >=
      MIN_CONVERSATIONAL_SHARE,
    hasBoldKeyTerms: hasBoldKeyTerms(sample),
    repeatedLabels: findRepeatedLabels(lines),
  };
}
