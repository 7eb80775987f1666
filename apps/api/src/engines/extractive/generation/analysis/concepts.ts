import { flatMapYielding, groupBy, rankBy } from '../../../collections';
import { getConceptFeatures } from '../scoring/cardFeatures';
import { predictCardQuality } from '../scoring/cardQuality';
import { countWords, getStems, getTermKey, getWordOverlap, mentionsTerm } from '../text/words';
import { findConceptCandidates, type ConceptCandidate } from './conceptCandidates';
import { isWeakEvidence, type Definition } from './definition';
import { definesKeyTerm } from './keyTerms';
import type { MaterialText } from './materialText';
import { isProperName, MAX_DEFINITION_COUNT } from './salience';

const MIN_DUPLICATE_OVERLAP = 0.4;

/** A key term with its best definition. */
export interface Concept extends Definition {
  isProperName: boolean;
  /** From 0 to 1, by the card model. */
  quality: number;
}

function selectBestCandidate(candidates: ConceptCandidate[], material: MaterialText): Concept[] {
  const concepts = candidates.map((candidate) => ({
    ...candidate,
    isProperName: isProperName(candidate, candidate.salience),
    quality: predictCardQuality(getConceptFeatures(candidate, material)),
  }));
  const [best] = rankBy(concepts, ({ quality }) => quality);
  return best && definesKeyTerm(best, best.quality) ? [best] : [];
}

function listAliasKeys({ term, alias }: Concept): string[] {
  return alias && getTermKey(alias) !== getTermKey(term) ? [getTermKey(alias)] : [];
}

function isCoveredBy({ term, evidence, text, quality, line }: Concept, other: Concept): boolean {
  // A sentence that defines a term of its own does not also define the heading above it.
  if (evidence === 'topic' && !isWeakEvidence(other.evidence)) return true;
  if (evidence === 'mention' && other.evidence === 'explicit')
    return mentionsTerm(`${other.term} ${other.text}`, term);
  const isBoldSubject = evidence === 'subject' && line.boldTerms.includes(term);
  return (
    isWeakEvidence(evidence) && !isBoldSubject && other.text === text && other.quality > quality
  );
}

/** A heading cites the whole line below it, but only its first sentence is on the card. */
function getDefiningSentence({ evidence, source, line }: Concept): string {
  return evidence === 'topic' ? (line.sentences[0]?.source ?? source) : source;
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
      .slice(0, MAX_DEFINITION_COUNT)
      .some(({ text }) => getWordOverlap(text, concept.text) >= MIN_DUPLICATE_OVERLAP);
    return isShortened ? [] : [concept];
  });
}

/** Keeps the best definition of each term that is worth a card. */
export async function findConcepts(material: MaterialText): Promise<Concept[]> {
  const concepts = await flatMapYielding(await findConceptCandidates(material), (candidates) =>
    selectBestCandidate(candidates, material),
  );
  // A term that another card gives as a synonym needs a real definition to get a card of its own.
  const aliasKeys = new Set(concepts.flatMap(listAliasKeys));
  const distinctConcepts = (
    material.style.isGlossary ? concepts : await removeShortenedTerms(concepts)
  ).filter(({ term, evidence }) => !isWeakEvidence(evidence) || !aliasKeys.has(getTermKey(term)));
  return flatMapYielding(
    [...groupBy(distinctConcepts, getDefiningSentence).values()],
    removeRedundantConcepts,
  );
}
