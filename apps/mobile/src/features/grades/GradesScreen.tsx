import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ColorCard } from '../../components/ColorCard';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/RowList';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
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
import { ITEM_TYPE_ICONS } from '../items/itemTypes';
import { useListGradableItemsQuery } from './grades.endpoints';
import { calculateCourseGrade, formatGrade, getScorePct } from './grades.rules';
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
        <Typography variant="caption" color="onPrimary">
          {currentGrade === null
            ? t('grades.noScoresHint')
            : t('grades.coverage', { weight: formatGrade(scoredWeight) })}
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

function GradedItemRow({ item, classRecord }: { item: Item; classRecord: ClassRecord }): ReactNode {
  const { t } = useTranslation();
  const scorePct = getScorePct(item);
  const scoreText = scorePct !== null && formatGrade(scorePct);
  const canAddScore = !scoreText && item.status === 'done' && classRecord.isActive;
  const subtitle = joinDetails(
    item.weightPct === null
      ? t('grades.noWeight')
      : t('grades.weight', { weight: formatGrade(item.weightPct) }),
    scoreText &&
      item.scorePossible !== null &&
      t('grades.points', { earned: item.scoreEarned, possible: item.scorePossible }),
  );
  return (
    <ListRow
      title={item.title}
      subtitle={subtitle}
      label={joinDetails(item.title, subtitle, scoreText)}
      leading={<IconTile icon={ITEM_TYPE_ICONS[item.type]} color={classRecord.color} />}
      trailing={
        scoreText ? (
          <Typography variant="heading">{scoreText}</Typography>
        ) : (
          canAddScore && <Badge tone="primary" label={t('grades.addScore')} />
        )
      }
      hasChevron={!scoreText && !canAddScore}
      onPress={() => router.navigate(`/item/${item.id}`)}
    />
  );
}

export function GradesScreen(): ReactNode {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const classQuery = useGetClassQuery(classId);
  const itemsQuery = useListGradableItemsQuery(classId);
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
        renderRow={(item) => <GradedItemRow item={item} classRecord={classRecord} />}
        ListHeaderComponent={<GradeOverview classRecord={classRecord} items={items} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ grade: { fontSize: 48, lineHeight: 54 } });
