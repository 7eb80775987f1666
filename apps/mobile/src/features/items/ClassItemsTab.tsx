import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { layout } from '../../components/layout';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenFooter } from '../../components/Screen';
import { useClock } from '../../store/ClockContext';
import { SPACING } from '../../theme/tokens';
import type { ClassTabProps } from '../classes/classTab';
import { GradeSummaryRow } from '../grades/GradeSummaryRow';
import { buildItemSection } from './buildItemSection';
import { groupItems } from './itemGroups.rules';
import { ItemRow } from './ItemRow';
import { useListItemsByDueTimeQuery } from './items.endpoints';
import { NoItemsState } from './NoItemsState';
import { useMarkAllDone } from './useMarkAllDone';
import { usePausableValue } from './usePausableValue';

export function ClassItemsTab({ classRecord, listHeader }: ClassTabProps): ReactNode {
  const { t } = useTranslation();
  const { now } = useClock();
  const query = useListItemsByDueTimeQuery(classRecord.id);
  const [items, pauseUpdates] = usePausableValue(query.data);
  const markAllDone = useMarkAllDone();
  const sections = useMemo(
    () =>
      groupItems(items ?? [], now).map((group) =>
        buildItemSection(group, classRecord.isActive ? markAllDone : null),
      ),
    [classRecord.isActive, items, markAllDone, now],
  );

  if (!items)
    return (
      <>
        <View style={layout.screenPadding}>{listHeader}</View>
        <QueryFallback query={query} />
      </>
    );
  if (items.length === 0) return <NoItemsState classRecord={classRecord} listHeader={listHeader} />;

  return (
    <>
      <GroupedList
        sections={sections}
        renderRow={(item) => (
          <ItemRow
            item={item}
            classRecord={classRecord}
            omittedDetail="class"
            onToggle={pauseUpdates}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {listHeader}
            <GradeSummaryRow classRecord={classRecord} />
          </View>
        }
      />
      <ScreenFooter>
        {classRecord.isActive && (
          <Button
            label={t('items.add')}
            icon={Plus}
            onPress={() => router.navigate(`/item/new?classId=${classRecord.id}`)}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
