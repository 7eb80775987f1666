import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import type { ClassRecord, Item } from '../../db/records';
import { ItemRow } from '../items/ItemRow';
import type { ItemPreview } from './home.endpoints';

interface DueSectionProps {
  title: string;
  preview: ItemPreview;
  /** The screen that lists all of the section's items. */
  listPath: string;
  classRecords: ClassRecord[];
  onToggle: () => void;
}

/** Renders nothing without items. */
export const DueSection = memo(function DueSection({
  title,
  preview: { items, totalCount },
  listPath,
  classRecords,
  onToggle,
}: DueSectionProps): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  const label =
    totalCount > items.length ? t('home.seeAllCount', { totalCount }) : t('home.seeAll');

  function renderItem(item: Item): ReactNode {
    const classRecord = classRecords.find(({ id }) => id === item.classId);
    return (
      classRecord && (
        <ItemRow key={item.id} item={item} classRecord={classRecord} onToggle={onToggle} />
      )
    );
  }

  return (
    <View>
      <SectionHeader title={title} action={{ label, onPress: () => router.navigate(listPath) }} />
      <ListGroup>{items.map(renderItem)}</ListGroup>
    </View>
  );
});
