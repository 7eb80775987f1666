import { tagText, type TaggedText } from '../text/tokenPattern';
import type { Finding, Line } from './lines';

const NEIGHBOR_COUNT = 2;
/** Ends a bullet that is complete without the bullets under it, unlike "... has three parts:". */
const COLON_BEFORE_DETAILS =
  /(?<!\b(?:are|is|be|by|for|from|in|of|on|to|with|when|through|includes?|(?:\d+|two|three|four|five|several) [\w -]+)):$/;

/** A cleaned and tagged sentence, with the text of its neighbors in the same line. */
export interface SentenceContext extends TaggedText, Finding {
  earlierTexts: string[];
  laterTexts: string[];
}

export function readSentences(line: Line): SentenceContext[] {
  // Title case misleads the tagger, so a heading counts only in the form "X is a ...".
  if (line.type === 'heading' && !/ (?:is|are) (?:an?|the) /.test(line.source)) return [];
  const texts = line.sentences.map(({ text }) =>
    line.type === 'listItem' ? text.replace(COLON_BEFORE_DETAILS, '') : text,
  );
  return line.sentences.map(({ source }, index) => ({
    ...tagText(texts[index] ?? '', line.boldTerms),
    earlierTexts: texts.slice(Math.max(0, index - NEIGHBOR_COUNT), index),
    laterTexts: texts.slice(index + 1, index + 1 + NEIGHBOR_COUNT),
    source,
    line,
  }));
}
