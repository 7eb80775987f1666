import {
  getMatchStrength,
  getWeightedMean,
  listRequiredKeywords,
  sumBy,
} from '../../retrieval/matching';
import type { Keyword } from '../../studyEngine';
import { continuesPrevious, listContext, listShortOutline } from './context';
import { definesOtherTerm, definesSubject, isHeadingTopic } from './definitions';
import type { QuestionType } from './questionTypes';
import { hasAnswerType, type RankedSentence } from './rankSentences';
import type { Sentence } from './sentences';

const MAX_PICK_COUNT = 6;
const MAX_PASSAGE_COUNT = 3;
const MIN_REPEATED_TERM_COUNT = 5;
const MIN_SUBJECT_SHARE = 0.1;
/** The characters that Markdown adds to a sentence, on average. */
const FORMATTING_LENGTH = 12;

/** These are shares of the best sentence's score. */
const MIN_PRIORITY = 0.85;
const MIN_FACT_PRIORITY = 0.9;
const SAME_PASSAGE_BONUS = 0.1;
const NEXT_SENTENCE_BONUS = 0.15;
const PREVIOUS_SENTENCE_BONUS = 0.08;

/** A caption or a review slide often repeats a sentence almost word for word. */
function isRepetition({ terms, text }: Sentence, other: Sentence): boolean {
  const repeatedCount = terms.filter((term) => other.terms.includes(term)).length;
  return (
    text === other.text ||
    (repeatedCount >= MIN_REPEATED_TERM_COUNT && repeatedCount === terms.length)
  );
}

function estimateFormattedLength({ text, cells = [] }: Sentence): number {
  return text.length + FORMATTING_LENGTH + sumBy(cells, ({ header }) => header?.length ?? 0);
}

/** The first sentence of a selection always fits. */
function canAppend(selection: Sentence[], sentence: Sentence, maxLength: number): boolean {
  if (selection.length === 0) return true;
  const extended = [...selection, sentence];
  return (
    sumBy(extended, estimateFormattedLength) <= maxLength &&
    new Set(extended.map(({ passage }) => passage)).size <= MAX_PASSAGE_COUNT &&
    !selection.some((other) => isRepetition(sentence, other))
  );
}

export function extendSelection(
  selection: Sentence[],
  sentences: Sentence[],
  maxLength: number,
): void {
  for (const sentence of sentences)
    if (canAppend(selection, sentence, maxLength)) selection.push(sentence);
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

/** True if the sentence, or one that it depends on, would turn the answer to another term. */
function changesTopic(sentence: Sentence, best: Sentence, keywords: Keyword[]): boolean {
  const hasOtherTerm = [sentence, ...listContext(sentence)].some(
    (other) => other !== best && definesOtherTerm(other, keywords),
  );
  // The definitions in a section make up the answer to a question about its heading.
  return hasOtherTerm && (definesSubject(best, keywords) || !isHeadingTopic(sentence, keywords));
}

/** Returns the sentences that may join `best`. Nothing precedes a definition or a reason. */
function listCandidates(
  ranking: RankedSentence[],
  best: Sentence,
  keywords: Keyword[],
  type?: QuestionType,
): RankedSentence[] {
  const mustLead =
    definesSubject(best, keywords) ||
    (type?.name === 'reason' && hasAnswerType(best, keywords, type));
  return ranking.filter(({ sentence }) => {
    if (getNewKeywordShare(sentence, [best], listRequiredKeywords(keywords)) > 0) return true;
    const precedesBest = sentence.passage === best.passage && sentence.index < best.index;
    return !(mustLead && precedesBest) && !changesTopic(sentence, best, keywords);
  });
}

/** Picks the best sentence, then those that add most to it, each with the context that it needs. */
export function selectExplanation(
  ranking: RankedSentence[],
  keywords: Keyword[],
  maxLength: number,
  type?: QuestionType,
): Sentence[] {
  const [best] = ranking;
  if (!best) return [];
  const selection: Sentence[] = [];
  extendSelection(
    selection,
    [best.sentence, ...listContext(best.sentence), ...listShortOutline(best.sentence)],
    maxLength,
  );

  const candidates = listCandidates(ranking, best.sentence, keywords, type);
  for (let pickCount = 1; pickCount < MAX_PICK_COUNT; pickCount += 1) {
    const [pick] = candidates
      .filter(({ sentence }) => canAppend(selection, sentence, maxLength))
      .map(({ sentence, score }) => ({
        sentence,
        priority:
          score / best.score +
          getNewKeywordShare(sentence, selection, keywords) +
          getCohesionBonus(sentence, selection),
      }))
      .sort((left, right) => right.priority - left.priority);
    if (!pick || pick.priority < MIN_PRIORITY) break;
    extendSelection(selection, [pick.sentence, ...listContext(pick.sentence)], maxLength);
  }
  return selection;
}

/** For a date, a share or an address: the best sentences, each with a neighbour that names its subject. */
export function selectFacts(
  ranking: RankedSentence[],
  keywords: Keyword[],
  maxLength: number,
  type: QuestionType,
): Sentence[] {
  const topRanking = ranking.slice(0, type.maxFactCount);
  const facts = topRanking.filter(({ sentence }) => hasAnswerType(sentence, keywords, type));
  const candidates = facts.length > 0 ? facts : topRanking;
  const minScore = MIN_FACT_PRIORITY * (candidates[0]?.score ?? 0);
  const selection: Sentence[] = [];
  for (const { sentence } of candidates.filter(({ score }) => score >= minScore)) {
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
