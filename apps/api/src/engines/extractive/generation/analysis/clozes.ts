import { flatMapYielding, removeDuplicates } from '../../../collections';
import { maskTerm } from '../text/blanks';
import { isSelfContained } from '../text/filters';
import { ARTICLE, FINITE_VERB, TERM } from '../text/phrases';
import { compilePattern, findMatches, tagText } from '../text/tokenPattern';
import { isTechnicalTerm } from '../text/wordFrequency';
import { getHeadStem, getTermKey } from '../text/words';
import type { Fact } from './facts';
import { countInformativeWords } from './informativeness';
import { splitLabel } from './labels';
import { isInExample, type Finding, type Line } from './lines';
import { isPlausibleTerm, isVagueTerm, namesEventOrTheory } from './terms';

const MIN_CLUE_WORDS = 3;
const MAX_SENTENCE_LENGTH = 140;
/** Marks of a sentence that belongs to a story, an argument or an exercise. */
const NARRATION =
  /\b(?:we|you|your|our|us|he|she|they|him|his|her|also|had|may|might|must|could|would|said)\b|["“$;]|\d:\d/i;
/** In the past tense, the subject is only an actor in a story. */
const SUBJECT_TERM = compilePattern(
  `^ (?! the (ADJ|GERUND)) ${ARTICLE}? (?! GERUND) (?<term> ${TERM}) ADV? (?! was|were|did) ${FINITE_VERB}`,
);
const YEAR = /(?<=\b[Ii]n )\d{4}(?=[ ,.]|$)/;

function isPlainFact(text: string): boolean {
  return (
    text.length <= MAX_SENTENCE_LENGTH &&
    isSelfContained(text) &&
    !NARRATION.test(text) &&
    !splitLabel(text)
  );
}

function isWorthRecalling(term: string, text: string): boolean {
  return (
    isPlausibleTerm(term) &&
    !isVagueTerm(term) &&
    (isTechnicalTerm(getHeadStem(term)) || namesEventOrTheory(term)) &&
    countInformativeWords({ term, text }) >= MIN_CLUE_WORDS
  );
}

function findAnswer(text: string): string | undefined {
  const term = findMatches(tagText(text), SUBJECT_TERM)[0]?.term;
  return term && isWorthRecalling(term, text) ? term : YEAR.exec(text)?.[0];
}

function findLineClozes(line: Line): Fact[] {
  if (line.type === 'heading' || line.isSpeakerNote || isInExample(line)) return [];
  return line.sentences
    .filter(({ text }) => isPlainFact(text))
    .flatMap(({ text, source }): Fact[] => {
      const term = findAnswer(text);
      if (!term) return [];
      return [{ kind: 'cloze', prompt: maskTerm(text, term), answers: [term], source, line }];
    });
}

/** Blanks the subject or the year of the plain statements that no finding covers, once for each answer. */
export async function findClozes(lines: Line[], findings: Finding[]): Promise<Fact[]> {
  const clozes = await flatMapYielding(lines, findLineClozes);
  const usedSources = new Set(findings.map((finding) => finding.source));
  return removeDuplicates(clozes, ({ answers }) => getTermKey(answers.join())).filter(
    ({ source, line }) => !usedSources.has(source) && !usedSources.has(line.source),
  );
}
