import { useState } from 'react';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { GradedAnswer } from '../../db/schema/examRuns';
import { useServices } from '../../services/ServicesContext';
import type { RecordWriter } from '../../sync/recordWriter';
import type { Quiz } from './quiz.endpoints';
import {
  isResponseCorrect,
  pairAnswers,
  replaceAnswer,
  type AnsweredQuestion,
  type QuizQuestion,
} from './quiz.rules';
import { overrideAttempt, saveAttempts, saveScore } from './quizWrites';
import { defineSavedAnswers } from './savedAnswers';

export interface QuizController {
  /** In the order of the questions. */
  entries: AnsweredQuestion[];
  answerQuestion: (question: QuizQuestion, response: string) => void;
  overrideAnswer: (entry: AnsweredQuestion) => void;
}

export function useQuiz(quiz: Quiz): QuizController {
  const { createId, getCurrentTime, playHaptic } = useServices();
  const writeRecords = useWriteRecords();
  const [run] = useState(() => ({ id: createId(), startedAt: getCurrentTime().toISOString() }));
  const [answers, setAnswers] = useState(quiz.savedAnswers);

  /** The feedback shows at once. A failed write shows a toast. */
  function commitAnswers(
    nextAnswers: GradedAnswer[],
    writeAttempt: (writer: RecordWriter) => Promise<unknown>,
  ): void {
    setAnswers(nextAnswers);
    void writeRecords(async (writer) => {
      await writeAttempt(writer);
      if (!quiz.studySet) return;
      const isFinished = nextAnswers.length === quiz.questions.length;
      if (isFinished) await saveScore(writer, quiz, run, nextAnswers);
      await defineSavedAnswers(quiz.studySet.id).write(
        writer.executor,
        isFinished ? [] : nextAnswers,
      );
    });
  }

  function answerQuestion(question: QuizQuestion, response: string): void {
    const answer = {
      questionId: question.id,
      response,
      isCorrect: isResponseCorrect(question, response, quiz.questions),
      attemptId: createId(),
      answeredAt: getCurrentTime().toISOString(),
    };
    playHaptic(answer.isCorrect ? 'success' : 'error');
    commitAnswers([...answers, answer], (writer) => saveAttempts(writer, [{ question, answer }]));
  }

  function overrideAnswer(entry: AnsweredQuestion): void {
    const attemptId = createId();
    playHaptic('success');
    commitAnswers(
      replaceAnswer(answers, { ...entry.answer, attemptId, isCorrect: true }),
      (writer) => overrideAttempt(writer, entry, attemptId),
    );
  }

  return { entries: pairAnswers(quiz.questions, answers), answerQuestion, overrideAnswer };
}
