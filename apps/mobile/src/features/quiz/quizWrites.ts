import type { GradedAnswer } from '../../db/schema/examRuns';
import type { RecordWriter } from '../../sync/recordWriter';
import { calculateScore } from '../mastery/scores.rules';
import type { QuestionSelection } from './quiz.endpoints';
import type { AnsweredQuestion } from './quiz.rules';

export function saveAttempts(writer: RecordWriter, entries: AnsweredQuestion[]): Promise<void> {
  return writer.saveRecords(
    'attempts',
    entries.map(({ question, answer }) => ({
      id: answer.attemptId,
      classId: question.classId,
      topicId: question.topicId,
      questionId: question.id,
      cardId: null,
      correct: answer.isCorrect,
      grade: null,
      answeredAt: answer.answeredAt,
    })),
  );
}

/** An attempt is never edited, so a correct one with the id `attemptId` replaces it. */
export async function overrideAttempt(
  writer: RecordWriter,
  { question, answer }: AnsweredQuestion,
  attemptId: string,
): Promise<GradedAnswer> {
  const correctAnswer = { ...answer, attemptId, isCorrect: true };
  const deletedAttempts = await writer.deleteRecords('attempts', [answer.attemptId]);
  // A second tap finds the attempt already replaced.
  if (deletedAttempts.length > 0) await saveAttempts(writer, [{ question, answer: correctAnswer }]);
  return correctAnswer;
}

/** The record has no duration, because useStudyTimer logs the time. Saving the same run again replaces its score. */
export async function saveScore(
  writer: RecordWriter,
  { studySet }: QuestionSelection,
  { id, startedAt }: { id: string; startedAt: string },
  answers: GradedAnswer[],
): Promise<void> {
  if (!studySet) return;
  const scorePct = 100 * calculateScore(answers).fraction;
  await writer.saveRecords('studySessions', [
    { id, startedAt, scorePct, classId: studySet.classId, studySetId: studySet.id, durationSec: 0 },
  ]);
}
