import {
  DAYS_PER_WEEK,
  findWeekdayOnOrAfter,
  type EpochDay,
  type Term,
} from '../../../syllabusDates';
import { assertWithinSyllabusLimit } from '../../../validation/syllabusLimits';
import { createMemberName } from '../mentions/itemName';
import { canBeSameItem, isFinalExam } from '../mentions/nameMatching';
import type { Line } from '../schedule/line';
import {
  filterTokens,
  findToken,
  getTokensBefore,
  hasOneOf,
  takeLastWhile,
  type Token,
} from '../tokens/token';
import {
  ALTERNATION_WORDS,
  BREAK_WORDS,
  EXCEPTION_WORDS,
  IRREGULARITY_WORDS,
  SERIES_END_WORDS,
  SERIES_START_WORDS,
} from '../vocabulary/words';
import type { Candidate } from './candidate';
import { isCollectiveName, isRecurring, type StandingRule } from './standingRules';

/** Bounds a series in a term that lasts for years. */
const MAX_SERIES_DAY_COUNT = 366;

/** Returns the days of the dates that follow one of `words`, as in "starting Sep 4". */
function findDaysAfter(words: Set<string>, sentence: Token[]): EpochDay[] {
  const getLabel = (date: Token): Token[] =>
    takeLastWhile(getTokensBefore(sentence, date), (token) => token.kind === 'word');
  return filterTokens(sentence, 'date')
    .filter((token) => hasOneOf(getLabel(token), words))
    .flatMap((token) => token.dates.map((date) => date.day));
}

/** Returns the first and last day of each holiday and break. */
function findBreaks(lines: Line[]): Term[] {
  return lines
    .filter((line) => hasOneOf(line.tokens, BREAK_WORDS))
    .flatMap(({ tokens, period }) => {
      const dates = findToken(tokens, 'date')?.dates ?? [period?.first, period?.last];
      const [first, last] = [dates[0], dates.at(-1)];
      return first && last ? [{ firstDay: first.day, lastDay: last.day }] : [];
    });
}

function listSeriesDays({ mention: { sentence }, weekdays }: StandingRule, term: Term): EpochDay[] {
  // Nothing is due on the first day of the term. "From Sep 4 to Dec 4" gives both ends.
  const [firstDay = term.firstDay + 1, rangeEnd = term.lastDay] = findDaysAfter(
    SERIES_START_WORDS,
    sentence,
  );
  const [lastDay = rangeEnd] = findDaysAfter(SERIES_END_WORDS, sentence);
  const endDay = Math.min(lastDay, firstDay + MAX_SERIES_DAY_COUNT);
  const skippedDays = findDaysAfter(EXCEPTION_WORDS, sentence);
  const step = hasOneOf(sentence, ALTERNATION_WORDS) ? 2 * DAYS_PER_WEEK : DAYS_PER_WEEK;

  const days: EpochDay[] = [];
  for (const weekday of new Set(weekdays)) {
    for (let day = findWeekdayOnOrAfter(firstDay, weekday); day <= endDay; day += step) {
      if (!skippedDays.includes(day)) days.push(day);
    }
  }
  return days;
}

function definesSeries({ mention }: StandingRule): boolean {
  const { name, sentence } = mention;
  if (name.type === 'exam' || name.headNoun === null) return false;
  return isRecurring(mention) && !hasOneOf(sentence, IRREGULARITY_WORDS);
}

/**
 * Expands each "every Friday" rule up to the final exam, without the breaks, unless the schedule
 * already lists items of that kind.
 */
export function expandSeries(
  rules: StandingRule[],
  listedItems: Candidate[],
  lines: Line[],
  term: Term,
): Candidate[] {
  const finalExamDay = listedItems.find(({ name }) => isFinalExam(name))?.date?.day;
  const breaks = findBreaks(lines);
  if (finalExamDay !== undefined && finalExamDay > term.firstDay) {
    breaks.push({ firstDay: finalExamDay, lastDay: term.lastDay });
  }
  const isClassDay = (day: EpochDay): boolean =>
    !breaks.some(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

  const series: Candidate[] = [];
  for (const rule of rules.filter(definesSeries)) {
    const { mention, time: dueTime } = rule;
    const isOfKind = ({ name }: Candidate): boolean =>
      canBeSameItem(name, mention.name) || isCollectiveName(mention.name, name);
    if (listedItems.some(isOfKind) || series.some(isOfKind)) continue;
    const name = createMemberName(mention.name, null);
    for (const day of listSeriesDays(rule, term).filter(isClassDay)) {
      series.push({
        name,
        date: { day, flags: ['inferred'] },
        dueTime,
        isExplicit: false,
        mention,
      });
    }
    assertWithinSyllabusLimit('itemCount', listedItems.length + series.length);
  }
  return series;
}
