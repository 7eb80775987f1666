import { addDays, addMinutes, getLocalDate, getStartOfDay } from '../../lib/time';
import { listClassMeetings } from './planner/meetings';
import { getBlockMinutes, type PlanBlock, type StudyPlan } from './studyPlan.rules';

type MoveConflict = 'past' | 'afterDeadline' | 'afterMidnight' | 'meeting' | 'block';

/** Returns why `block` cannot start at `start`, or null if it can. */
export function findMoveConflict(
  block: PlanBlock,
  start: string,
  { blocksByDate, classes }: Pick<StudyPlan, 'blocksByDate' | 'classes'>,
  { now, timeZone }: { now: string; timeZone: string },
): MoveConflict | null {
  const end = addMinutes(start, getBlockMinutes(block));
  const date = getLocalDate(start, timeZone);
  const isOverlapping = (other: { start: string; end: string }): boolean =>
    other.start < end && start < other.end;

  if (start < now) return 'past';
  if (block.dueAt !== null && end > block.dueAt) return 'afterDeadline';
  if (end > getStartOfDay(addDays(date, 1), timeZone)) return 'afterMidnight';
  if (listClassMeetings(classes, date, timeZone).some(isOverlapping)) return 'meeting';
  const otherBlocks = blocksByDate.get(date)?.filter(({ id }) => id !== block.id) ?? [];
  return otherBlocks.some(isOverlapping) ? 'block' : null;
}
