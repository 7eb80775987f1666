import { roundUpToStep, type DaySchedule } from './DaySchedule';
import type { Interval } from './intervals';

export const MIN_BLOCK_MINUTES = 25;
const MAX_BLOCK_MINUTES = 90;

export function canFitBlock(day: DaySchedule): boolean {
  return day.getMaxLength() >= MIN_BLOCK_MINUTES;
}

/** Turns one item's need into blocks on the days of its window. */
export class ItemAllocation {
  readonly blocks: (Interval & { date: string })[] = [];

  constructor(
    public remainingMinutes: number,
    private readonly windowDays: DaySchedule[],
  ) {}

  /** Gives each of `days` an equal share. The fullest go first, so the others absorb their excess. */
  spreadOverDays(days: DaySchedule[]): void {
    [...days]
      .sort((left, right) => left.capacityMinutes - right.capacityMinutes)
      .forEach((day, index) => {
        const shareMinutes = roundUpToStep(this.remainingMinutes / (days.length - index));
        this.fillDay(day, Math.max(MIN_BLOCK_MINUTES, shareMinutes));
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
    const maxLength = Math.min(MAX_BLOCK_MINUTES, day.getMaxLength());
    const length = Math.min(evenLength, dayMinutes, maxLength);
    if (this.remainingMinutes - length >= MIN_BLOCK_MINUTES) return length;

    // The remainder is too short for a block: absorb it, or leave enough for a block on another day.
    if (this.remainingMinutes <= maxLength) return this.remainingMinutes;
    const deferredMinutes =
      this.remainingMinutes >= 2 * MIN_BLOCK_MINUTES ? MIN_BLOCK_MINUTES : this.remainingMinutes;
    const canDefer = this.windowDays.some(
      (other) => other !== day && other.getMaxLength() >= deferredMinutes,
    );
    return canDefer ? this.remainingMinutes - deferredMinutes : length;
  }
}
