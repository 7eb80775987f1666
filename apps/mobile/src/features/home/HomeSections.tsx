import { memo, type ReactNode } from 'react';
import { Deferred } from '../../lib/Deferred';
import { NoClassesState } from '../classes/NoClassesState';
import { DueCardsCard } from '../flashcards/DueCardsCard';
import { PendingJobsSection } from '../jobs/PendingJobsSection';
import { WeakTopicsSection } from '../progress/WeakTopicsSection';
import { NextExamCard } from '../readiness/NextExamCard';
import { NextBlockCard } from '../studyPlan/NextBlockCard';
import { QuickAddRow } from '../uploads/QuickAddRow';
import { DeadlineHero, findFirstSetupClass } from './DeadlineHero';
import { DueSection } from './DueSection';
import { EmptyClassesSection } from './EmptyClassesSection';
import type { HomeSummary } from './home.endpoints';
import { TodayScheduleSection } from './TodayScheduleSection';

interface HomeSectionsProps {
  summary: HomeSummary;
  onToggle: () => void;
}

export const HomeSections = memo(function HomeSections({
  summary,
  onToggle,
}: HomeSectionsProps): ReactNode {
  if (summary.activeClasses.length === 0) return <NoClassesState />;
  const heroClass = findFirstSetupClass(summary);
  const sectionProps = { classRecords: summary.activeClasses, onToggle };

  return (
    <>
      <NextBlockCard fallback={<DeadlineHero summary={summary} />} />
      <DueCardsCard />
      <DueSection {...sectionProps} name="overdue" preview={summary.overdue} />
      <DueSection {...sectionProps} name="dueToday" preview={summary.dueToday} />
      <Deferred fallback={null}>
        <QuickAddRow />
        <PendingJobsSection />
        <DueSection {...sectionProps} name="dueInSevenDays" preview={summary.dueInSevenDays} />
        <TodayScheduleSection />
        <NextExamCard />
        <WeakTopicsSection />
        <EmptyClassesSection
          classRecords={summary.classesWithoutItems.filter((record) => record !== heroClass)}
        />
      </Deferred>
    </>
  );
});
