import { useTranslation } from 'react-i18next';
import type { StudySetType } from '../../api/generatedApi';
import { IconTile } from '../../components/IconTile';
import { getLocalDate } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { describeMastery } from '../mastery/mastery.rules';
import { getMaterialIcon } from '../materials/materialIcons';
import type { MaterialEntry } from '../materials/materials.endpoints';
import { useListStudyTopicsQuery } from '../progress/progress.endpoints';
import type { SelectionOption } from './SelectionList';
import {
  MAX_SOURCE_COUNT,
  MAX_TOPIC_COUNT,
  selectDefaultSourceIds,
  selectDrillTopicIds,
} from './studySets.rules';

interface SourceOptions {
  title: string;
  /** Undefined while loading. */
  options: SelectionOption[] | undefined;
  defaultIds: string[];
  maxCount: number;
}

/** A drill is generated from topics, and every other type from materials. */
export function useSourceOptions(
  type: StudySetType,
  classId: string,
  readyMaterials: MaterialEntry[],
): SourceOptions {
  const { t } = useTranslation();
  const { timeZone, formatDay } = useClock();
  const { data: topics } = useListStudyTopicsQuery(classId, { skip: type !== 'drill' });

  if (type === 'drill') {
    return {
      title: t('studySets.form.topics'),
      options: topics?.map((topic) => ({
        id: topic.id,
        title: topic.name,
        subtitle: describeMastery(topic),
      })),
      defaultIds: selectDrillTopicIds(topics ?? []),
      maxCount: MAX_TOPIC_COUNT,
    };
  }
  return {
    title: t('studySets.form.materials'),
    options: readyMaterials.map((material) => ({
      id: material.id,
      title: material.fileName,
      subtitle: formatDay(getLocalDate(material.createdAt, timeZone)),
      leading: <IconTile {...getMaterialIcon(material)} />,
    })),
    defaultIds: selectDefaultSourceIds(type, readyMaterials),
    maxCount: MAX_SOURCE_COUNT,
  };
}
