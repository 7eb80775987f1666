import { splitLabel } from './labels';
import { getTextLength, isProse, type Line } from './lines';

const MIN_LABELLED_SHARE = 0.35;
const MIN_CONVERSATIONAL_SHARE = 0.2;
const MIN_BOLD_TERM_COUNT = 5;
const MAX_BRIEF_LENGTH = 8000;
/** The opening lines are enough to tell the style. */
const SAMPLE_LINE_COUNT = 1000;
const CONVERSATIONAL_SENTENCE =
  /^(?:so|and|now|well|ok(?:ay)?|all ?right)\b|\b(?:i['’]m|going to|gonna|um|uh|let['’]s)\b/i;

/** How a material is written, which decides how far each kind of evidence can be trusted. */
export interface MaterialStyle {
  /** Largely "term: definition" lines or two-column rows, as in a student's notes. */
  isGlossary: boolean;
  isSpoken: boolean;
  /** Too short for a key term to recur. */
  isBrief: boolean;
  /** True for a textbook whose author has marked the key terms. */
  hasBoldKeyTerms: boolean;
}

function getShare<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  return items.filter(isMatch).length / (items.length || 1);
}

function isLabelled(line: Line): boolean {
  return line.row ? line.row.cells.length === 2 : splitLabel(line.text) !== null;
}

export function detectStyle(lines: Line[]): MaterialStyle {
  const sample = lines
    .slice(0, SAMPLE_LINE_COUNT)
    .filter((line) => line.type !== 'heading' && !line.isSpeakerNote);
  const sentences = sample.flatMap((line) => line.sentences);
  return {
    isGlossary: getShare(sample, isLabelled) >= MIN_LABELLED_SHARE,
    isBrief: getTextLength(sample) <= MAX_BRIEF_LENGTH,
    isSpoken:
      getShare(sentences, ({ source }) => CONVERSATIONAL_SENTENCE.test(source)) >=
      MIN_CONVERSATIONAL_SHARE,
    hasBoldKeyTerms:
      sample.filter(isProse).flatMap((line) => line.boldTerms).length >= MIN_BOLD_TERM_COUNT,
  };
}
