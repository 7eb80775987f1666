import { getMatchStrength, getWeightedMean, sumBy } from '../../retrieval/matching';
import type { Keyword } from '../../studyEngine';
import { continuesPrevious, listContext, listShortOutline } from './context';
import type { RankedSentence } from './rankSentences';
import type { Sentence } from './sentences';

const MAX_PICK_COUNT = 5;
const MAX_PASSAGE_COUNT = 3;
const MIN_SUBJECT_SHARE = 0.2;
/** The characters that Markdown adds to a sentence, on average. */
const FORMATTING_LENGTH = 12;

/** These are shares of the best sentence's score. */
const MIN_PRIORITY = 0.85;
const MIN_FACT_PRIORITY = 0.9;
const SAME_PASSAGE_BONUS = 0.1;
const NEXT_SENTENCE_BONUS = 0.15;
const PREVIOUS_SENTENCE_BONUS = 0.08;

/** Appends those of `sentences` that are new and fit. The first sentence of a selection always fits. */
function extendSelection(selection: Sentence[], sentences: Sentence[], maxLength: number): void {
  for (const sentence of sentences) {
    const extended = [...selection, sentence];
    const fits =
      sumBy(extended, ({ text }) => text.length + FORMATTING_LENGTH) <= maxLength &&
      new Set(extended.map(({ passage }) => passage)).size <= MAX_PASSAGE_COUNT;
    const isNew = selection.every(({ text }) => text !== sentence.text);
    if (selection.length === 0 || (fits && isNew)) selection.push(sentence);
  }
}

/** Returns the weighted share of `keywords` that the sentence has and the selection lacks. */
function getNewKeywordShare(
  sentence: Sentence,
  selection: Sentence[],
  keywords: Keyword[],
): number {
  const selectedTerms = selection.flatMap(({ terms }) => terms);
  return getWeightedMean(keywords, (keyword) =>
    Math.max(
      0,
      getMatchStrength(keyword, sentence.terms) - getMatchStrength(keyword, selectedTerms),
    ),
  );
}

function getCohesionBonus(sentence: Sentence, selection: Sentence[]): number {
  const selectedSiblings = selection.filter(({ passage }) => passage === sentence.passage);
  const isNext =
    continuesPrevious(sentence) &&
    selectedSiblings.some(({ index }) => index === sentence.index - 1);
  const isPrevious = selectedSiblings.some(
    (other) => other.index === sentence.index + 1 && continuesPrevious(other),
  );
  return (
    SAME_PASSAGE_BONUS * Number(selectedSiblings.length > 0) +
    NEXT_SENTENCE_BONUS * Number(isNext) +
    PREVIOUS_SENTENCE_BONUS * Number(isPrevious)
  );
}

/** Picks the best sentence, then those that add most to it, each with the context that it needs. */
export function selectExplanation(
  ranking: RankedSentence[],
  keywords: Keyword[],
  maxLength: number,
): Sentence[] {
  const [best] = ranking;
  if (!best) return [];
  const selection: Sentence[] = [];
  extendSelection(
    selection,
    [best.sentence, ...listContext(best.sentence), ...listShortOutline(best.sentence)],
    maxLength,
  );

  const picks = [best.sentence];
  while (picks.length < MAX_PICK_COUNT) {
    const [pick] = ranking
      .filter(({ sentence }) => !picks.includes(sentence) && !selection.includes(sentence))
      .map(({ sentence, score }) => ({
        sentence,
        priority:
          score / best.score +
          getNewKeywordShare(sentence, selection, keywords) +
          getCohesionBonus(sentence, selection),
      }))
      .sort((left, right) => right.priority - left.priority);
    if (!pick || pick.priority < MIN_PRIORITY) break;

    picks.push(pick.sentence);
    extendSelection(selection, [pick.sentence], maxLength);
    if (selection.includes(pick.sentence))
      extendSelection(selection, listContext(pick.sentence), maxLength);
  }
  return selection;
}

/** For a date, a share or an address: the best sentences, each with a neighbour that names its subject. */
export function selectFacts(
  ranking: RankedSentence[],
  keywords: Keyword[],
  maxLength: number,
): Sentence[] {
  const minScore = MIN_FACT_PRIORITY * (ranking[0]?.score ?? 0);
  const selection: Sentence[] = [];
  for (const { sentence } of ranking.filter(({ score }) => score >= minScore)) {
    const { siblings, index, text, cells } = sentence;
    const neighbors = siblings
      .slice(Math.max(0, index - 1), index + 2)
      .filter(
        (other) => !cells && getNewKeywordShare(other, [sentence], keywords) >= MIN_SUBJECT_SHARE,
      );
    const continuation = text.endsWith(':') ? listContext(sentence) : [];
    extendSelection(selection, [sentence, ...neighbors, ...continuation], maxLength);
  }
  return selection;
}
