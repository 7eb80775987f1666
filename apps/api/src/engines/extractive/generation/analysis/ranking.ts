import { rankBy } from '../../../collections';
import { getWordOverlap, mentionsTerm } from '../text/words';
import type { Definition, Evidence } from './definition';
import {
  countInformativeWords,
  isBareNaming,
  isNounPhrase,
  isOpinion,
  isSideRemark,
} from './informativeness';
import { isBoldIntroduction, type Salience } from './salience';

const EVIDENCE_SCORES: Record<Evidence, number> = {
  explicit: 3,
  naming: 2,
  description: 2,
  subject: 0.8,
  mention: 0,
};

const SCORE_ADJUSTMENTS: { score: number; applies: (definition: Definition) => boolean }[] = [
  { score: 1.3, applies: ({ form }) => form === 'phrase' },
  { score: 0.3, applies: isNounPhrase },
  { score: 0.6, applies: isBoldIntroduction },
  { score: -1, applies: isOpinion },
  { score: -0.5, applies: isSideRemark },
  { score: -2, applies: ({ text, elaboration }) => isBareNaming(text) && !elaboration },
  { score: -1.5, applies: ({ form, text, term }) => form === 'phrase' && mentionsTerm(text, term) },
  { score: -1.5, applies: ({ line }) => line.isSpeakerNote === true },
];

/** A term is usually defined where it is introduced, so each later candidate scores this much less. */
const ORDER_PENALTY = 0.05;
const BOLD_IMPORTANCE = 1.5;
/** A phrase with this many informative words needs no second sentence. */
const COMPLETE_WORD_COUNT = 10;

/** How many lines away a sentence may be and still complete a definition. */
const MAX_ELABORATION_DISTANCES: Record<Evidence, number> = {
  explicit: 12,
  naming: 12,
  description: 12,
  subject: 4,
  mention: 0,
};
const MAX_ELABORATED_LENGTH = 380;
const MAX_ELABORATION_OVERLAP = 0.35;
/** A sentence is about a term that starts within this many characters. */
const MAX_SUBJECT_OFFSET = 20;

function getCompleteness(definition: Definition): number {
  return Math.min(countInformativeWords(definition) / COMPLETE_WORD_COUNT, 1);
}

function scoreDefinition(definition: Definition): number {
  const { evidence } = definition;
  const baseScore =
    EVIDENCE_SCORES[evidence] + (evidence === 'explicit' ? 1 : getCompleteness(definition));
  return SCORE_ADJUSTMENTS.reduce(
    (total, { score, applies }) => total + (applies(definition) ? score : 0),
    baseScore,
  );
}

/** Sorts the definitions of one term, given in reading order, from best to worst. */
export function rankDefinitions(definitions: Definition[]): Definition[] {
  return rankBy(
    definitions,
    (definition) => scoreDefinition(definition) - ORDER_PENALTY * definitions.indexOf(definition),
  );
}

export function scoreImportance(
  definition: Definition,
  { isBold, headings, mentionLines }: Salience,
): number {
  const emphasis = (isBold ? BOLD_IMPORTANCE : 0) + Math.min(headings.length, 1);
  const frequency = Math.log10(1 + mentionLines.length);
  return EVIDENCE_SCORES[definition.evidence] + getCompleteness(definition) + emphasis + frequency;
}

function canElaborate(best: Definition, candidate: Definition): boolean {
  const { term, text, form, evidence, source, line } = candidate;
  const isOneSentence = text.length <= source.length && !line.row;
  const isAboutTerm =
    form === 'phrase'
      ? evidence === 'explicit' || isNounPhrase(candidate)
      : evidence !== 'mention' || text.indexOf(term) <= MAX_SUBJECT_OFFSET;
  return (
    source !== best.source &&
    isOneSentence &&
    isAboutTerm &&
    !isSideRemark(candidate) &&
    !isBareNaming(text) &&
    Math.abs(line.index - best.line.index) <= MAX_ELABORATION_DISTANCES[evidence] &&
    getWordOverlap(text, best.text) <= MAX_ELABORATION_OVERLAP
  );
}

/** A short or indirect definition is completed by the best nearby sentence about its term. */
export function findElaboration(best: Definition, candidates: Definition[]): string | undefined {
  if (best.form === 'phrase' && getCompleteness(best) === 1) return undefined;
  const additions = rankDefinitions(
    candidates.filter((candidate) => canElaborate(best, candidate)),
  );
  const texts = [best.elaboration, ...additions.map(({ text }) => text)];
  return texts.find((text) => text && best.text.length + text.length <= MAX_ELABORATED_LENGTH);
}
