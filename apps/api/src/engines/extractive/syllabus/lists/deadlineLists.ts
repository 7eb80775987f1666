import {
  capitalizeInitial,
  createItemName,
  isSpecificName,
  LOWERCASE_INITIAL,
  type ItemName,
} from '../mentions/itemName';
import type { Mention } from '../mentions/mention';
import { canBeTitle, MAX_TITLE_WORD_COUNT, omitDestination } from '../mentions/nameSpans';
import { findNounSpans } from '../mentions/nounSpans';
import { findSentenceMentions } from '../mentions/sentenceMentions';
import { isColumnLabel } from '../schedule/labels';
import { MAX_LINE_SNIPPET_LENGTH, type Line } from '../schedule/line';
import { DIGIT } from '../tokens/numbers';
import { hasKind, hasOneOf, isOneOf, type Token } from '../tokens/token';
import { NOTE_LABEL } from '../vocabulary/phrases';
import {
  ADMINISTRATIVE_WORDS,
  MEETING_WORDS,
  PREPARATION_VERBS,
  RELEASE_WORDS,
  SESSION_WORDS,
  SUBTITLE_SEPARATORS,
} from '../vocabulary/words';
import {
  hasDay,
  isTitleLine,
  isValueLine,
  readInlineEntries,
  readStackedEntries,
  type ListEntry,
} from './listEntries';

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
  const isRow = ({ kind, tokens }: Line): boolean => kind === 'cell' || hasDay(tokens);
  const isField = (line: Line): boolean =>
    line.kind !== 'cell' && (isValueLine(line) || isTitleLine(line));
  return [
    ...findRuns(lines, isRow).map((run) => ({
      lines: run,
      entries: run.flatMap(readInlineEntries),
    })),
    ...findRuns(
      lines.filter((line) => !isHeaderLine(line)),
      isField,
    ).map((run) => ({ lines: run, entries: readStackedEntries(run) })),
  ];
}

function hasItemCue({ values }: ListEntry): boolean {
  return hasKind(values, 'due', 'percent', 'points');
}

/** False for "Fall break", "HW 3 out" and "Review for Exam 1". */
function canBeItem(entry: ListEntry): boolean {
  const { title, line } = entry;
  if (hasOneOf(title, ADMINISTRATIVE_WORDS) || isOneOf(title[0], PREPARATION_VERBS)) return false;
  if (hasItemCue(entry)) return true;
  if (hasOneOf(title, RELEASE_WORDS, MEETING_WORDS, SESSION_WORDS)) return false;
  return hasKind(title, 'noun')
    ? title.length <= MAX_TITLE_WORD_COUNT && findSentenceMentions(title, line).length > 0
    : canBeTitle(title);
}

function countWordedLines(lines: Line[]): number {
  return lines.filter((line) => !isValueLine(line) && !NOTE_LABEL.test(line.label)).length;
}

function isDeadlineList({ lines, entries }: List, documentLineCount: number): boolean {
  if (lines.length === documentLineCount && entries.every(hasItemCue)) return true;
  const evidentItems = entries
    .filter((entry) => hasItemCue(entry) || hasKind(entry.title, 'noun'))
    .filter(canBeItem);
  const entryCount = Math.max(entries.length, countWordedLines(lines));
  return evidentItems.length >= Math.max(MIN_ITEM_COUNT, entryCount / 2);
}

/** Of "Oct 1: Essay 2" and "Oct 8: Essay 2 due", the first is the day when it is handed out. */
function omitReleases({ entries }: List): ListEntry[] {
  const getKey = ({ title }: ListEntry): string => title.map((token) => token.lowerText).join();
  const isDue = ({ values }: ListEntry): boolean => hasKind(values, 'due');
  const dueKeys = new Set(entries.filter(isDue).map(getKey));
  return entries.filter((entry) => isDue(entry) || !dueKeys.has(getKey(entry)));
}

/** Omits the note in "Essay (4 pages)" and "Essay - bring a copy". */
function omitNote(title: Token[]): Token[] {
  const noteIndex = title.findIndex(
    (token, index) =>
      token.text === '(' ||
      (index > 0 && RELEASE_WORDS.has(token.text)) ||
      (isOneOf(token, SUBTITLE_SEPARATORS) && LOWERCASE_INITIAL.test(title[index + 1]?.text ?? '')),
  );
  return noteIndex < 0 ? title : title.slice(0, noteIndex);
}

/** The name around the noun identifies the item, and the list's own words are its title. */
function createEntryName({ title, line }: ListEntry): ItemName {
  const [span] = findNounSpans(title);
  const name = createItemName(title.slice(span?.start, span?.end));
  const mainTokens = omitDestination(omitNote(title));
  // The words after "Exam 1" say what it covers.
  const isComplete = span?.start === 0 && name.type !== 'assignment' && isSpecificName(name);
  if (isComplete || (span && span.end - span.start >= mainTokens.length)) return name;
  const text = line.text.slice(title[0]?.start, mainTokens.at(-1)?.end);
  return {
    ...name,
    title: capitalizeInitial(text.replace(' #', ' ')),
    keywords: createItemName(mainTokens).keywords,
  };
}

function createEntryMention(entry: ListEntry): Mention {
  const { title, values, line } = entry;
  const isAloneInLine = line.text.length <= MAX_LINE_SNIPPET_LENGTH;
  const snippet = isAloneInLine ? line.text : line.text.slice(title[0]?.start, title.at(-1)?.end);
  return {
    name: createEntryName(entry),
    before: [],
    after: values,
    indexInSentence: 0,
    isLastInSentence: true,
    sentence: [...title, ...values],
    line: { snippet, ...line, label: 'Due' },
  };
}

/**
 * In a list of titles and dates where most entries are evidently items, the others are items too,
 * whatever their words. Returns the mentions of each line of such a list.
 */
export function findListedMentions(lines: Line[]): Map<Line, Mention[]> {
  const entries = findLists(lines)
    .filter((list) => isDeadlineList(list, lines.length))
    .flatMap(omitReleases)
    .filter((entry) => canBeItem(entry) && findNounSpans(entry.title).length <= 1);

  const mentionsByLine = new Map<Line, Mention[]>();
  for (const entry of entries) {
    const mentions = mentionsByLine.get(entry.line) ?? [];
    mentions.push(createEntryMention(entry));
    mentionsByLine.set(entry.line, mentions);
    for (const line of entry.valueLines) mentionsByLine.set(line, []);
  }
  return mentionsByLine;
}
