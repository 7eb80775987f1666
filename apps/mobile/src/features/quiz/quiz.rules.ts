import type { Question } from '../../db/records';
import type { ExamRun, GradedAnswer } from '../../db/schema/examRuns';
import { isShortAnswerCorrect } from './shortAnswer.rules';

const EXAM_MINUTES_PER_QUESTION = 1;
const EXAM_MINUTES_STEP = 5;

export interface QuizQuestion extends Question {
  topicName: string | null;
}

export interface AnsweredQuestion {
  question: QuizQuestion;
  answer: GradedAnswer;
}

/** A prompt with several lines starts with its instruction. */
export function splitPrompt(prompt: string): { instruction: string | null; clue: string } {
  const lineEnd = prompt.indexOf('\n');
  return {
    instruction: lineEnd === -1 ? null : prompt.slice(0, lineEnd),
    clue: prompt.slice(lineEnd + 1),
  };
}

/** A repeated question must not be answerable from the position of its correct choice. */
export function shuffleChoices(question: QuizQuestion): QuizQuestion {
  if (!question.choices) return question;
  const choices = question.choices
    .map((choice) => ({ choice, sortKey: Math.random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ choice }) => choice);
  return { ...question, choices };
}

/** The terms of the other `questions` in the quiz tell a wrong term from a typo. */
export function isResponseCorrect(
  question: Question,
  response: string,
  questions: Question[],
): boolean {
  if (question.kind === 'mcq') return response === question.answer;
  const otherTerms = questions.flatMap(({ choices, answer }) => choices ?? [answer]);
  return isShortAnswerCorrect(response, question.answer, otherTerms);
}

/** Only a typed response can have been graded too strictly. */
export function canOverride({ question, answer }: AnsweredQuestion): boolean {
  return question.kind === 'short' && !answer.isCorrect && answer.response !== '';
}

export function pairAnswers(
  questions: QuizQuestion[],
  answers: GradedAnswer[],
): AnsweredQuestion[] {
  const answersByQuestionId = new Map(answers.map((answer) => [answer.questionId, answer]));
  return questions.flatMap((question) => {
    const answer = answersByQuestionId.get(question.id);
    return answer ? [{ question, answer }] : [];
  });
}

export function replaceAnswer(answers: GradedAnswer[], replacement: GradedAnswer): GradedAnswer[] {
  return answers.map((answer) =>
    answer.questionId === replacement.questionId ? replacement : answer,
  );
}

export function calculateExamMinutes(questionCount: number): number {
  return (
    Math.ceil((questionCount * EXAM_MINUTES_PER_QUESTION) / EXAM_MINUTES_STEP) * EXAM_MINUTES_STEP
  );
}

export function getExamResponse(
  { responses }: Pick<ExamRun, 'responses'>,
  questionId: string,
): string {
  return responses[questionId]?.trim() ?? '';
}
