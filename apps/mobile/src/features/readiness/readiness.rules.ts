import type { Item, Material } from '../../db/records';
import { i18n } from '../../i18n/i18n';
import { countDaysBetween, getLocalDate } from '../../lib/time';
import type { Clock } from '../../store/ClockContext';
import type { TopicMastery } from '../mastery/mastery.rules';

const PRACTICE_WINDOW_DAYS = 3;

type CurrentTime = Pick<Clock, 'now' | 'today' | 'timeZone'>;

/** The linked materials, or by default those added between the class's previous exam and this one. */
export function selectExamMaterials(
  exam: Item,
  classExams: Pick<Item, 'dueAt'>[],
  classMaterials: Material[],
): Material[] {
  const { materialIds, dueAt } = exam;
  if (materialIds) return classMaterials.filter(({ id }) => materialIds.includes(id));

  const isBeforeExam = (instant: string): boolean => dueAt === null || instant < dueAt;
  const previousDueAt =
    classExams
      .flatMap((other) => other.dueAt ?? [])
      .filter(isBeforeExam)
      .sort()
      .at(-1) ?? '';
  return classMaterials.filter(
    ({ kind, createdAt }) =>
      kind !== 'syllabus' && createdAt > previousDueAt && isBeforeExam(createdAt),
  );
}

/** A topic without attempts ranks at its initial mastery. */
export function findWeakestTopic(topics: TopicMastery[]): TopicMastery | undefined {
  return [...topics].sort((left, right) => left.mastery - right.mastery)[0];
}

/** Counts local days. Returns null for an exam that is undated or over. */
function countDaysLeft(dueAt: string | null, { now, today, timeZone }: CurrentTime): number | null {
  return dueAt === null || dueAt < now
    ? null
    : countDaysBetween(today, getLocalDate(dueAt, timeZone));
}

export function isInPracticeWindow(dueAt: string | null, currentTime: CurrentTime): boolean {
  return (countDaysLeft(dueAt, currentTime) ?? Infinity) <= PRACTICE_WINDOW_DAYS;
}

export function formatCountdown(dueAt: string | null, currentTime: CurrentTime): string {
  const dayCount = countDaysLeft(dueAt, currentTime);
  if (dayCount === null)
    return i18n.t(dueAt ? 'readiness.countdown.past' : 'readiness.countdown.undated');
  if (dayCount <= 1) return i18n.t(dayCount === 0 ? 'common.today' : 'common.tomorrow');
  return i18n.t('readiness.countdown.days', { dayCount });
}
