import { maskTerm } from '../text/blanks';
import { isSelfContained } from '../text/filters';
import { ARTICLE, FINITE_VERB, TERM } from '../text/phrases';
import { compilePattern, findMatches, tagText } from '../text/tokenPattern';
import type { Fact } from './facts';
import { countInformativeWords } from './informativeness';
import { splitLabel } from './labels';
import type { Line } from './lines';
import { isGeneralReference, isPlausibleTerm, isVagueTerm } from './terms';

const MIN_CLUE_WORDS = 3;
const MAX_SENTENCE_LENGTH = 220;
const PERSONAL_PRONOUN = /\b(?:we|you|your|our|us)\b/i;
const SUBJECT_TERM = compilePattern(
  `^ (ADP ANY{1,4} COMMA)? (${ARTICLE}|NUM)? (?<term> ${TERM}) ADV? (${FINITE_VERB}|PAST)`,
);

function isPlainFact(text: string): boolean {
  return (
    text.length <= MAX_SENTENCE_LENGTH &&
    isSelfContained(text) &&
    !PERSONAL_PRONOUN.test(text) &&
    !splitLabel(text)
  );
}

function isWorthRecalling(term: string, text: string): boolean {
  return (
    isPlausibleTerm(term) &&
    !isVagueTerm(term) &&
    isGeneralReference(term, text) &&
    countInformativeWords({ term, text }) >= MIN_CLUE_WORDS
  );
}

/** Turns each plain statement of fact into a sentence whose subject is to be filled in. */
export function findClozes(line: Line): Fact[] {
  if (line.type === 'heading' || line.isSpeakerNote) return [];
  return line.sentences
    .filter(({ text }) => isPlainFact(text))
    .flatMap(({ text, source }): Fact[] => {
      const term = findMatches(tagText(text), SUBJECT_TERM)[0]?.term;
      if (!term || !isWorthRecalling(term, text)) return [];
      return [{ kind: 'cloze', prompt: maskTerm(text, term), answers: [term], source, line }];
    });
}
