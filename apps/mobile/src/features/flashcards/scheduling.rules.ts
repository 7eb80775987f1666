import type { CardGrade } from '../../api/generatedApi';
import type { Flashcard } from '../../db/records';
import { i18n } from '../../i18n/i18n';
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
const MAX_DISPLAYED_DAYS = 99;
const MONTH_DAYS = 30;
const YEAR_DAYS = 365;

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

/** "5 days", "4 mo" or "1.5 yr". */
export function formatInterval(days: number): string {
  if (days <= MAX_DISPLAYED_DAYS) return i18n.t('flashcards.interval.days', { count: days });
  return days < YEAR_DAYS
    ? i18n.t('flashcards.interval.months', { count: Math.round(days / MONTH_DAYS) })
    : i18n.t('flashcards.interval.years', { count: Number((days / YEAR_DAYS).toFixed(1)) });
}
