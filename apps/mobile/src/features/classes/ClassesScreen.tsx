import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScrollScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Tappable } from '../../components/Tappable';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { joinDetails } from '../../i18n/joinDetails';
import { useAccount } from '../../store/account';
import { useClock } from '../../store/ClockContext';
import { TermEndedBanner } from '../terms/TermEndedBanner';
import { useListTermsQuery } from '../terms/terms.endpoints';
import { ClassCard } from './ClassCard';
import { useListClassSummariesQuery, type ClassSummary } from './classes.endpoints';
import { NoClassesState } from './NoClassesState';
import { useAddClass } from './useAddClass';

export function ClassesScreen(): ReactNode {
  const { t } = useTranslation();
  const { limits } = useAccount();
  const addClass = useAddClass();
  const refreshControl = useSyncRefreshControl();
  const { data: [currentTerm, ...earlierTerms] = [] } = useListTermsQuery();
  const query = useListClassSummariesQuery(useClock().now);
  const activeClasses = query.data?.filter(({ isActive }) => isActive) ?? [];
  const inactiveClasses = query.data?.filter(({ isActive }) => !isActive) ?? [];

  function renderClass(summary: ClassSummary): ReactNode {
    const earlierTerm = earlierTerms.find((term) => term.id === summary.termId);
    const overline = joinDetails(
      summary.code,
      earlierTerm?.name,
      !summary.isActive && t('classes.readOnly.title'),
    );
    return (
      <Tappable
        key={summary.id}
        label={joinDetails(
          summary.name,
          overline,
          t('classes.upcoming', { upcomingCount: summary.upcomingCount }),
        )}
        onPress={() => router.navigate(`/class/${summary.id}`)}
      >
        <ClassCard
          summary={summary}
          overline={overline}
          icon={summary.isActive ? ChevronRight : Lock}
        />
      </Tappable>
    );
  }

  const usage =
    query.data &&
    t('classes.usage', {
      classCount: activeClasses.length,
      maxClassCount: limits.maxActiveClasses,
    });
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

  return (
    <ScrollScreen header={header} refreshControl={refreshControl}>
      <TermEndedBanner />
      {activeClasses.length === 0 ? <NoClassesState /> : activeClasses.map(renderClass)}
      {inactiveClasses.length > 0 && (
        <SectionHeader
          title={t('classes.readOnly.section')}
          action={{
            label: t('classes.readOnly.manage'),
            onPress: () => router.navigate('/settings/active-classes'),
          }}
        />
      )}
      {inactiveClasses.map(renderClass)}
    </ScrollScreen>
  );
}
