import { useMemo } from 'react';
import { useClock } from '../../store/ClockContext';
import { isWeakTopic, type TopicMastery } from '../mastery/mastery.rules';
import { useListUpcomingReadinessQuery } from './readiness.endpoints';

/** Three exams for each of seven classes. */
const MAX_EXAM_COUNT = 21;

/** The weak topics within each upcoming exam's materials, lowest mastery first, by item id. */
export function useExamWeakTopics(): Map<string, TopicMastery[]> {
  const { data } = useListUpcomingReadinessQuery({
    now: useClock().now,
    examCount: MAX_EXAM_COUNT,
  });
  return useMemo(
    () => new Map(data?.map(({ exam, topics }) => [exam.id, topics.filter(isWeakTopic)])),
    [data],
  );
}
