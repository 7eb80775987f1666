import { rankBy } from '../../../collections';
import { findRequestedTopic, getMaxEntryCount, interleaveTopics } from '../../../selection';
import type { StudySetQuestion, StudySetRequest } from '../../../studyEngine';
import { citeFinding } from '../analysis/lines';
import { createPredictor } from '../scoring/linearModel';
import questionModel from '../scoring/questionModel.json';
import { mentionsTerm } from '../text/words';
import type { QuestionDraft } from './draft';

const MIN_QUALITY = 0.7;
/** The less sure a question is, the shorter a set must be for it to fill in. */
const FILLER_TIERS = [
  { minQuality: 0.55, setSize: 3 },
  { minQuality: 0.35, setSize: 2 },
];
/** Random variation of the order, so that a second quiz on the same material differs. */
const QUALITY_JITTER = 0.2;
/** Bounds the work on a long glossary whose terms allow no fair question. */
const MAX_DRAFTS_PER_QUESTION = 10;

/** From 0 to 1, on the scale of the card model. */
const predictQuestionQuality = createPredictor(questionModel);

interface RatedQuestion {
  question: StudySetQuestion;
  subjectKey: string;
  quality: number;
}

function selectDrafts(drafts: QuestionDraft[], request: StudySetRequest): QuestionDraft[] {
  return drafts.flatMap((draft) => {
    const topicName = findRequestedTopic(draft.topicName, draft.line.passage.id, request);
    return topicName ? { ...draft, topicName } : [];
  });
}

/** Returns the draft's variants in the order of preference. */
function rateVariants(draft: QuestionDraft, earlierQuestions: RatedQuestion[]): RatedQuestion[] {
  const cycleIndex =
    earlierQuestions.length -
    1 -
    earlierQuestions.findLastIndex(({ question }) => question.kind === 'short');
  return draft.listVariants(cycleIndex).map(({ content, features }) => ({
    question: { ...content, topicName: draft.topicName, citation: citeFinding(draft) },
    subjectKey: draft.subjectKey,
    quality: predictQuestionQuality(features),
  }));
}

/** True if `earlier` has the same subject, or shows the answer from the same sentence. */
function isRepeat({ question, subjectKey }: RatedQuestion, earlier: RatedQuestion): boolean {
  const { citation, prompt, answer } = earlier.question;
  return (
    earlier.subjectKey === subjectKey ||
    (citation.snippet === question.citation.snippet &&
      (mentionsTerm(prompt, question.answer) || answer === question.answer))
  );
}

export function buildQuestions(
  drafts: QuestionDraft[],
  request: StudySetRequest,
): StudySetQuestion[] {
  const maxCount = getMaxEntryCount(request);
  const rankedDrafts = interleaveTopics(
    rankBy(
      selectDrafts(drafts, request),
      ({ quality }) => quality + Math.random() * QUALITY_JITTER,
    ),
  );
  const questions: RatedQuestion[] = [];
  const appendQuestion = (question: RatedQuestion): void => {
    if (!questions.some((earlier) => isRepeat(question, earlier))) questions.push(question);
  };

  const fillers: RatedQuestion[] = [];
  for (const draft of rankedDrafts.slice(0, MAX_DRAFTS_PER_QUESTION * maxCount)) {
    if (questions.length >= maxCount) break;
    const variants = rateVariants(draft, questions);
    const sureVariant = variants.find(({ quality }) => draft.isSure ?? quality >= MIN_QUALITY);
    if (sureVariant) appendQuestion(sureVariant);
    else fillers.push(...rankBy(variants, ({ quality }) => quality).slice(0, 1));
  }
  for (const filler of rankBy(fillers, ({ quality }) => quality)) {
    const isNeeded = FILLER_TIERS.some(
      ({ minQuality, setSize }) =>
        filler.quality >= minQuality && questions.length < Math.min(setSize, maxCount),
    );
    if (isNeeded) appendQuestion(filler);
  }
  return questions.map(({ question }) => question);
}
