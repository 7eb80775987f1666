import { flatMapYielding, groupBy } from '../../../collections';
import { countWords, getStems, getTermKey, getWordOverlap, mentionsTerm } from '../text/words';
import { isAdjective } from './context';
import { isWeakEvidence, type Definition } from './definition';
import { findElaboration } from './elaborations';
import { isInformative, isOpinion } from './informativeness';
import { definesKeyTerm } from './keyTerms';
import type { Line } from './lines';
import { rankDefinitions, scoreImportance } from './ranking';
import { isProperName, measureSalience, type Salience } from './salience';
import type { MaterialStyle } from './style';

/** Bounds the work on a term that a whole book repeats. */
const MAX_CANDIDATE_COUNT = 100;
const MIN_DUPLICATE_OVERLAP = 0.4;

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

/** "(ER)" or "(singular: cilium)" */
function hasShortForm({ alias = '', source }: Definition): boolean {
  return /^\p{Lu}{2,}$/u.test(alias)
    ? source.includes(`(${alias})`)
    : alias !== '' && /\((?:singular|plural)/.test(source);
}

/** Returns one concept, or for an adjective one for each context in which it is defined. */
function selectBestDefinitions(
  candidates: Definition[],
  salience: Salience,
  style: MaterialStyle,
): Concept[] {
  const informative = candidates.filter(
    (candidate) => isInformative(candidate, style) && (salience.isBold || !isOpinion(candidate)),
  );
  const salient = informative.filter((candidate) =>
    definesKeyTerm({ ...candidate, salience, style }),
  );
  const getSense = ({ term, context }: Definition): string | undefined =>
    context && isAdjective(term) ? context : undefined;
  return [...groupBy(salient, getSense).values()]
    .flatMap((group) => rankDefinitions(group).slice(0, 1))
    .map((best) => ({
      ...best,
      alias: best.alias ?? candidates.find(hasShortForm)?.alias,
      elaboration: findElaboration(best, style.isSpoken ? salient : informative, style.isSpoken),
      isProperName: isProperName(best, salience),
      importance: scoreImportance(best, salience),
    }));
}

function listAliasKeys({ term, alias }: Concept): string[] {
  return alias && getTermKey(alias) !== getTermKey(term) ? [getTermKey(alias)] : [];
}

function isCoveredBy({ term, evidence, text, importance, line }: Concept, other: Concept): boolean {
  // A sentence that defines a term of its own does not also define the heading above it.
  if (evidence === 'topic' && !isWeakEvidence(other.evidence)) return true;
  if (evidence === 'mention' && other.evidence === 'explicit')
    return mentionsTerm(`${other.term} ${other.text}`, term);
  const isBoldSubject = evidence === 'subject' && line.boldTerms.includes(term);
  return (
    isWeakEvidence(evidence) &&
    !isBoldSubject &&
    other.text === text &&
    other.importance > importance
  );
}

/** Keeps one card where a sentence gave two: for a term and its alias, or for two of its nouns. */
function removeRedundantConcepts(sentenceConcepts: Concept[]): Concept[] {
  const aliasKeys = sentenceConcepts.flatMap(listAliasKeys);
  const concepts = sentenceConcepts.filter(({ term }) => !aliasKeys.includes(getTermKey(term)));
  return concepts.filter((concept) => !concepts.some((other) => isCoveredBy(concept, other)));
}

/** Drops "Shield" if "Shield volcano" has nearly the same definition. */
function removeShortenedTerms(concepts: Concept[]): Promise<Concept[]> {
  const compoundsByStem = groupBy(
    concepts
      .filter(({ term }) => countWords(term) === 2)
      .flatMap(({ term, text }) => getStems(term).map((stem) => ({ stem, text }))),
    ({ stem }) => stem,
  );
  return flatMapYielding(concepts, (concept) => {
    const compounds = compoundsByStem.get(getTermKey(concept.term)) ?? [];
    const isShortened = compounds
      .slice(0, MAX_CANDIDATE_COUNT)
      .some(({ text }) => getWordOverlap(text, concept.text) >= MIN_DUPLICATE_OVERLAP);
    return isShortened ? [] : [concept];
  });
}

/** Keeps the best definition of each term that is worth a card. */
export async function selectConcepts(
  definitions: Definition[],
  lines: Line[],
  style: MaterialStyle,
): Promise<Concept[]> {
  const definitionsByKey = groupBy(definitions, getConceptKey);
  const getSalience = await measureSalience(lines, definitionsByKey);
  const concepts = await flatMapYielding([...definitionsByKey], ([key, candidates]) =>
    selectBestDefinitions(candidates.slice(0, MAX_CANDIDATE_COUNT), getSalience(key), style),
  );
  // A term that another card gives as a synonym needs a real definition to get a card of its own.
  const aliasKeys = new Set(concepts.flatMap(listAliasKeys));
  const distinctConcepts = (
    style.isGlossary ? concepts : await removeShortenedTerms(concepts)
  ).filter(({ term, evidence }) => !isWeakEvidence(evidence) || !aliasKeys.has(getTermKey(term)));
  return flatMapYielding(
    [...groupBy(distinctConcepts, ({ source }) => source).values()],
    removeRedundantConcepts,
  );
}
