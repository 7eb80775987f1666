import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorCard } from '../../components/ColorCard';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { RowList } from '../../components/RowList';
import { layout } from '../../components/layout';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen, ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import type { ClassRecord, Item } from '../../db/records';
import { joinDetails } from '../../i18n/joinDetails';
import { useGetClassQuery } from '../classes/classes.endpoints';
import { getClassLabel } from '../classes/classes.rules';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { GradedItemRow } from './GradedItemRow';
import { useListGradableItemsQuery } from './grades.endpoints';
import { calculateCourseGrade, formatGrade } from './grades.rules';
import { ScoreSheet } from './ScoreSheet';
import { TargetGradeCard } from './TargetGradeCard';

function GradeOverview({
  classRecord,
  items,
}: {
  classRecord: ClassRecord;
  items: Item[];
}): ReactNode {
  const { t } = useTranslation();
  const grade = calculateCourseGrade(items);
  const { currentGrade, scoredWeight } = grade;
  const coverage = t('grades.coverage', { weight: formatGrade(scoredWeight) });

  return (
    <View style={layout.stack}>
      <ColorCard color={classRecord.color} style={layout.tightStack}>
        <Typography variant="caption" color="onPrimary">
          {joinDetails(getClassLabel(classRecord), t('grades.current'))}
        </Typography>
        <Typography
          variant="display"
          color="onPrimary"
          style={currentGrade !== null && styles.grade}
        >
          {currentGrade === null ? t('grades.noScores') : formatGrade(currentGrade)}
        </Typography>
        {currentGrade !== null && (
          <ProgressBar label={coverage} value={scoredWeight / 100} tone="onColor" />
        )}
        <Typography variant="caption" color="onPrimary">
          {currentGrade === null ? t('grades.noScoresHint') : coverage}
        </Typography>
      </ColorCard>
      {!classRecord.isActive && <ReadOnlyBanner />}
      <View>
        <SectionHeader title={t('grades.target.title')} />
        <TargetGradeCard classRecord={classRecord} grade={grade} />
      </View>
      <SectionHeader title={t('grades.items')} />
    </View>
  );
}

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
        ListHeaderComponent={<GradeOverview classRecord={classRecord} items={items} />}
      />
      <ScoreSheet item={editedItem} onClose={() => setEditedItem(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ grade: { fontSize: 48, lineHeight: 54 } });
