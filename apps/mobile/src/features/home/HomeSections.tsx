import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoClassesState } from '../classes/NoClassesState';
import { DueCardsCard } from '../flashcards/DueCardsCard';
import { PendingJobsSection } from '../jobs/PendingJobsSection';
import { WeakTopicsSection } from '../progress/WeakTopicsSection';
import { NextExamCard } from '../readiness/NextExamCard';
import { NextBlockCard } from '../studyPlan/NextBlockCard';
import { DeadlineHero, findFirstSetupClass } from './DeadlineHero';
import { DueSection } from './DueSection';
import { EmptyClassesSection } from './EmptyClassesSection';
import type { HomeSummary } from './home.endpoints';
import { TodayBlocksSection } from './TodayBlocksSection';

interface HomeSectionsProps {
  summary: HomeSummary;
  onToggle: () => void;
}

export const HomeSections = memo(function HomeSections({
  summary,
  onToggle,
}: HomeSectionsProps): ReactNode {
  const { t } = useTranslation();
  // What is due now is painted first, and the sections further down follow.
  const showsLaterSections = useDeferredValue(true, false);
  if (summary.activeClasses.length === 0) return <NoClassesState />;
  const heroClass = findFirstSetupClass(summary);
  const sectionProps = { classRecords: summary.activeClasses, onToggle };

  return (
    <>
      <NextBlockCard fallback={<DeadlineHero summary={summary} />} />
      <DueCardsCard />
      <DueSection
        {...sectionProps}
        title={t('items.groups.overdue')}
        preview={summary.overdue}
        listPath="/calendar?view=agenda&group=overdue"
      />
      <DueSection
        {...sectionProps}
        title={t('home.dueToday')}
        preview={summary.dueToday}
        listPath="/calendar?view=agenda"
      />
      {showsLaterSections && (
        <>
          <PendingJobsSection />
          <DueSection
            {...sectionProps}
            title={t('home.nextSevenDays')}
            preview={summary.dueInSevenDays}
            listPath="/calendar?view=agenda"
          />
          <TodayBlocksSection />
          <NextExamCard />
          <WeakTopicsSection />
          <EmptyClassesSection
            classRecords={summary.classesWithoutItems.filter((record) => record !== heroClass)}
          />
        </>
      )}
    </>
  );
});
