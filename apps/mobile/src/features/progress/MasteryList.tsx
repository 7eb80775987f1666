import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import type { ClassRecord } from '../../db/records';
import { groupBy } from '../../lib/collections';
import { useIsOnline } from '../../store/SessionContext';
import { SPACING } from '../../theme/tokens';
import { NoClassesState } from '../classes/NoClassesState';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { isWeakTopic, type TopicMastery } from '../mastery/mastery.rules';
import { TopicMasteryRow } from '../mastery/TopicMasteryRow';
import { selectDrillTopicIds } from '../studySets/studySets.rules';
import { useStudyTopics } from '../studySets/useStudyTopics';
import { ClassMasteryTabs } from './ClassMasteryTabs';

interface MasteryListProps {
  classRecords: ClassRecord[];
  topics: TopicMastery[];
  listHeader: ReactNode;
}

/** Each class's mastery, and the topics of the selected class. */
export function MasteryList({ classRecords, topics, listHeader }: MasteryListProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openTopics, startDrill } = useStudyTopics();
  const [selectedId, setSelectedId] = useState<string>();
  const topicsByClassId = groupBy(topics, (topic) => topic.classId);
  const listedClasses = [
    ...classRecords.filter(({ isActive }) => isActive),
    ...classRecords.filter(({ id, isActive }) => !isActive && topicsByClassId.has(id)),
  ];
  const selectedClass =
    listedClasses.find(({ id }) => id === selectedId) ??
    listedClasses.find(({ id, isActive }) => isActive && topicsByClassId.has(id)) ??
    listedClasses[0];
  if (!selectedClass) {
    return (
      <View style={[layout.fill, layout.screenPadding]}>
        <NoClassesState
          title={t('progress.noClasses.title')}
          message={t('progress.noClasses.message')}
        />
      </View>
    );
  }

  const { id: classId, name, isActive } = selectedClass;
  const classTopics = topicsByClassId.get(classId) ?? [];
  const canDrill = isActive && isOnline && classTopics.some(isWeakTopic);
  const drillAction = {
    label: t('progress.drill'),
    onPress: () => startDrill({ classId, topicIds: selectDrillTopicIds(classTopics) }),
  };
  const header = (
    <View style={styles.header}>
      {listHeader}
      <View>
        <SectionHeader title={t('progress.mastery')} action={canDrill ? drillAction : undefined} />
        <ClassMasteryTabs
          classRecords={listedClasses}
          topicsByClassId={topicsByClassId}
          selectedId={classId}
          onSelect={setSelectedId}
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
      rows={classTopics}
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
