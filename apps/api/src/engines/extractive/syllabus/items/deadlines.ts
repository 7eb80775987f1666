import { DAYS_PER_WEEK, findWeekdayOnOrAfter, type ResolvedDate } from '../../../syllabusDates';
import { createMemberName, isGenericAssignment, isRoutineWork } from '../mentions/itemName';
import { isImplied, type Mention } from '../mentions/mention';
import { isFinalExam } from '../mentions/nameMatching';
import type { Period } from '../schedule/line';
import { countDays, createWeekPeriod, selectWeekday } from '../schedule/periods';
import type { ScheduleCursor } from '../schedule/scheduleCursor';
import {
  filterTokens,
  findToken,
  getTokensBefore,
  hasKind,
  hasOneOf,
  hasWord,
  type Token,
  type TokenOfKind,
} from '../tokens/token';
import { WEEK_START_LABEL } from '../vocabulary/phrases';
import {
  DETAIL_WORDS,
  ENUMERATION_WORDS,
  EXCEPTION_WORDS,
  RELEASE_WORDS,
  SERIES_END_WORDS,
  SERIES_START_WORDS,
} from '../vocabulary/words';
import type { Candidate } from './candidate';
import { distributeDetails } from './conjunctions';
import {
  isAdministrative,
  isDatedBy,
  isListedDeadline,
  isListLabel,
  isPolicy,
  isReleased,
  isStatedDue,
  isUnderDueLabel,
} from './deadlineRules';
import { findUsualWeekdays, isRecurring, type StandingRule } from './standingRules';
import { findStatedDate, findStatedTime, listOwnDates } from './statedDates';
import { findSubtitle } from './subtitles';

/** A longer range beside a final exam is the university's exam period. */
const MAX_EXAM_WINDOW_DAYS = 4;
/** Two dates for one item are usually alternatives, or two parts of it. */
const MAX_DATES_PER_ITEM = 2;

interface ScheduleContext {
  cursor: ScheduleCursor;
  standingRules: StandingRule[];
  meetingWeekdays: number[];
}

function createCandidate(
  mention: Mention,
  date: ResolvedDate | null,
  isExplicit: boolean,
): Candidate {
  const { isPlural, number, type } = mention.name;
  const isOneItem =
    isPlural &&
    number === null &&
    (type !== 'assignment' || isStatedDue(mention) || isImplied(mention));
  const name = isOneItem ? createMemberName(mention.name, null) : mention.name;
  const subtitle = findSubtitle(mention);
  return { name, subtitle, date, dueTime: findStatedTime(mention), isExplicit, mention };
}

/** Returns null if `period` has several days and nothing says which one applies. */
function selectDate(
  mention: Mention,
  period: Period,
  context: ScheduleContext,
): ResolvedDate | null {
  const { first } = period;
  const weekdayAfter = filterTokens(mention.after, 'weekday').at(-1);
  const weekdayBefore = filterTokens(mention.before, 'weekday').at(-1);
  if (
    weekdayAfter &&
    (mention.isLastInSentence || !weekdayBefore || hasKind(mention.after, 'due'))
  ) {
    return { ...first, day: findWeekdayOnOrAfter(first.day, weekdayAfter.weekday) };
  }
  if (weekdayBefore) return selectWeekday(period, weekdayBefore.weekday).first;
  if (countDays(period) === 1) return first;

  const [weekday, ...otherWeekdays] =
    findUsualWeekdays(mention.name, context.standingRules) ?? context.meetingWeekdays;
  if (weekday === undefined || otherWeekdays.length > 0) return null;
  const lastWeekStart = Math.max(first.day, period.last.day - DAYS_PER_WEEK + 1);
  return { day: findWeekdayOnOrAfter(lastWeekStart, weekday), flags: ['inferred'] };
}

/** Returns the dates of "quizzes on Oct 5 and Oct 19", or of "the first on …, the second on …". */
function listMemberDates({ name, after }: Mention): ResolvedDate[] {
  const dateCount = findToken(after, 'date')?.dates.length ?? 0;
  const maxDateCount = isRoutineWork(name) ? 1 : MAX_DATES_PER_ITEM;
  const isRepeated = name.number === null && name.type !== 'exam' && dateCount > maxDateCount;
  if (isFinalExam(name)) return [];
  if (!name.isPlural && !isRepeated && !hasOneOf(after, ENUMERATION_WORDS)) return [];
  return listOwnDates(after).flatMap((token) =>
    token.isRange ? token.dates.slice(-1) : token.dates,
  );
}

/** An item is due at the end of a range, unless the range only says which week it is in. */
function selectStatedDate(
  mention: Mention,
  token: TokenOfKind<'date'>,
  context: ScheduleContext,
): ResolvedDate | null {
  const [first, last] = [token.dates[0], token.dates.at(-1)];
  if (!first || !last) return null;
  const prefix = getTokensBefore(mention.sentence, token);
  const label = prefix
    .slice(-2)
    .map(({ text }) => text)
    .join(' ');
  if (WEEK_START_LABEL.test(label)) return selectDate(mention, createWeekPeriod(first), context);
  if (!token.isRange) return first;

  const isOpenForRange = hasKind(prefix, 'due') || hasOneOf(prefix, RELEASE_WORDS);
  const isExamPeriod = hasKind(prefix, 'undated') || (isFinalExam(mention.name) && !isOpenForRange);
  return isExamPeriod && last.day - first.day >= MAX_EXAM_WINDOW_DAYS ? null : last;
}

function findByStatedDate(
  mention: Mention,
  token: TokenOfKind<'date'>,
  context: ScheduleContext,
): Candidate[] {
  const isDeadline = isStatedDue(mention) || isUnderDueLabel(mention) || isDatedBy(mention, token);
  if (!isDeadline || isAdministrative(mention, token)) return [];
  const candidate = {
    ...createCandidate(mention, selectStatedDate(mention, token, context), true),
    dueTime: findStatedTime(mention, token),
  };
  const memberDates = listMemberDates(mention);
  if (memberDates.length < 2)
    return candidate.date === null && mention.name.isPlural ? [] : [candidate];
  const firstNumber = parseInt(mention.name.number ?? '1', 10);
  return memberDates.map((date, index) => ({
    ...candidate,
    name: createMemberName(mention.name, firstNumber + index),
    date,
  }));
}

/** Returns the "TBA" or "week 5" that the item's own sentence gives in place of a date. */
function findDateSubstitute(mention: Mention): Token | undefined {
  const { name, after, line } = mention;
  const token = findToken(after, 'week') ?? findToken(after, 'undated');
  if (!token || name.isPlural || isAdministrative(mention, token)) return undefined;
  if (isGenericAssignment(name) && name.number === null) return undefined;
  const prefix = getTokensBefore(after, token);
  const isAboutDetail = hasOneOf(prefix, DETAIL_WORDS) && !hasWord(prefix, 'date');
  if (isAboutDetail && (line.period || name.type !== 'exam')) return undefined;

  // In a schedule, "Quiz 2: week 3" says what the quiz covers.
  const overridesPeriod =
    hasKind(prefix, 'due') || (token.kind === 'undated' && line.isPeriodInherited);
  if (line.period && !overridesPeriod) return undefined;
  return hasKind(prefix, 'due') || isDatedBy(mention, token) ? token : undefined;
}

function findBySchedule(mention: Mention, context: ScheduleContext): Candidate | null {
  const { name, line } = mention;
  const isExplicit = isStatedDue(mention) || isUnderDueLabel(mention);
  if (isRecurring(mention) || isListLabel(mention) || isPolicy(mention)) return null;
  if (!isExplicit && (isImplied(mention) || !isListedDeadline(mention))) return null;
  if (!line.period) {
    const isUndatedExamRow = line.kind === 'cell' && isFinalExam(name);
    const isPending = line.isDatePending && (name.headNoun !== null || isStatedDue(mention));
    const hasOnlyWeekday = isExplicit && name.number !== null && hasKind(mention.after, 'weekday');
    return isPending || isUndatedExamRow || hasOnlyWeekday
      ? createCandidate(mention, null, false)
      : null;
  }
  const candidate = createCandidate(mention, selectDate(mention, line.period, context), isExplicit);
  const isOnOtherDay = hasKind(mention.after, 'weekday');
  return { ...candidate, dueTime: candidate.dueTime ?? (isOnOtherDay ? null : line.period.time) };
}

function findCandidates(mention: Mention, context: ScheduleContext): Candidate[] {
  if (
    isRecurring(mention) &&
    hasOneOf(mention.sentence, SERIES_START_WORDS, SERIES_END_WORDS, EXCEPTION_WORDS)
  )
    return [];
  const dateToken = findStatedDate(mention);
  if (dateToken) return findByStatedDate(mention, dateToken, context);
  if (isReleased(mention) && !isStatedDue(mention)) return [];

  const substitute = findDateSubstitute(mention);
  if (substitute) {
    const week = substitute.kind === 'week' ? context.cursor.getWeek(substitute.weekNumber) : null;
    return [createCandidate(mention, week && selectDate(mention, week, context), false)];
  }
  const candidate = findBySchedule(mention, context);
  return candidate ? [candidate] : [];
}

/** Decides which mentions are deadlines, and dates each from its sentence or its schedule entry. */
export function findDeadlines(mentions: Mention[], context: ScheduleContext): Candidate[] {
  return distributeDetails(mentions).flatMap((mention) => findCandidates(mention, context));
}
