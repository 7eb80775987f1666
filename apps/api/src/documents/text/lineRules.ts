import { DATE, MONTH } from './datePatterns';

const MAX_HEADING_LENGTH = 90;
const MIN_WRAP_WIDTH = 60;
/** Narrower lines, as pasted from a column, count as wrapped only if they end a sentence. */
const MIN_COLUMN_WIDTH = 30;
const MAX_WRAP_WIDTH = 135;
const FULL_LINE_RATIO = 0.8;

const NUMBERED_ENTRY = /^\p{Lu}\p{L}+\.?(?: \p{L}+)? #?\d{1,2}\b/u;
const LABELLED_ENTRY = /^[^\s:.,]+(?: [^\s:.,]+){0,3}(?::| [-–—=])(?: |$)/;
const DEFINITION_ENTRY = /^(?:\p{L}{2,} ){1,4}(?:=|->|→) /u;
const SECTION_LABEL = /^(?:chapter|unit|part|section|lecture|lesson|module) [\dIVX.]+:/i;
const UNFINISHED_ENDING = /(?:,|\s(?:a|an|and|are|at|by|for|from|in|is|of|on|or|the|to|with))$/;
const SENTENCE_ENDING = /[.!?:]["”)]?$/;
const LIST_MARKER = /^(?:[-*+–—]\s+(?:\[[ xX]\]\s+)?|[•◦▪▫‣·●○■□➢➤\uf0a7\uf0b7]\s*)(?=\S)/;
const LIST_NUMBER = /^(?:\d{1,2}[.)]|\(\d{1,2}\)|\(?[a-z]\))\s+(?=\S)/;
const MONTH_AT_START = new RegExp(String.raw`^${MONTH}\b(?!\.? \d{1,2}\b)`, 'i');

/** Returns the text after the bullet or number, or null if `line` is not a list item. */
export function removeListMarker(line: string): string | null {
  if (LIST_MARKER.test(line)) return line.replace(LIST_MARKER, '');
  const text = line.replace(LIST_NUMBER, '');
  // "12. March" is a date.
  return text === line || MONTH_AT_START.test(text) ? null : text;
}

/** False for a sentence, a dated entry and a "label: value" pair, whatever their formatting. */
export function canBeHeading(text: string): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    /^(?:[\d.]+ )?\p{Lu}\p{L}*(?!\d)/u.test(text) &&
    !/[.,;!]$|[\t=→%@]|: ./.test(text.replace(SECTION_LABEL, '')) &&
    !DATE.test(text)
  );
}

export function isLabelledEntry(line: string): boolean {
  return LABELLED_ENTRY.test(line.trim());
}

/** A few words in any case, as a student writes above a list in their notes. */
export function isTopicLabel(text: string): boolean {
  return (
    /^\p{L}[\p{L}\d'’/&-]*(?: (?:&|[\p{L}\d][\p{L}\d'’/-]*)){0,4}$/u.test(text) && !DATE.test(text)
  );
}

function startsEntry(line: string, previousLine: string): boolean {
  const dateIndex = line.search(DATE);
  if (dateIndex === 0 || NUMBERED_ENTRY.test(line) || DEFINITION_ENTRY.test(line)) return true;
  if (/^\p{Ll}/u.test(line)) {
    return [LABELLED_ENTRY, DATE].some((entry) => entry.test(line) && entry.test(previousLine));
  }
  return dateIndex > 0 || LABELLED_ENTRY.test(line);
}

/**
 * Returns, for each of the consecutive `lines`, whether it continues the previous line. Prose that
 * was wrapped at a fixed width continues; the entries of a schedule or glossary do not.
 */
export function findContinuations(lines: string[]): boolean[] {
  const width = lines.reduce((maxLength, line) => Math.max(maxLength, line.length), 0);
  const isProse = /[.!?]["”)]?$/.test(lines.at(-1) ?? '')
    ? width >= MIN_COLUMN_WIDTH
    : width >= MIN_WRAP_WIDTH &&
      lines.some((line) => /^\P{L}*\p{Lu}/u.test(line) && line.length >= FULL_LINE_RATIO * width);
  if (!isProse || width > MAX_WRAP_WIDTH) return lines.map(() => false);

  let isInWrappedParagraph = false;
  return lines.map((line, index) => {
    const previousLine = lines[index - 1] ?? '';
    const firstWordLength = line.search(/\s|$/);
    const isAfterFullLine =
      index > 0 && previousLine.length + firstWordLength >= FULL_LINE_RATIO * width;
    const isInSentence = /^[\p{Ll}(]/u.test(line) && !SENTENCE_ENDING.test(previousLine);
    const isUnfinished =
      UNFINISHED_ENDING.test(previousLine) && !(DATE.test(previousLine) && DATE.test(line));
    isInWrappedParagraph =
      isAfterFullLine &&
      (isUnfinished ||
        ((isInSentence || isInWrappedParagraph) && !startsEntry(line, previousLine)));
    return isInWrappedParagraph;
  });
}
