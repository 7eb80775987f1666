import { useListTopicMasteryQuery } from '../mastery/mastery.endpoints';
import { isWeakTopic, type TopicMastery } from '../mastery/mastery.rules';
import type { PlanBlock } from './studyPlan.rules';

const MAX_TOPIC_COUNT = 3;

/** Returns a function that lists the weakest topics of an exam's block, and none for another block. */
export function useBlockTopics(): (block: PlanBlock) => TopicMastery[] {
  const { data: topics = [] } = useListTopicMasteryQuery();
  return ({ itemType, classId }) =>
    topics
      .filter((topic) => itemType === 'exam' && topic.classId === classId && isWeakTopic(topic))
      .sort((left, right) => left.mastery - right.mastery)
      .slice(0, MAX_TOPIC_COUNT);
}
