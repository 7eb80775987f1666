import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { classes, items, terms } from '../../db/schema/planner';
import { useRequiredContext } from '../../lib/useRequiredContext';
import { useAccount } from '../../store/account';
import { useClock } from '../../store/ClockContext';
import { useReconciler } from '../../store/useReconciler';
import { useLazyGetPlanSourceQuery } from './studyPlan.endpoints';
import { buildStudyPlan, type PlanSource, type StudyPlan } from './studyPlan.rules';

/** The plan follows these after a short delay, so that marking an item done never waits for it. */
const DEFERRED_TABLES = [items, classes, terms];

interface StudyPlanState extends Omit<StudyPlan, 'expiresAt'> {
  isLoading: boolean;
  error: unknown;
  /** Plans again from the current time. */
  rebuildPlan: () => Promise<void>;
}

interface PlanBuild {
  source: PlanSource;
  timeZone: string;
  plan: StudyPlan;
}

const EMPTY_PLAN = { blocks: [], blocksByDate: new Map(), overloads: [], classes: [] };

const StudyPlanContext = createContext<StudyPlanState | null>(null);

/** The plan is empty on a tier without the Study Plan. */
export function useStudyPlan(): StudyPlanState {
  return useRequiredContext(StudyPlanContext, 'StudyPlanContext');
}

export function StudyPlanProvider({ children }: PropsWithChildren): ReactNode {
  const { hasStudyPlan } = useAccount().limits;
  const { now, timeZone } = useClock();
  const [fetchSource, { data: source, error }] = useLazyGetPlanSourceQuery();
  const [build, setBuild] = useState<PlanBuild | null>(null);

  const loadSource = useCallback(async () => {
    if (hasStudyPlan) await fetchSource();
  }, [fetchSource, hasStudyPlan]);
  useReconciler(DEFERRED_TABLES, loadSource);

  // The clock alone does not rebuild the plan, or today's blocks would move forward every minute.
  const isCurrent =
    build && build.source === source && build.timeZone === timeZone && now < build.plan.expiresAt;
  if (hasStudyPlan && source && !isCurrent)
    setBuild({ source, timeZone, plan: buildStudyPlan(source, now, timeZone) });

  const state = useMemo(
    () => ({
      ...(hasStudyPlan && build ? build.plan : EMPTY_PLAN),
      isLoading: hasStudyPlan && !build && !error,
      error,
      async rebuildPlan() {
        await loadSource();
        setBuild(null);
      },
    }),
    [build, error, hasStudyPlan, loadSource],
  );
  return <StudyPlanContext value={state}>{children}</StudyPlanContext>;
}
