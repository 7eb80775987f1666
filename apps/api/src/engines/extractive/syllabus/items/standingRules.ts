import { assertWithinSyllabusLimit } from '../../../validation/syllabusLimits';
import { isGenericAssignment, isRoutineWork, type ItemName } from '../mentions/itemName';
import type { Mention } from '../mentions/mention';
import { canBeSameItem, isInstanceOf } from '../mentions/nameMatching';
import {
  filterTokens,
  findToken,
  getTokensBefore,
  hasKind,
  hasOneOf,
  isOneOf,
  takeWhile,
  type Token,
} from '../tokens/token';
import { CONJUNCTIONS, RECURRENCE_WORDS, RELEASE_WORDS } from '../vocabulary/words';

/** A statement about every item of a kind, such as "Homework is due on Fridays at 5 pm". */
export interface StandingRule {
  mention: Mention;
  time: string | null;
  weekdays: number[];
}

/** True for "on Fridays", "every Friday", and "weekly" or "each week" with a weekday. */
export function isRecurring({ sentence, line }: Mention): boolean {
  const weekdays = filterTokens(sentence, 'weekday');
  if (weekdays.length === 0) return false;
  const followsRecurrenceWord = (token: Token): boolean =>
    hasOneOf(getTokensBefore(sentence, token).slice(-2), RECURRENCE_WORDS);
  const isWeekly = (token: Token): boolean =>
    (token.lowerText === 'weekly' && line.period === null) ||
    (token.lowerText === 'week' && followsRecurrenceWord(token));
  return (
    weekdays.some((token) => token.isPlural || followsRecurrenceWord(token)) ||
    sentence.some(isWeekly)
  );
}

/** Returns the first run of weekdays, as in "Tuesday and Thursday". */
function findWeekdays(tokens: Token[]): number[] {
  const startIndex = tokens.findIndex((token) => token.kind === 'weekday');
  const run = takeWhile(
    tokens.slice(startIndex),
    (token) => token.kind === 'weekday' || isOneOf(token, CONJUNCTIONS),
  );
  return filterTokens(run, 'weekday').map((token) => token.weekday);
}

/** Returns the tokens that say when the item is due or takes place. */
function getTimingTokens({ name, before, after, sentence, indexInSentence }: Mention): Token[] {
  const rest = after[0] ? sentence.slice(sentence.indexOf(after[0])) : [];
  const dueIndex = rest.findIndex((token) => token.kind === 'due');
  if (dueIndex >= 0) return rest.slice(dueIndex);
  const isEvent = name.headNoun?.role === 'event' && !hasOneOf(after, RELEASE_WORDS);
  return isEvent || (indexInSentence === 0 && hasKind(before, 'due')) ? [...after, ...before] : [];
}

function parseStandingRule(mention: Mention): StandingRule | null {
  const { name, sentence, line } = mention;
  const isScheduleEntry =
    hasKind(sentence, 'date', 'week') || (line.period !== null && !name.isPlural);
  if (isScheduleEntry && !isRecurring(mention)) return null;
  const tokens = getTimingTokens(mention);
  const time = findToken(tokens, 'time')?.time ?? null;
  const weekdays = findWeekdays(tokens);
  return time !== null || weekdays.length > 0 ? { mention, time, weekdays } : null;
}

export function findStandingRules(mentions: Mention[]): StandingRule[] {
  const rules = mentions.flatMap((mention) => parseStandingRule(mention) ?? []);
  assertWithinSyllabusLimit('standingRuleCount', rules.length);
  return rules;
}

/** True if `general` is a collective name for `name`: "assignments", or "homework" for problem sets. */
export function isCollectiveName(general: ItemName, name: ItemName): boolean {
  if (isGenericAssignment(general)) return name.type !== 'exam' && name.headNoun?.role !== 'event';
  return (
    (isRoutineWork(general) && isRoutineWork(name)) ||
    (general.isPlural && general.type !== 'exam' && general.headNoun === name.headNoun)
  );
}

/** Returns the rules that apply to `name`, the most specific first. */
function selectRules(name: ItemName, rules: StandingRule[]): StandingRule[] {
  return [
    ...rules.filter(({ mention }) => isInstanceOf(name, mention.name)),
    ...rules.filter(({ mention }) => canBeSameItem(name, mention.name)),
    ...rules.filter(({ mention }) => isCollectiveName(mention.name, name)),
  ];
}

export function findUsualTime(name: ItemName, rules: StandingRule[]): string | null {
  return selectRules(name, rules).find((rule) => rule.time !== null)?.time ?? null;
}

export function findUsualWeekdays(name: ItemName, rules: StandingRule[]): number[] | undefined {
  return selectRules(name, rules).find((rule) => rule.weekdays.length > 0)?.weekdays;
}
