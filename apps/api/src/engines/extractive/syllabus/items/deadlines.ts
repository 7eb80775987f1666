import { findWeekdayOnOrAfter, type ResolvedDate } from '../../../syllabusDates';
import type { Mention } from '../mentions/findMentions';
import { createMemberName } from '../mentions/itemName';
import type { Period } from '../schedule/line';
import {
  getEntryPrefix,
  isSingleDay,
  selectWeekday,
  type ScheduleCursor,
} from '../schedule/periods';
import { isProse } from '../tokens/sentences';
import { filterTokens, findToken, hasKind, isOneOf, type TokenOfKind } from '../tokens/token';
import { CONJUNCTIONS, DETERMINERS } from '../vocabulary/words';
import type { Candidate } from './candidate';
import {
  isDatedBy,
  isListedDeadline,
  isReleased,
  isStatedDue,
  isUnderDueLabel,
} from './deadlineRules';
import { findUsualWeekdays, type StandingRule } from './standingRules';
import { findStatedDate, findStatedTime } from './statedDates';

export interface ScheduleFacts {
  cursor: ScheduleCursor;
  standingRules: StandingRule[];
  meetingWeekdays: number[];
}

/** In "Essay 1 and Quiz 2 due Oct 5", the first name shares what follows the second. */
function shareConjoinedDetails(mentions: Mention[]): Mention[] {
  const sharedMentions: Mention[] = [];
  for (const mention of mentions.toReversed()) {
    const next = sharedMentions.at(-1);
    const links = mention.after.filter((token) => !isOneOf(token, DETERMINERS));
    const isConjoined =
      next?.sentence === mention.sentence &&
      links.every((token) => isOneOf(token, CONJUNCTIONS)) &&
      links.some((token) => token.text !== ',') &&
      mention.name.type !== 'exam';
    sharedMentions.push(isConjoined ? { ...mention, after: next.after } : mention);
  }
  return sharedMentions.reverse();
}

/** A plural name has one item on each date. A single item is due at the end of a range. */
function createDatedCandidates(mention: Mention, token: TokenOfKind<'date'>): Candidate[] {
  const { name, after } = mention;
  const candidate = { name, dueTime: findStatedTime(mention, token), isExplicit: true, mention };
  const dates = filterTokens(after, 'date').flatMap((other) =>
    other.isRange ? other.dates.slice(-1) : other.dates,
  );
  if (!name.isPlural || dates.length < 2)
    return [{ ...candidate, date: token.dates.at(-1) ?? null }];
  return dates.map((date, index) => ({
    ...candidate,
    name: createMemberName(name, index + 1),
    date,
  }));
}

/** Returns null if `period` has several days and nothing says which one applies. */
function selectDate(mention: Mention, period: Period, facts: ScheduleFacts): ResolvedDate | null {
  const { first, last } = period;
  const weekdayAfter = filterTokens(mention.after, 'weekday').at(-1);
  const isLastName = mention.after.at(-1) === mention.sentence.at(-1);
  const weekdayBefore = filterTokens(mention.before, 'weekday').at(-1);
  if (
    weekdayAfter &&
    (isLastName || !weekdayBefore || !hasKind(getEntryPrefix(mention.sentence), 'weekday'))
  ) {
    return { ...first, day: findWeekdayOnOrAfter(first.day, weekdayAfter.weekday) };
  }
  if (weekdayBefore) return selectWeekday(period, weekdayBefore.weekday).first;
  if (isSingleDay(period)) return first;

  const usualWeekdays =
    findUsualWeekdays(mention.name, facts.standingRules) ?? facts.meetingWeekdays;
  const [weekday, ...otherWeekdays] = usualWeekdays;
  if (weekday === undefined || otherWeekdays.length > 0 || last.day - first.day > 7) return null;
  return { day: findWeekdayOnOrAfter(first.day, weekday), flags: ['inferred'] };
}

function findScheduledCandidate(mention: Mention, facts: ScheduleFacts): Candidate | null {
  const { name, before, after, sentence, line } = mention;
  const isDue = isStatedDue(mention);
  if (!isDue && isReleased(mention)) return null;
  const dueTime = findStatedTime(mention, undefined);
  const isExplicit = isDue || isUnderDueLabel(mention);

  const week = findToken(after, 'week');
  const isDueInWeek =
    week &&
    (line.period === null || isDue) &&
    !name.isPlural &&
    (isDue || isDatedBy(mention, week));
  if (isDueInWeek) {
    const date = selectDate(mention, facts.cursor.getWeek(week.weekNumber), facts);
    return { name, date, dueTime, isExplicit: false, mention };
  }

  const undated = findToken([...after, ...getEntryPrefix(before)], 'undated');
  if (!line.period) {
    const isUndated = undated && !name.isPlural && (isDue || isDatedBy(mention, undated));
    const isUndatedExam = line.kind === 'cell' && name.type === 'exam' && isListedDeadline(mention);
    return isUndated || isUndatedExam ? { name, date: null, dueTime, isExplicit, mention } : null;
  }

  const isPolicy =
    isProse(sentence) &&
    name.number === null &&
    !hasKind(sentence, 'weekday') &&
    !sentence.some((token) => token.lowerText === 'today');
  const isRecurring = filterTokens(after, 'weekday').some((token) => token.isPlural);
  const isBareLabel =
    name.keywords.length === 1 &&
    name.number === null &&
    name.type === 'assignment' &&
    after.slice(0, 2).some((token) => token.text === ':');
  if (isRecurring || (isBareLabel && after.length <= 2)) return null;
  if (!(isExplicit && !isPolicy) && !isListedDeadline(mention)) return null;
  const date = selectDate(mention, line.period, facts);
  return { name, date, dueTime: dueTime ?? line.period.time, isExplicit, mention };
}

/** Decides which mentions are deadlines, and dates each from its sentence or its schedule entry. */
export function findDeadlines(mentions: Mention[], facts: ScheduleFacts): Candidate[] {
  return shareConjoinedDetails(mentions).flatMap((mention) => {
    const dateToken = findStatedDate(mention);
    if (!dateToken) return findScheduledCandidate(mention, facts) ?? [];
    const isDeadline =
      isStatedDue(mention) || isUnderDueLabel(mention) || isDatedBy(mention, dateToken);
    return isDeadline ? createDatedCandidates(mention, dateToken) : [];
  });
}
