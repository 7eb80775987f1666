import { materials } from '../../db/schema/materials';
import { useReconciler } from '../../store/useReconciler';
import { pruneMaterialCache } from './materialCache';

const WATCHED_TABLES = [materials];

export function useMaterialCachePruning(): void {
  useReconciler(WATCHED_TABLES, pruneMaterialCache);
}
