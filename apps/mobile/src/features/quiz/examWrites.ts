import { eq } from 'drizzle-orm';
import { replaceRows } from '../../db/bulk';
import type { QueryExecutor } from '../../db/database';
import { examRuns, type ExamRun } from '../../db/schema/examRuns';
import { addMinutes } from '../../lib/time';
import type { Services } from '../../services/services';
import type { RecordWriter } from '../../sync/recordWriter';
import { findExamRun, type Exam } from './quiz.endpoints';
import {
  calculateExamMinutes,
  getExamResponse,
  isResponseCorrect,
  pairAnswers,
  replaceAnswer,
  type AnsweredQuestion,
} from './quiz.rules';
import { overrideAttempt, saveAttempts, saveScore } from './quizWrites';

export type ExamProgress = Pick<ExamRun, 'questionIndex' | 'responses'>;
type ExamResult = NonNullable<ExamRun['result']>;

/** Replaces the study set's previous run. */
export function startExam(
  executor: QueryExecutor,
  run: Pick<ExamRun, 'id' | 'studySetId' | 'startedAt'>,
  questionCount: number,
): Promise<void> {
  const endsAt = addMinutes(run.startedAt, calculateExamMinutes(questionCount));
  return replaceRows(executor, examRuns, [
    { ...run, endsAt, questionIndex: 0, responses: {}, result: null },
  ]);
}

export async function saveExamProgress(
  executor: QueryExecutor,
  { id, questionIndex, responses }: ExamRun,
): Promise<void> {
  await executor.update(examRuns).set({ questionIndex, responses }).where(eq(examRuns.id, id));
}

async function saveResult(
  writer: RecordWriter,
  exam: Exam,
  result: ExamResult,
): Promise<ExamResult> {
  await saveScore(writer, exam, exam.run, result.answers);
  await writer.executor.update(examRuns).set({ result }).where(eq(examRuns.id, exam.run.id));
  return result;
}

/** Grades the exam once. A later call, such as the timer's after a tap on Submit, returns the stored result. */
export async function submitExam(
  writer: RecordWriter,
  services: Services,
  exam: Exam,
): Promise<ExamResult> {
  const { run, questions } = exam;
  const storedResult = (await findExamRun(writer.executor, run.id))?.result;
  if (storedResult) return storedResult;

  const submittedAtMs = Math.min(services.getCurrentTime().getTime(), Date.parse(run.endsAt));
  const answers = questions.map((question, index) => {
    const response = getExamResponse(run, question.id);
    return {
      questionId: question.id,
      response,
      isCorrect: isResponseCorrect(question, response, questions),
      attemptId: services.createId(),
      // One millisecond apart, so that mastery follows the order of the questions.
      answeredAt: new Date(submittedAtMs + index).toISOString(),
    };
  });
  // An unanswered question lowers the score, but says nothing about its topic's mastery.
  await saveAttempts(
    writer,
    pairAnswers(
      questions,
      answers.filter(({ response }) => response !== ''),
    ),
  );
  return saveResult(writer, exam, { submittedAt: new Date(submittedAtMs).toISOString(), answers });
}

export async function overrideExamAnswer(
  writer: RecordWriter,
  services: Services,
  exam: Exam,
  entry: AnsweredQuestion,
): Promise<ExamResult> {
  const result = (await findExamRun(writer.executor, exam.run.id))?.result;
  if (!result) throw new Error(`Exam run ${exam.run.id} has no result`);
  const correctAnswer = await overrideAttempt(writer, entry, services.createId());
  return saveResult(writer, exam, {
    ...result,
    answers: replaceAnswer(result.answers, correctAnswer),
  });
}
