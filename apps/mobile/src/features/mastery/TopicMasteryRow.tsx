import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercentage } from '../../i18n/formatPercentage';
import { joinDetails } from '../../i18n/joinDetails';
import { isTopicStarted, isWeakTopic, type TopicMastery } from './mastery.rules';
import { ScoreRow } from './ScoreRow';

interface TopicMasteryRowProps {
  topic: TopicMastery;
  /** Follows the percentage. Defaults to "Needs attention" for a weak topic. */
  detail?: string;
  onPress?: () => void;
}

/** A row of a ListGroup. */
export function TopicMasteryRow({ topic, detail, onPress }: TopicMasteryRowProps): ReactNode {
  const { t } = useTranslation();
  const isStarted = isTopicStarted(topic);
  const caption = joinDetails(
    isStarted ? formatPercentage(topic.mastery) : t('progress.notStarted'),
    detail ?? (isWeakTopic(topic) && t('progress.needsAttention')),
  );
  return (
    <ScoreRow
      title={topic.name}
      caption={caption}
      score={isStarted ? topic.mastery : 0}
      onPress={onPress}
    />
  );
}
