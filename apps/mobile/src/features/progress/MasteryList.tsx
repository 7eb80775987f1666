import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsOnline } from '../../store/SessionContext';
import { SPACING } from '../../theme/tokens';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { isWeakTopic } from '../mastery/mastery.rules';
import { TopicMasteryRow } from '../mastery/TopicMasteryRow';
import { selectDrillTopicIds } from '../studySets/studySets.rules';
import { useStudyTopics } from '../studySets/useStudyTopics';
import { ClassMasteryTabs } from './ClassMasteryTabs';
import type { MasteryOverview } from './progress.endpoints';

interface MasteryListProps {
  overview: MasteryOverview;
  onSelectClass: (classId: string) => void;
  listHeader: ReactNode;
}

/** Each class's mastery, and the topics of the selected class. */
export function MasteryList({ overview, onSelectClass, listHeader }: MasteryListProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openTopics, startDrill } = useStudyTopics();
  const { classRecords, selectedClass, selectedTopics } = overview;
  const { id: classId, name, isActive } = selectedClass;
  const canDrill = isActive && isOnline && selectedTopics.some(isWeakTopic);
  const drillAction = {
    label: t('progress.drill'),
    onPress: () => startDrill({ classId, topicIds: selectDrillTopicIds(selectedTopics) }),
  };
  const header = (
    <View style={styles.header}>
      {listHeader}
      <View>
        <SectionHeader title={t('progress.mastery')} action={canDrill ? drillAction : undefined} />
        <ClassMasteryTabs
          classRecords={classRecords}
          selectedId={classId}
          onSelect={onSelectClass}
        />
      </View>
      {!isActive && <ReadOnlyBanner />}
    </View>
  );
  const emptyState = (
    <EmptyState
      isInline
      title={t('progress.noTopics.title')}
      message={t('progress.noTopics.message', { name })}
      action={{
        label: t('progress.noTopics.action'),
        onPress: () => router.navigate(`/class/${classId}?tab=study`),
      }}
    />
  );
  return (
    <RowList
      rows={selectedTopics}
      renderRow={(topic) => (
        <TopicMasteryRow
          topic={topic}
          onPress={isActive ? () => openTopics({ classId, topicIds: [topic.id] }) : undefined}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingBottom: SPACING.md } });
