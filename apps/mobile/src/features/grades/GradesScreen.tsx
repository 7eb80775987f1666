import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/RowList';
import { layout } from '../../components/layout';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen, ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import type { Item } from '../../db/records';
import { useGetClassQuery } from '../classes/classes.endpoints';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { GradeCard } from './GradeCard';
import { GradedItemRow } from './GradedItemRow';
import { useListGradableItemsQuery } from './grades.endpoints';
import { calculateCourseGrade } from './grades.rules';
import { ScoreSheet } from './ScoreSheet';
import { TargetGradeCard } from './TargetGradeCard';

export function GradesScreen(): ReactNode {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const classQuery = useGetClassQuery(classId);
  const itemsQuery = useListGradableItemsQuery(classId);
  const [editedItem, setEditedItem] = useState<Item | null>(null);
  const { data: classRecord } = classQuery;
  const { data: items } = itemsQuery;
  if (!classRecord) return <QueryFallbackScreen query={classQuery} />;
  if (!items) return <QueryFallbackScreen query={itemsQuery} />;

  const header = <ScreenHeader title={t('grades.title')} />;
  if (items.length === 0) {
    const action = {
      label: t('grades.empty.action'),
      icon: Plus,
      onPress: () => router.navigate(`/item/new?classId=${classId}`),
    };
    return (
      <ScrollScreen header={header}>
        <EmptyState
          title={t('grades.empty.title')}
          message={t('grades.empty.message')}
          action={classRecord.isActive ? action : undefined}
        />
      </ScrollScreen>
    );
  }

  const overview = (
    <View style={layout.stack}>
      <GradeCard classRecord={classRecord} items={items} />
      {!classRecord.isActive && <ReadOnlyBanner />}
      <View>
        <SectionHeader title={t('grades.target.title')} />
        <TargetGradeCard classRecord={classRecord} grade={calculateCourseGrade(items)} />
      </View>
      <SectionHeader title={t('grades.items')} />
    </View>
  );

  return (
    <Screen header={header}>
      <RowList
        rows={items}
        renderRow={(item) => (
          <GradedItemRow
            item={item}
            classRecord={classRecord}
            onPress={() => setEditedItem(item)}
          />
        )}
        ListHeaderComponent={overview}
      />
      <ScoreSheet item={editedItem} onClose={() => setEditedItem(null)} />
    </Screen>
  );
}
