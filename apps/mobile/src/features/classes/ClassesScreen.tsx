import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScrollScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Tappable } from '../../components/Tappable';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { joinDetails } from '../../i18n/joinDetails';
import { useAccount } from '../../store/account';
import { useClock } from '../../store/ClockContext';
import { SPACING } from '../../theme/tokens';
import { TermEndedBanner } from '../terms/TermEndedBanner';
import { useListTermsQuery } from '../terms/terms.endpoints';
import { ClassLimitBanner } from '../upgrade/ClassLimitBanner';
import { ClassCard } from './ClassCard';
import { useListClassSummariesQuery, type ClassSummary } from './classes.endpoints';
import { describeOpenItems } from './classes.rules';
import { NoClassesState } from './NoClassesState';
import { useAddClass } from './useAddClass';

export function ClassesScreen(): ReactNode {
  const { t } = useTranslation();
  const maxClassCount = useAccount().limits.maxActiveClasses;
  const addClass = useAddClass();
  const refreshControl = useSyncRefreshControl();
  const { data: [currentTerm, ...earlierTerms] = [] } = useListTermsQuery();
  const query = useListClassSummariesQuery(useClock().now);
  const activeClasses = query.data?.filter(({ isActive }) => isActive) ?? [];

  function describeClass({ code, termId }: ClassSummary): string {
    return joinDetails(code, earlierTerms.find(({ id }) => id === termId)?.name);
  }

  function renderActiveClass(summary: ClassSummary): ReactNode {
    const { id, name, itemCount } = summary;
    const counts = itemCount === 0 ? t('classes.noItems') : describeOpenItems(summary);
    return (
      <Tappable
        key={id}
        label={joinDetails(name, describeClass(summary), counts)}
        onPress={() => router.navigate(`/class/${id}`)}
      >
        <ClassCard summary={summary} overline={describeClass(summary)} icon={ChevronRight} />
      </Tappable>
    );
  }

  function renderInactiveClass(summary: ClassSummary): ReactNode {
    return (
      <ListRow
        title={summary.name}
        subtitle={describeClass(summary)}
        label={joinDetails(summary.name, describeClass(summary), t('classes.readOnly.title'))}
        leading={<IconTile icon={Lock} color={summary.color} />}
        hasChevron
        onPress={() => router.navigate(`/class/${summary.id}`)}
      />
    );
  }

  const usage =
    query.data && t('classes.usage', { classCount: activeClasses.length, maxClassCount });
  const header = (
    <TabHeader title={t('classes.title')} subtitle={joinDetails(currentTerm?.name, usage)}>
      <IconButton icon={Plus} variant="primary" label={t('classes.add')} onPress={addClass} />
    </TabHeader>
  );
  if (!query.data)
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );

  const activeSection = (
    <>
      <ClassLimitBanner />
      <TermEndedBanner />
      {activeClasses.length === 0 ? <NoClassesState /> : activeClasses.map(renderActiveClass)}
    </>
  );
  const inactiveSection = {
    key: 'inactive',
    title: t('classes.readOnly.section'),
    action: {
      label: t('classes.readOnly.manage'),
      onPress: () => router.navigate('/settings/active-classes'),
    },
    rows: query.data.filter(({ isActive }) => !isActive),
  };
  if (inactiveSection.rows.length === 0)
    return (
      <ScrollScreen header={header} refreshControl={refreshControl}>
        {activeSection}
      </ScrollScreen>
    );

  return (
    <Screen header={header}>
      <GroupedList
        sections={[inactiveSection]}
        renderRow={renderInactiveClass}
        ListHeaderComponent={<View style={styles.activeSection}>{activeSection}</View>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ activeSection: { gap: SPACING.md, paddingBottom: SPACING.sm } });
