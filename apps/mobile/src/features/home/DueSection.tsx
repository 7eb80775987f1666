import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import type { ClassRecord, Item } from '../../db/records';
import { ItemRow } from '../items/ItemRow';
import type { ItemPreview } from './home.endpoints';
import { AGENDA_PATH, OVERDUE_PATH } from './homePaths';

const SECTIONS = {
  overdue: { titleKey: 'items.groups.overdue', actionKey: 'home.catchUp', listPath: OVERDUE_PATH },
  dueToday: { titleKey: 'home.dueToday', actionKey: 'home.seeAll', listPath: AGENDA_PATH },
  dueInSevenDays: {
    titleKey: 'home.nextSevenDays',
    actionKey: 'home.seeAll',
    listPath: AGENDA_PATH,
  },
} as const;

interface DueSectionProps {
  name: keyof typeof SECTIONS;
  preview: ItemPreview;
  classRecords: ClassRecord[];
  onToggle: () => void;
}

/** Renders nothing without items. */
export const DueSection = memo(function DueSection({
  name,
  preview: { items, totalCount },
  classRecords,
  onToggle,
}: DueSectionProps): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  const { titleKey, actionKey, listPath } = SECTIONS[name];
  const label = totalCount > items.length ? t(`${actionKey}Count`, { totalCount }) : t(actionKey);

  function renderItem(item: Item): ReactNode {
    const classRecord = classRecords.find(({ id }) => id === item.classId);
    return (
      classRecord && (
        <ItemRow
          key={item.id}
          item={item}
          classRecord={classRecord}
          omittedDetail={name === 'dueToday' ? 'date' : undefined}
          onToggle={onToggle}
        />
      )
    );
  }

  return (
    <View>
      <SectionHeader
        title={t(titleKey)}
        action={{ label, onPress: () => router.navigate(listPath) }}
      />
      <ListGroup>{items.map(renderItem)}</ListGroup>
    </View>
  );
});
