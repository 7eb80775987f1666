import type { ClassRecord } from '../../db/records';
import { useListClassesQuery } from './classes.endpoints';

/** Empty while loading. */
export function useActiveClasses(): ClassRecord[] {
  const { data: classRecords = [] } = useListClassesQuery();
  return classRecords.filter(({ isActive }) => isActive);
}
