import { sumBy } from '../../../lib/collections';
import { roundUpToStep, type DaySchedule } from './DaySchedule';
import type { Interval } from './intervals';

export const MIN_BLOCK_MINUTES = 25;
const MAX_BLOCK_MINUTES = 90;

export interface StudyDay {
  day: DaySchedule;
  /** The minutes of the item's done and moved blocks on `day`. */
  storedMinutes: number;
}

/** Turns one item's need into blocks on the days of its window. */
export class ItemAllocation {
  readonly blocks: (Interval & { date: string })[] = [];

  constructor(
    public remainingMinutes: number,
    private readonly windowDays: DaySchedule[],
  ) {}

  /** Brings each day up to an equal share. The fullest go first, so the others absorb their excess. */
  spreadOverDays(studyDays: StudyDay[]): void {
    const getCapacity = ({ day, storedMinutes }: StudyDay): number =>
      day.capacityMinutes + storedMinutes;
    const sortedDays = [...studyDays].sort((left, right) => getCapacity(left) - getCapacity(right));
    sortedDays.forEach(({ day, storedMinutes }, index) => {
      const remainingDays = sortedDays.slice(index);
      const totalMinutes =
        this.remainingMinutes + sumBy(remainingDays, (other) => other.storedMinutes);
      const shareMinutes = Math.max(
        MIN_BLOCK_MINUTES,
        roundUpToStep(totalMinutes / remainingDays.length),
      );
      this.fillDay(day, shareMinutes - storedMinutes);
    });
  }

  fillDay(day: DaySchedule, maxMinutes = Infinity): void {
    const minutes = this.chooseBlockLength(day, maxMinutes);
    if (minutes < MIN_BLOCK_MINUTES) return;
    this.blocks.push({ date: day.date, ...day.reserveBlock(minutes) });
    this.remainingMinutes -= minutes;
    this.fillDay(day, maxMinutes - minutes);
  }

  private chooseBlockLength(day: DaySchedule, maxMinutes: number): number {
    const dayMinutes = Math.min(maxMinutes, this.remainingMinutes, day.capacityMinutes);
    if (dayMinutes < MIN_BLOCK_MINUTES) return 0;
    const evenLength = roundUpToStep(dayMinutes / Math.ceil(dayMinutes / MAX_BLOCK_MINUTES));
    const maxLength = Math.min(MAX_BLOCK_MINUTES, day.maxBlockMinutes);
    const length = Math.min(evenLength, dayMinutes, maxLength);
    if (this.remainingMinutes - length >= MIN_BLOCK_MINUTES) return length;

    // The remainder is too short for a block: absorb it, or leave enough for a block on another day.
    if (this.remainingMinutes <= maxLength) return this.remainingMinutes;
    const deferredMinutes =
      this.remainingMinutes >= 2 * MIN_BLOCK_MINUTES ? MIN_BLOCK_MINUTES : this.remainingMinutes;
    const canDefer = this.windowDays.some(
      (other) => other !== day && other.maxBlockMinutes >= deferredMinutes,
    );
    return canDefer ? this.remainingMinutes - deferredMinutes : length;
  }
}
