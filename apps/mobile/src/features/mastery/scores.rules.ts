import { groupBy } from '../../lib/collections';

export interface Outcome {
  topicName: string | null;
  isCorrect: boolean;
}

interface Score {
  correctCount: number;
  totalCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export function calculateScore(outcomes: Pick<Outcome, 'isCorrect'>[]): Score {
  const correctCount = outcomes.filter(({ isCorrect }) => isCorrect).length;
  return {
    correctCount,
    totalCount: outcomes.length,
    fraction: correctCount / Math.max(1, outcomes.length),
  };
}

/** The lowest score comes first. Outcomes without a topic are omitted. */
export function calculateTopicScores(outcomes: Outcome[]): (Score & { topicName: string })[] {
  return [...groupBy(outcomes, ({ topicName }) => topicName)]
    .flatMap(([topicName, group]) => (topicName ? [{ topicName, ...calculateScore(group) }] : []))
    .sort((first, second) => first.fraction - second.fraction);
}
