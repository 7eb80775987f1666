import { getPhraseShare } from '../../retrieval/matching';
import { scorePassage } from '../../retrieval/scorePassage';
import { convertToTerm } from '../../retrieval/terms';
import type { Keyword } from '../../studyEngine';
import { getCoverage } from './coverage';
import { getDefinitionStrength } from './definitions';
import type { QuestionType } from './questionTypes';
import type { Sentence } from './sentences';

/** A bonus is a share of the sentence's keyword coverage. */
const ANSWER_TYPE_BONUS = 0.25;
const FACT_BONUS = 1;
const DEFINITION_BONUS = 0.12;
const REQUESTED_DEFINITION_BONUS = 0.35;
const PHRASE_WEIGHT = 0.1;
const PASSAGE_WEIGHT = 0.6;
const NON_STATEMENT_FACTOR = 0.8;

/** A question, a caption or a link names a subject and says little about it. */
const NON_STATEMENT = /\?$|^(Figure|Fig\.|Table) \d|https?:/;
const NAME_OR_NUMBER = /\b[A-Z\d]\w*/g;

export interface RankedSentence {
  sentence: Sentence;
  score: number;
}

/** True if the sentence has what the question type asks for, such as a date or a reason. */
export function hasAnswerType(
  { text, boldTerms }: Sentence,
  keywords: Keyword[],
  type: QuestionType,
): boolean {
  if (boldTerms.length > 0 && type.acceptsBoldTerm) return true;

  // A name or number that the question already has is not its answer.
  const questionTerms = keywords.flatMap(({ terms }) => terms);
  const newText = text.replace(NAME_OR_NUMBER, (word) =>
    questionTerms.includes(convertToTerm(word.toLowerCase())) ? 'x' : word,
  );
  return type.answerPattern.test(newText);
}

function getBonus(sentence: Sentence, keywords: Keyword[], type?: QuestionType): number {
  const definitionBonus =
    getDefinitionStrength(sentence, keywords) *
    (type?.prefersDefinition ? REQUESTED_DEFINITION_BONUS : DEFINITION_BONUS);
  if (!type || !hasAnswerType(sentence, keywords, type)) return definitionBonus;
  return definitionBonus + (type.maxFactCount ? FACT_BONUS : ANSWER_TYPE_BONUS);
}

/** Orders sentences by how well they answer a question of `type` about `keywords`, best first. */
export function rankSentences(
  sentences: Sentence[],
  keywords: Keyword[],
  type?: QuestionType,
): RankedSentence[] {
  const passages = [...new Set(sentences.map(({ passage }) => passage))];
  const passageScores = new Map(
    passages.map((passage) => [passage, scorePassage(passage, keywords)]),
  );
  return sentences
    .map((sentence) => {
      const score =
        getCoverage(sentence, keywords) * (1 + getBonus(sentence, keywords, type)) +
        PHRASE_WEIGHT * getPhraseShare(keywords, sentence.terms) +
        PASSAGE_WEIGHT * (passageScores.get(sentence.passage) ?? 0);
      return {
        sentence,
        score: NON_STATEMENT.test(sentence.text) ? score * NON_STATEMENT_FACTOR : score,
      };
    })
    .sort((left, right) => right.score - left.score);
}
