import type { CourseCase } from '../evaluation/dataset';
import type { KeyTermLabel } from '../evaluation/labels';
import { countCommonTokens, listTokens } from '../evaluation/textMatching';
import { groupBy, rankBy } from '../src/engines/collections';
import { readLines } from '../src/engines/extractive/generation/analysis/lines';
import {
  readSentences,
  type SentenceContext,
} from '../src/engines/extractive/generation/analysis/sentenceContext';
import {
  createCandidateReader,
  type TermCandidate,
} from '../src/engines/extractive/generation/analysis/termCandidates';
import { countWordUsage } from '../src/engines/extractive/generation/analysis/wordUsage';
import { getTermKey } from '../src/engines/extractive/generation/text/words';
import type { Example } from './fitModel';

const MIN_DEFINITION_SHARE = 0.3;
/** Nearly all spans are negative, so one in this many stands for the others. */
const NEGATIVE_STRIDE = 6;
const PRONOUN_OPENING = /^(?:It|They|This|These)\b/;

type Occurrence = TermCandidate & { sentence: SentenceContext };

function getDefinitionShare({ sentence }: Occurrence, { term, definition }: KeyTermLabel): number {
  const [nextText = ''] = sentence.laterTexts;
  const text = PRONOUN_OPENING.test(nextText) ? `${sentence.text} ${nextText}` : sentence.text;
  const termTokens = listTokens(term);
  const tokens = listTokens(definition).filter((token) => !termTokens.includes(token));
  return countCommonTokens(tokens, listTokens(text)) / (tokens.length || 1);
}

/** Returns, for each glossary entry, the occurrence of its term whose sentence is most like its definition. */
function findIntroductions(occurrences: Occurrence[], keyTerms: KeyTermLabel[]): Set<Occurrence> {
  const occurrencesByKey = groupBy(occurrences, ({ term }) => getTermKey(term));
  return new Set(
    keyTerms.flatMap((label) => {
      const matches = occurrencesByKey.get(getTermKey(label.term.replace(/\(.*\)/, ''))) ?? [];
      const [best] = rankBy(matches, (match) => getDefinitionShare(match, label));
      return best && getDefinitionShare(best, label) >= MIN_DEFINITION_SHARE ? best : [];
    }),
  );
}

/** A course is named "BOOK-NUMBER". */
export async function listTermExamples({
  name,
  materials,
  keyTerms,
}: CourseCase): Promise<Example[]> {
  const lines = await readLines(materials.flatMap(({ passages }) => passages));
  const readCandidates = createCandidateReader(await countWordUsage(lines));
  const occurrences = lines
    .flatMap(readSentences)
    .flatMap((sentence) =>
      readCandidates(sentence).map((candidate) => ({ ...candidate, sentence })),
    );
  const introductions = findIntroductions(occurrences, keyTerms);
  const sourceName = name.replace(/-\d+$/, '');
  return occurrences.flatMap((occurrence, index) => {
    const { features } = occurrence;
    if (introductions.has(occurrence)) return { features, sourceName, target: 1, sampleWeight: 1 };
    return index % NEGATIVE_STRIDE === 0
      ? { features, sourceName, target: 0, sampleWeight: NEGATIVE_STRIDE }
      : [];
  });
}
