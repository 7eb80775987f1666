import {
  DAYS_PER_WEEK,
  findWeekdayOnOrAfter,
  type EpochDay,
  type Term,
} from '../../../syllabusDates';
import type { Mention } from '../mentions/findMentions';
import { canBeSameItem, createMemberName, isInstanceOf, type ItemName } from '../mentions/itemName';
import {
  filterTokens,
  findToken,
  hasKind,
  hasOneOf,
  takeLastWhile,
  type Token,
} from '../tokens/token';
import {
  ALTERNATION_WORDS,
  EXCEPTION_WORDS,
  IRREGULARITY_WORDS,
  RECURRENCE_WORDS,
  RELEASE_WORDS,
  SERIES_END_WORDS,
  SERIES_START_WORDS,
} from '../vocabulary/words';
import type { Candidate } from './candidate';

/** Bounds for a document that is not a syllabus, or a term that lasts for years. */
const MAX_RULE_COUNT = 50;
const MAX_SERIES_DAY_COUNT = 366;

/** A statement about every item of a kind, such as "Homework is due on Fridays at 5 pm". */
export interface StandingRule {
  mention: Mention;
  time: string | null;
  weekdays: number[];
}

export function isRecurring({ sentence }: Mention): boolean {
  const weekdays = filterTokens(sentence, 'weekday');
  const isAfterRecurrenceWord = (token: Token, index: number): boolean =>
    (token.kind === 'weekday' || token.lowerText === 'week') &&
    hasOneOf(sentence.slice(Math.max(0, index - 2), index), RECURRENCE_WORDS);
  return (
    weekdays.some((token) => token.isPlural) ||
    (weekdays.length > 0 &&
      sentence.some(
        (token, index) => token.lowerText === 'weekly' || isAfterRecurrenceWord(token, index),
      ))
  );
}

/** Returns the first run of weekdays, as in "Tuesday and Thursday". */
function findWeekdays(tokens: Token[]): number[] {
  const weekdays = filterTokens(tokens, 'weekday');
  const firstIndex = tokens.findIndex((token) => token.kind === 'weekday');
  return weekdays
    .filter((token, index) => tokens.indexOf(token) <= firstIndex + 2 * index + 1)
    .map((token) => token.weekday);
}

function parseStandingRule(mention: Mention): StandingRule | null {
  const { name, before, after, sentence, line } = mention;
  const isScheduleEntry =
    hasKind(sentence, 'date', 'week') || (line.period !== null && !name.isPlural);
  if (isScheduleEntry && !isRecurring(mention)) return null;

  const rest = sentence.slice(after[0] ? sentence.indexOf(after[0]) : sentence.length);
  const dueIndex = rest.findIndex((token) => token.kind === 'due');
  const isEvent = name.headNoun?.role === 'event' && !hasOneOf(after, RELEASE_WORDS);
  if (dueIndex < 0 && !isEvent && !hasKind(before, 'due')) return null;
  const details = dueIndex < 0 ? [...after, ...before] : rest.slice(dueIndex);
  const time = findToken(details, 'time')?.time ?? null;
  const weekdays = findWeekdays(details);
  return time !== null || weekdays.length > 0 ? { mention, time, weekdays } : null;
}

export function findStandingRules(mentions: Mention[]): StandingRule[] {
  return mentions.flatMap((mention) => parseStandingRule(mention) ?? []).slice(0, MAX_RULE_COUNT);
}

/** Returns the rules for the item's kind, followed by the rules for all assignments. */
function selectRules(name: ItemName, rules: StandingRule[]): StandingRule[] {
  const isForAllAssignments = ({ mention }: StandingRule): boolean =>
    name.type === 'assignment' &&
    name.headNoun?.role !== 'event' &&
    mention.name.headNoun?.family === 'assignment' &&
    !mention.name.keywords.includes('homework');
  return [
    ...rules.filter((rule) => isInstanceOf(name, rule.mention.name)),
    ...rules.filter(
      (rule) => rule.mention.name.number === null && canBeSameItem(name, rule.mention.name),
    ),
    ...rules.filter(isForAllAssignments),
  ];
}

export function findUsualTime(name: ItemName, rules: StandingRule[]): string | null {
  return selectRules(name, rules).find((rule) => rule.time !== null)?.time ?? null;
}

export function findUsualWeekdays(name: ItemName, rules: StandingRule[]): number[] | undefined {
  return selectRules(name, rules).find((rule) => rule.weekdays.length > 0)?.weekdays;
}

/** Returns the days of the dates that follow one of `words`, as in "starting Sep 4". */
function findDaysAfter(words: Set<string>, sentence: Token[]): EpochDay[] {
  return filterTokens(sentence, 'date')
    .filter((date) => {
      const precedingTokens = sentence.slice(0, sentence.indexOf(date));
      return hasOneOf(
        takeLastWhile(precedingTokens, (token) => token.kind === 'word'),
        words,
      );
    })
    .flatMap((token) => token.dates.map((date) => date.day));
}

function listSeriesDays({ mention: { sentence }, weekdays }: StandingRule, term: Term): EpochDay[] {
  // Nothing is due on the first day of the term.
  const [firstDay = term.firstDay + 1] = findDaysAfter(SERIES_START_WORDS, sentence);
  const [lastDay = term.lastDay] = [
    ...findDaysAfter(SERIES_START_WORDS, sentence).slice(1),
    ...findDaysAfter(SERIES_END_WORDS, sentence),
  ];
  const skippedDays = findDaysAfter(EXCEPTION_WORDS, sentence);
  const step = hasOneOf(sentence, ALTERNATION_WORDS) ? 2 * DAYS_PER_WEEK : DAYS_PER_WEEK;
  const endDay = Math.min(lastDay, firstDay + MAX_SERIES_DAY_COUNT);

  const days: EpochDay[] = [];
  for (const weekday of new Set(weekdays)) {
    for (let day = findWeekdayOnOrAfter(firstDay, weekday); day <= endDay; day += step) {
      if (!skippedDays.includes(day)) days.push(day);
    }
  }
  return days;
}

/** Expands each "every Friday" rule, unless the schedule already lists items of its kind. */
export function expandSeries(rules: StandingRule[], listed: Candidate[], term: Term): Candidate[] {
  const series: Candidate[] = [];
  for (const rule of rules) {
    const { mention, time } = rule;
    if (!isRecurring(mention) || hasOneOf(mention.sentence, IRREGULARITY_WORDS)) continue;
    if (mention.name.type === 'exam' || mention.name.headNoun === null) continue;
    const name = createMemberName(mention.name, null);
    const isListed = (other: Candidate): boolean =>
      canBeSameItem(other.name, name) ||
      (name.headNoun?.family === 'assignment' &&
        other.name.type === 'assignment' &&
        name.keywords.length === 1);
    if (listed.some(isListed) || series.some(isListed)) continue;
    for (const day of listSeriesDays(rule, term)) {
      const date = { day, flags: ['inferred' as const] };
      series.push({ name, date, dueTime: time, isExplicit: false, mention });
    }
  }
  return series;
}
