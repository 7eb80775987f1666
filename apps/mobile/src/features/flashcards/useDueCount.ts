import { sumBy } from '../../lib/collections';
import { useClock } from '../../store/ClockContext';
import { useTabQueryOptions } from '../../store/tabVisibility';
import { useListDueCountsQuery, type CardScope } from './flashcards.endpoints';

/** Counts what "Review due" offers in one class, or in every active class. */
export function useDueCount(scope: Pick<CardScope, 'classId'> = {}): {
  cardCount: number;
  classCount: number;
} {
  const { today, timeZone } = useClock();
  const { data: dueCounts = [] } = useListDueCountsQuery(
    { ...scope, today, timeZone },
    useTabQueryOptions(),
  );
  return {
    cardCount: sumBy(dueCounts, ({ reviewCount, newCount }) => reviewCount + newCount),
    classCount: dueCounts.length,
  };
}
