import type { ReactNode } from 'react';
import { describeMastery, isTopicStarted, type TopicMastery } from './mastery.rules';
import { ScoreRow } from './ScoreRow';

interface TopicMasteryRowProps {
  topic: TopicMastery;
  /** Follows the percentage. Defaults to "Needs attention" for a weak topic. */
  detail?: string;
  onPress?: () => void;
}

/** A row of a ListGroup. */
export function TopicMasteryRow({ topic, detail, onPress }: TopicMasteryRowProps): ReactNode {
  return (
    <ScoreRow
      title={topic.name}
      caption={describeMastery(topic, detail)}
      score={isTopicStarted(topic) ? topic.mastery : 0}
      onPress={onPress}
    />
  );
}
