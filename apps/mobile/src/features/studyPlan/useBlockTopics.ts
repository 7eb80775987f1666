import type { TopicMastery } from '../mastery/mastery.rules';
import { useExamWeakTopics } from '../readiness/useExamWeakTopics';
import type { PlanBlock } from './studyPlan.rules';

const MAX_TOPIC_COUNT = 3;

/** Returns a function that lists the weakest topics of an exam's block, and none for another block. */
export function useBlockTopics(): (block: PlanBlock) => TopicMastery[] {
  const topicsByExamId = useExamWeakTopics();
  return ({ itemId }) => topicsByExamId.get(itemId ?? '')?.slice(0, MAX_TOPIC_COUNT) ?? [];
}
