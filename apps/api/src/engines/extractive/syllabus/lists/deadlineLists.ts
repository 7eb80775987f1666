import type { Mention } from '../mentions/mention';
import { canBeTitle, MAX_TITLE_WORD_COUNT } from '../mentions/nameSpans';
import { findNounSpans } from '../mentions/nounSpans';
import { findSentenceMentions } from '../mentions/sentenceMentions';
import { isColumnLabel } from '../schedule/labels';
import type { Line } from '../schedule/line';
import { DIGIT } from '../tokens/numbers';
import { hasKind, hasOneOf, isOneOf } from '../tokens/token';
import { NOTE_LABEL } from '../vocabulary/phrases';
import {
  ADMINISTRATIVE_WORDS,
  MEETING_WORDS,
  PREPARATION_VERBS,
  RELEASE_WORDS,
  SESSION_WORDS,
} from '../vocabulary/words';
import { createEntryMention, omitNote } from './entryMentions';
import { readInlineEntries } from './inlineEntries';
import { hasDay, hasItemCue, isConventionalName, isValueLine, type ListEntry } from './listEntry';
import { readRowEntries } from './rowEntries';
import { isTitleLine, readStackedEntries } from './stackedEntries';

const MIN_ITEM_COUNT = 2;

interface List {
  lines: Line[];
  entries: ListEntry[];
}

/** True for a line such as "Assignment" or "Weight", above the cells of a copied table. */
function isHeaderLine({ text, tokens }: Line): boolean {
  return tokens.length === 1 && !DIGIT.test(text) && isColumnLabel(text);
}

/** Returns the runs of consecutive lines that satisfy `predicate`. */
function findRuns(lines: Line[], predicate: (line: Line) => boolean): Line[][] {
  const runs: Line[][] = [[]];
  for (const line of lines) {
    if (predicate(line)) runs.at(-1)?.push(line);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

function findLists(lines: Line[]): List[] {
  const isRow = ({ kind, period, tokens }: Line): boolean =>
    kind === 'cell' || period !== null || hasDay(tokens);
  const isField = (line: Line): boolean =>
    line.kind !== 'cell' && (isValueLine(line) || isTitleLine(line));
  const bodyLines = lines.filter((line) => !isHeaderLine(line));
  const inlineLists = findRuns(lines, isRow).map((run) => ({
    lines: run,
    entries: run.flatMap(readInlineEntries),
  }));
  const stackedLists = findRuns(bodyLines, isField).map((run) => ({
    lines: run,
    entries: readStackedEntries(run),
  }));
  return [...inlineLists, ...stackedLists];
}

/** False for "Fall break", "HW 3 out" and "Review for Exam 1". */
function canBeItem({ title, values, line, valueLines }: ListEntry): boolean {
  const hasDueLine = valueLines.some(({ tokens }) => hasKind(tokens, 'due'));
  if (hasDueLine || hasKind(values, 'percent', 'points')) return true;
  if (hasOneOf(title, ADMINISTRATIVE_WORDS) || isOneOf(title[0], PREPARATION_VERBS)) return false;
  if (hasKind(values, 'due') || isConventionalName(title)) return true;
  if (hasOneOf(title, RELEASE_WORDS, MEETING_WORDS) || isOneOf(title[0], SESSION_WORDS))
    return false;
  return hasKind(title, 'noun')
    ? title.length <= MAX_TITLE_WORD_COUNT && findSentenceMentions(title, line).length > 0
    : canBeTitle(title);
}

/** Counts the lines that could be a topic. A remark below the last date is not one. */
function countTitleLines(lines: Line[]): number {
  const lastIndex = lines.findLastIndex(({ kind, tokens }) => kind === 'cell' || hasDay(tokens));
  return lines
    .slice(0, lastIndex + 1)
    .filter((line) => !isValueLine(line) && !NOTE_LABEL.test(line.label)).length;
}

function isDeadlineList({ lines, entries }: List, documentLineCount: number): boolean {
  const isWholeDocument = lines.length === documentLineCount;
  if (entries.length < MIN_ITEM_COUNT) return isWholeDocument && entries.every(hasItemCue);
  const evidentItems = entries
    .filter((entry) => hasItemCue(entry) || hasKind(omitNote(entry.title), 'noun'))
    .filter(canBeItem);
  const entryCount = Math.max(entries.length, countTitleLines(lines));
  return evidentItems.length >= Math.max(isWholeDocument ? 1 : MIN_ITEM_COUNT, entryCount / 2);
}

function findDeadlineLists(lines: Line[]): List[] {
  const entries = readRowEntries(lines);
  if (entries.length > 0) return [{ lines, entries }];
  return findLists(lines).filter((list) => isDeadlineList(list, lines.length));
}

/** Of "Oct 1: Essay 2" and "Oct 8: Essay 2 due", the first is the day when it is handed out. */
function omitReleases({ entries }: List): ListEntry[] {
  const getKey = ({ title }: ListEntry): string => title.map((token) => token.lowerText).join();
  const isDue = ({ values }: ListEntry): boolean => hasKind(values, 'due');
  const dueKeys = new Set(entries.filter(isDue).map(getKey));
  return entries.filter((entry) => isDue(entry) || !dueKeys.has(getKey(entry)));
}

/**
 * In a list of titles and dates where most entries are evidently items, the others are items too,
 * whatever their words. Returns the mentions of each line of such a list.
 */
export function findListedMentions(lines: Line[]): Map<Line, Mention[]> {
  const entries = findDeadlineLists(lines).flatMap(omitReleases).filter(canBeItem);
  // A title with several names is left to the rules for sentences, with the rest of its line.
  const compoundLines = new Set(
    entries.filter(({ title }) => findNounSpans(title).length > 1).map(({ line }) => line),
  );

  const mentionsByLine = new Map<Line, Mention[]>();
  for (const entry of entries.filter(({ line }) => !compoundLines.has(line))) {
    const mentions = mentionsByLine.get(entry.line) ?? [];
    mentions.push(createEntryMention(entry));
    mentionsByLine.set(entry.line, mentions);
    for (const line of entry.valueLines) mentionsByLine.set(line, []);
  }
  return mentionsByLine;
}
