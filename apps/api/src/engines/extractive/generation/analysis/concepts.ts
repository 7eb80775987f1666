import { flatMapYielding, groupBy, rankBy } from '../../../collections';
import { getTermKey, getWordOverlap, mentionsTerm } from '../text/words';
import type { Definition, Evidence } from './definition';
import { countInformativeWords, isInformative, isOpinion } from './informativeness';
import type { Line } from './lines';
import {
  isBoldIntroduction,
  isProperName,
  isSalient,
  measureSalience,
  type Salience,
} from './salience';
import type { MaterialStyle } from './style';

const EVIDENCE_SCORES: Record<Evidence, number> = {
  explicit: 3,
  naming: 2,
  description: 2,
  subject: 0.8,
  mention: 0,
};
/** How many lines away a sentence may be and still complete a definition. */
const MAX_ELABORATION_DISTANCES: Record<Evidence, number> = {
  explicit: 12,
  naming: 12,
  description: 12,
  subject: 4,
  mention: 0,
};
const ADJUSTMENTS = {
  phrase: 1.3,
  boldIntroduction: 0.6,
  opinion: -1,
  circular: -1.5,
  speakerNote: -1.5,
};
const BOLD_IMPORTANCE = 1.5;
/** A term is defined where it is introduced, so its later candidates add nothing. */
const MAX_CANDIDATE_COUNT = 100;
/** A phrase with this many informative words needs no second sentence. */
const COMPLETE_WORD_COUNT = 10;
const MAX_ELABORATED_LENGTH = 380;
const MAX_ELABORATION_OVERLAP = 0.35;
/** A sentence is about a term that starts within this many characters. */
const MAX_SUBJECT_OFFSET = 20;

/** A key term with its best definition. */
export interface Concept extends Definition {
  isProperName: boolean;
  /** Decides which concepts a set of limited size keeps. */
  importance: number;
}

/** "Tea Act of 1773" and "Tea Act" are one concept. */
function getConceptKey({ term }: Definition): string {
  return getTermKey(term.replace(/(?<= \w+) of \d{4}$/, ''));
}

function scoreDefinition(definition: Definition): number {
  const { term, text, evidence, form, line } = definition;
  const completeness =
    evidence === 'explicit'
      ? 1
      : Math.min(countInformativeWords(definition) / COMPLETE_WORD_COUNT, 1);
  return (
    EVIDENCE_SCORES[evidence] +
    completeness +
    (form === 'phrase' ? ADJUSTMENTS.phrase : 0) +
    (isBoldIntroduction(definition) ? ADJUSTMENTS.boldIntroduction : 0) +
    (isOpinion(definition) ? ADJUSTMENTS.opinion : 0) +
    (form === 'phrase' && mentionsTerm(text, term) ? ADJUSTMENTS.circular : 0) +
    (line.isSpeakerNote ? ADJUSTMENTS.speakerNote : 0)
  );
}

function scoreImportance(
  { evidence }: Definition,
  { isBold, headings, mentionLines }: Salience,
): number {
  const emphasis = (isBold ? BOLD_IMPORTANCE : 0) + Math.min(headings.length, 1);
  return EVIDENCE_SCORES[evidence] + emphasis + Math.log10(1 + mentionLines.length);
}

function canElaborate(best: Definition, candidate: Definition): boolean {
  const { term, text, evidence, source, line } = candidate;
  const isOneSentence = text.length <= source.length && !line.row;
  return (
    source !== best.source &&
    isOneSentence &&
    Math.abs(line.index - best.line.index) <= MAX_ELABORATION_DISTANCES[evidence] &&
    (evidence !== 'mention' || text.indexOf(term) <= MAX_SUBJECT_OFFSET) &&
    getWordOverlap(text, best.text) <= MAX_ELABORATION_OVERLAP
  );
}

/** A short or indirect definition is completed by the best nearby sentence about its term. */
function findElaboration(best: Definition, candidates: Definition[]): string | undefined {
  if (best.form === 'phrase' && countInformativeWords(best) >= COMPLETE_WORD_COUNT)
    return undefined;
  const additions = candidates.filter((candidate) => canElaborate(best, candidate));
  const texts = [best.elaboration, ...rankBy(additions, scoreDefinition).map(({ text }) => text)];
  return texts.find((text) => text && best.text.length + text.length <= MAX_ELABORATED_LENGTH);
}

/** "(ER)" or "(singular: cilium)" */
function hasShortForm({ alias = '', source }: Definition): boolean {
  return /^\p{Lu}{2,}$/u.test(alias)
    ? source.includes(`(${alias})`)
    : alias !== '' && /\((?:singular|plural)/.test(source);
}

/** Returns one concept for each context in which the term is defined. Most terms have one. */
function selectBestDefinitions(
  candidates: Definition[],
  salience: Salience,
  style: MaterialStyle,
): Concept[] {
  const informative = candidates.filter(
    (candidate) => isInformative(candidate, style) && (salience.isBold || !isOpinion(candidate)),
  );
  const salient = informative.filter((candidate) => isSalient(candidate, salience, style));
  return [...groupBy(salient, ({ context }) => context).values()]
    .flatMap((group) => rankBy(group, scoreDefinition).slice(0, 1))
    .map((best) => ({
      ...best,
      alias: best.alias ?? candidates.find(hasShortForm)?.alias,
      elaboration: findElaboration(best, style.isSpoken ? salient : informative),
      isProperName: isProperName(best, salience),
      importance: scoreImportance(best, salience),
    }));
}

/** Keeps one card where a sentence gave two: for a term and its alias, or for two of its nouns. */
function removeRedundantConcepts(sentenceConcepts: Concept[]): Concept[] {
  const aliasKeys = sentenceConcepts.flatMap(({ term, alias }) =>
    alias && getTermKey(alias) !== getTermKey(term) ? getTermKey(alias) : [],
  );
  const concepts = sentenceConcepts.filter(({ term }) => !aliasKeys.includes(getTermKey(term)));
  return concepts.filter(
    ({ evidence, text, importance }) =>
      evidence !== 'subject' ||
      !concepts.some((other) => other.text === text && other.importance > importance),
  );
}

/** Keeps the best definition of each term that is worth a card. */
export async function selectConcepts(
  definitions: Definition[],
  lines: Line[],
  style: MaterialStyle,
): Promise<Concept[]> {
  const definitionsByKey = groupBy(definitions, getConceptKey);
  const getSalience = await measureSalience(lines, [...definitionsByKey.keys()]);
  const concepts = await flatMapYielding([...definitionsByKey], ([key, candidates]) =>
    selectBestDefinitions(candidates.slice(0, MAX_CANDIDATE_COUNT), getSalience(key), style),
  );
  return flatMapYielding(
    [...groupBy(concepts, ({ source }) => source).values()],
    removeRedundantConcepts,
  );
}
