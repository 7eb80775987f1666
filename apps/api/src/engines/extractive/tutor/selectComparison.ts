import { getMatchStrength } from '../../retrieval/matching';
import type { Keyword } from '../../studyEngine';
import { isProse } from './context';
import { emphasizeSubject, groupIntoExcerpts, type Excerpt } from './excerpts';
import type { QuestionType } from './questionTypes';
import { rankSentences, type RankedSentence } from './rankSentences';
import { selectExplanation } from './selectSentences';
import type { Sentence } from './sentences';

const MAX_SIDE_LENGTH = 390;
/** A share of the best sentence's score. */
const MIN_LEAD_SCORE = 0.7;
const CONTRAST = /\b(whereas|while|unlike|but|than|in contrast)\b/i;

/** True if the sentence has a keyword that belongs to `side` alone. */
function namesSide({ terms }: Sentence, side: Keyword[], otherSide: Keyword[]): boolean {
  return side
    .filter(({ word }) => !otherSide.some((other) => other.word === word))
    .some((keyword) => getMatchStrength(keyword, terms) === 1);
}

/** Skips a sentence that only lists both sides, such as "Rocks are intrusive or extrusive". */
function findLeadSentence(
  ranking: RankedSentence[],
  side: Keyword[],
  otherSide: Keyword[],
): RankedSentence | undefined {
  const [best] = ranking;
  const lead = ranking.find(
    ({ sentence, score }) =>
      score >= MIN_LEAD_SCORE * (best?.score ?? 0) &&
      namesSide(sentence, side, otherSide) &&
      (!namesSide(sentence, otherSide, side) || CONTRAST.test(sentence.text)),
  );
  return lead ?? best;
}

function selectSide(ranking: RankedSentence[], side: Keyword[], otherSide: Keyword[]): Sentence[] {
  const lead = findLeadSentence(ranking, side, otherSide);
  if (!lead) return [];
  const { siblings, index, block } = lead.sentence;
  // Slides spread an explanation over many lines. Prose continues in its next sentence.
  const canContinue = (sentence: Sentence): boolean =>
    isProse(lead.sentence)
      ? sentence === siblings[index + 1] && sentence.block === block
      : !isProse(sentence);
  const continuation = ranking.filter(({ sentence }) => canContinue(sentence));
  return selectExplanation([lead, ...continuation], side, MAX_SIDE_LENGTH);
}

/** Gives each compared subject a paragraph. Subjects that are items of one list stay in it. */
export function selectComparison(
  sentences: Sentence[],
  [left = [], right = []]: Keyword[][],
  type?: QuestionType,
): Excerpt[] {
  const leftSelection = selectSide(rankSentences(sentences, left, type), left, right);
  const rightSelection = selectSide(rankSentences(sentences, right, type), right, left);
  // The left side's continuation may be the sentence that explains the right side.
  const leftSentences = leftSelection.filter(
    (sentence, index) => index === 0 || sentence !== rightSelection[0],
  );
  const rightSentences = rightSelection.filter((sentence) => !leftSentences.includes(sentence));

  if (!rightSentences.some(isProse)) {
    const excerpts = groupIntoExcerpts([...leftSentences, ...rightSentences]);
    return emphasizeSubject(emphasizeSubject(excerpts, right), left);
  }
  return [
    ...emphasizeSubject(groupIntoExcerpts(leftSentences), left),
    ...emphasizeSubject(groupIntoExcerpts(rightSentences), right),
  ];
}
