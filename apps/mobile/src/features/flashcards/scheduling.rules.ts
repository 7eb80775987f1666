import type { CardGrade } from '../../api/generatedApi';
import type { Flashcard } from '../../db/records';
import {
  addDays,
  addMinutes,
  countMinutesBetween,
  getInstant,
  getLocalDateTime,
} from '../../lib/time';

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const AGAIN_EASE_PENALTY = 0.2;
const HARD_FACTOR = 1.2;
const EASY_FACTOR = 1.3;
const MIN_INTERVAL_DAYS = 1;
const MAX_INTERVAL_DAYS = 3650;

type Spacing = Pick<Flashcard, 'ease' | 'intervalDays'>;
type Schedule = Spacing & Pick<Flashcard, 'dueAt' | 'firstReviewedAt'>;

export function createInitialSchedule(now: string): Schedule {
  return { ease: INITIAL_EASE, intervalDays: MIN_INTERVAL_DAYS, dueAt: now, firstReviewedAt: null };
}

/** toFixed removes floating-point noise: 25 × 2.2 is 55.00000000000001, which must not become 56. */
function roundInterval(days: number): number {
  return Math.min(MAX_INTERVAL_DAYS, Math.ceil(Number(days.toFixed(6))));
}

/** Both the buttons' previews and the saved review come from this function. */
export function calculateGradeOutcomes({
  ease,
  intervalDays,
}: Spacing): Record<CardGrade, Spacing> {
  const reducedEase = Math.max(MIN_EASE, Number((ease - AGAIN_EASE_PENALTY).toFixed(2)));
  return {
    again: { ease: reducedEase, intervalDays: MIN_INTERVAL_DAYS },
    hard: { ease, intervalDays: roundInterval(intervalDays * HARD_FACTOR) },
    good: { ease, intervalDays: roundInterval(intervalDays * ease) },
    easy: { ease, intervalDays: roundInterval(intervalDays * ease * EASY_FACTOR) },
  };
}

/** Keeps the local time, so that a DST change never moves a card to another day. */
function addLocalDays(instant: string, dayCount: number, timeZone: string): string {
  const start = getLocalDateTime(instant, timeZone);
  const end = { ...start, date: addDays(start.date, dayCount) };
  return addMinutes(
    instant,
    countMinutesBetween(getInstant(start, timeZone), getInstant(end, timeZone)),
  );
}

export function scheduleCard(
  card: Schedule,
  grade: CardGrade,
  now: string,
  timeZone: string,
): Schedule {
  const spacing = calculateGradeOutcomes(card)[grade];
  return {
    ...spacing,
    dueAt: addLocalDays(now, spacing.intervalDays, timeZone),
    firstReviewedAt: card.firstReviewedAt ?? now,
  };
}

export function isCorrectGrade(grade: CardGrade): boolean {
  return grade !== 'again';
}
