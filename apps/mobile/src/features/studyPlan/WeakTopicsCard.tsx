import Layers from 'lucide-react-native/icons/layers';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { useIsOnline } from '../../store/SessionContext';
import { SPACING } from '../../theme/tokens';
import type { TopicMastery } from '../mastery/mastery.rules';
import { TopicMasteryRow } from '../mastery/TopicMasteryRow';
import { useStudyTopics } from '../studySets/useStudyTopics';

interface WeakTopicsCardProps {
  classId: string;
  topics: TopicMastery[];
  /** Called once the cards or the drill have opened. */
  onOpened?: () => void;
}

/** Renders nothing without `topics`. */
export function WeakTopicsCard({ classId, topics, onOpened }: WeakTopicsCardProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openTopics, startDrill, isPending } = useStudyTopics();
  if (topics.length === 0) return null;
  const selection = { classId, topicIds: topics.map(({ id }) => id) };
  return (
    <Card style={styles.card}>
      <Typography variant="caption" color="textSecondary">
        {t('studyPlan.block.weakTopics')}
      </Typography>
      {topics.map((topic) => (
        <TopicMasteryRow key={topic.id} topic={topic} detail="" />
      ))}
      <View style={layout.wrap}>
        <Chip
          tone="primary"
          icon={Layers}
          label={t('studyPlan.block.reviewCards')}
          onPress={() => openTopics(selection).then(onOpened)}
        />
        <Chip
          tone={isOnline ? 'primary' : 'neutral'}
          icon={Target}
          label={t('studyPlan.block.drill')}
          isDisabled={!isOnline || isPending}
          onPress={() => startDrill(selection).then(onOpened)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
