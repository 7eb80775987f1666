import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useTabQueryOptions } from '../../store/tabVisibility';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { getClassLabel } from '../classes/classes.rules';
import { useListWeakestTopicsQuery } from '../mastery/mastery.endpoints';
import { TopicMasteryRow } from '../mastery/TopicMasteryRow';
import { useStudyTopics } from '../studySets/useStudyTopics';

/** Renders nothing while no topic is weak. */
export function WeakTopicsSection(): ReactNode {
  const { t } = useTranslation();
  const { data: topics = [] } = useListWeakestTopicsQuery(undefined, useTabQueryOptions());
  const { data: classRecords = [] } = useListClassesQuery();
  const { openTopics } = useStudyTopics();
  const [weakestTopic] = topics;
  if (!weakestTopic) return null;

  const labelsByClassId = new Map(
    classRecords.map((classRecord) => [classRecord.id, getClassLabel(classRecord)]),
  );
  return (
    <View>
      <SectionHeader
        title={t('progress.needsAttention')}
        action={{
          label: t('progress.practiceTopics'),
          onPress: () =>
            openTopics({ classId: weakestTopic.classId, topicIds: topics.map(({ id }) => id) }),
        }}
      />
      <ListGroup>
        {topics.map((topic) => (
          <TopicMasteryRow
            key={topic.id}
            topic={topic}
            detail={labelsByClassId.get(topic.classId)}
            onPress={() => openTopics({ classId: topic.classId, topicIds: [topic.id] })}
          />
        ))}
      </ListGroup>
    </View>
  );
}
