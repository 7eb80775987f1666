import { studySets } from '../../db/schema/study';
import { useReconciler } from '../../store/useReconciler';
import { pruneQuizProgress } from './pruneQuizProgress';

const WATCHED_TABLES = [studySets];

export function useQuizProgressPruning(): void {
  useReconciler(WATCHED_TABLES, pruneQuizProgress);
}
