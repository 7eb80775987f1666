import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Typography } from '../../components/Typography';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { formatWeekday } from '../../i18n/dateFormat';
import { getWeekday } from '../../lib/time';
import { SPACING } from '../../theme/tokens';
import { useGetPreferencesQuery } from '../settings/preferences';
import { BlockSheet } from './BlockSheet';
import { useStudyPlan } from './StudyPlanProvider';
import { DayTimeline } from './timeline/DayTimeline';
import { useBlockTopics } from './useBlockTopics';

function EmptyDay({ weekday }: { weekday: number }): ReactNode {
  const { t } = useTranslation();
  const { data: preferences } = useGetPreferencesQuery();
  const kind = preferences?.availableMinutes[weekday] === 0 ? 'off' : 'free';
  return (
    <ScrollView contentContainerStyle={styles.emptyDay}>
      <EmptyState
        isInline
        title={t(`studyPlan.emptyDay.${kind}Title`)}
        message={t(`studyPlan.emptyDay.${kind}Message`, {
          weekday: formatWeekday(weekday, 'EEEE'),
        })}
      />
    </ScrollView>
  );
}

interface PlanDayProps {
  date: string;
  /** The block whose menu is open at first. */
  initialBlockId: string | undefined;
}

export function PlanDay({ date, initialBlockId }: PlanDayProps): ReactNode {
  const { t } = useTranslation();
  const { blocksByDate } = useStudyPlan();
  const listTopics = useBlockTopics();
  const [selectedBlockId, setSelectedBlockId] = useState(initialBlockId);
  const blocks = (blocksByDate.get(date) ?? []).map((block) => ({
    ...block,
    topicIds: listTopics(block).map(({ id }) => id),
  }));
  const isHintVisible = !useIsCompactScreen() && blocks.some(({ status }) => status === 'planned');
  return (
    <>
      {blocks.length === 0 ? (
        <EmptyDay weekday={getWeekday(date)} />
      ) : (
        <DayTimeline
          key={date}
          date={date}
          blocks={blocks}
          onPressBlock={({ id }) => setSelectedBlockId(id)}
        />
      )}
      {isHintVisible && (
        <Typography variant="caption" color="textSecondary" isCentered style={styles.hint}>
          {t('studyPlan.hint')}
        </Typography>
      )}
      <BlockSheet
        block={blocks.find(({ id }) => id === selectedBlockId)}
        onClose={() => setSelectedBlockId(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emptyDay: { flexGrow: 1, paddingHorizontal: SPACING.screen },
  hint: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.screen },
});
