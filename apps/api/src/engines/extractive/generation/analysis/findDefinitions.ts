import { flatMapYielding, rankBy } from '../../../collections';
import { createPredictor } from '../scoring/linearModel';
import termModel from '../scoring/termModel.json';
import { getTermKey } from '../text/words';
import type { Definition } from './definition';
import { findLayoutDefinition } from './layoutDefinitions';
import { isProse, type Line } from './lines';
import type { MaterialText } from './materialText';
import { readSentences, type SentenceContext } from './sentenceContext';
import { findSentenceDefinitions, readDefinition } from './sentenceDefinitions';
import { createCandidateReader, type TermCandidate } from './termCandidates';

/** Low, because the card model judges each of these definitions again. */
const MIN_TERM_PROBABILITY = 0.03;

const predictIntroduction = createPredictor(termModel);

type ScoredCandidate = TermCandidate & { probability: number };

function hasOverlap(left: TermCandidate, right: TermCandidate): boolean {
  return left.startIndex < right.endIndex && right.startIndex < left.endIndex;
}

/** Of "flood basalt" and "basalt", only the likelier one is introduced. */
function selectIntroducedTerms(candidates: ScoredCandidate[]): string[] {
  const likely = rankBy(
    candidates.filter(({ probability }) => probability >= MIN_TERM_PROBABILITY),
    ({ probability }) => probability,
  );
  return likely
    .filter((candidate) => likely.find((other) => hasOverlap(candidate, other)) === candidate)
    .map(({ term }) => term);
}

/** Adds to the definitions that the rules find those of terms that only the term model notices. */
function findDefinitionsInSentence(
  sentence: SentenceContext,
  termCandidates: TermCandidate[],
): Definition[] {
  const candidates = termCandidates.map((candidate) => ({
    ...candidate,
    probability: predictIntroduction(candidate.features),
  }));
  const ruleDefinitions = findSentenceDefinitions(sentence);
  const definedKeys = new Set(ruleDefinitions.map(({ term }) => getTermKey(term)));
  const mentions = selectIntroducedTerms(candidates)
    .filter((term) => !definedKeys.has(getTermKey(term)))
    .flatMap((term) => readDefinition(sentence, { evidence: 'mention' }, { term }));
  return [...ruleDefinitions, ...mentions].map((definition) => ({
    ...definition,
    termProbability: candidates.find(({ term }) => term === definition.term)?.probability,
  }));
}

/** Finds every text that may define a term, by its layout or its wording. */
export function findDefinitions({ lines, style, usage }: MaterialText): Promise<Definition[]> {
  const readCandidates = createCandidateReader(usage);
  const findInSentences = (line: Line): Definition[] =>
    readSentences(line).flatMap((sentence) =>
      findDefinitionsInSentence(sentence, readCandidates(sentence)),
    );
  return flatMapYielding(lines, (line) => {
    const layoutDefinition = findLayoutDefinition(line, style);
    if (!layoutDefinition) return findInSentences(line);
    const isWholeLine = layoutDefinition.evidence === 'explicit' && !isProse(line);
    return isWholeLine ? [layoutDefinition] : [layoutDefinition, ...findInSentences(line)];
  });
}
