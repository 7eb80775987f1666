import type { Block } from '../blocks';
import { assertWithinLimit } from '../limits';
import { hasDate } from './datePatterns';
import { parseDelimitedSchedule } from './delimitedTables';
import { parseFixedWidthSchedule } from './fixedWidthTables';
import { parseInlineMarkup } from './inlineMarkup';
import {
  canBeHeading,
  findContinuations,
  isLabelledEntry,
  isTopicLabel,
  removeListMarker,
} from './lineRules';
import { convertTabbedParagraphs } from './tabbedTables';

const LINE_BREAK = /\r\n|[\n\r\f\v\u2028\u2029]/;
/** The prefix of a quoted e-mail or a Markdown block quote, but never that of "> 5%". */
const QUOTE_PREFIX = /^(?:> ?){0,9}>(?: \[!\w+\]| (?![\d.]+ ?(?:%|$))|$)/;
/** "> 140 mmHg is high", but not the quoted list item "> 1. Essay". */
const COMPARISON = /^> ?\$?\d+(?!\d|[.)] )/;
/** The YAML properties above a Markdown note. */
const FRONT_MATTER = /^---\r?\n[a-z_-]+:.{0,1000}?\n---(?=\r?\n)/s;
const MARKDOWN_HEADING = /^(#(?= +\S)|#{2,6}(?= *[^#\s]))/;
const HORIZONTAL_RULE = /^(?:={3,}|-{3,}|_{3,}|\*{3,})$/;
const TABLE_RULE = /^(?=.*-)(?=.*[|+])[-=:|+ ]+$/;
const CELL_SEPARATOR = /(?<!\\)\|/;
const LOWER_CASE_WORD = /(?:^| )(?!with|from|into|between|versus|through)\p{Ll}{4,}/u;
const MIN_BODY_LENGTH = 80;

/** A comparison cannot start a quotation, so it keeps its ">". */
function removeQuotePrefixes(lines: string[]): string[] {
  let isQuoted = false;
  return lines.map((line) => {
    isQuoted = line.startsWith('>') && (isQuoted || !COMPARISON.test(line) || hasDate(line));
    return isQuoted ? line.replace(QUOTE_PREFIX, '') : line;
  });
}

/** Splits `text` at its blank lines. */
function splitIntoLineGroups(text: string): string[][] {
  const groups: string[][] = [[]];
  for (const line of removeQuotePrefixes(text.replace(FRONT_MATTER, '').split(LINE_BREAK))) {
    if (line.trim() !== '') groups.at(-1)?.push(line.replace(/[^\S\t]/g, ' '));
    else if (groups.at(-1)?.length) groups.push([]);
  }
  assertWithinLimit(
    'blockCount',
    groups.reduce((count, lines) => count + lines.length, 0),
  );
  return groups;
}

function splitPipeRow(line: string): string[] {
  return line.replace(/^\||(?<!\\)\|$/g, '').split(CELL_SEPARATOR);
}

function isPipeRow(lines: string[], index: number): boolean {
  const hasCells = (line = ''): boolean =>
    TABLE_RULE.test(line) ||
    (/^\|.*\|$|\s\|\s|^[^(|]*[^(|\\]\|[^|]*\|/.test(line) && removeListMarker(line) === null);
  return hasCells(lines[index]) && (hasCells(lines[index - 1]) || hasCells(lines[index + 1]));
}

/** `listIndents` holds the indentation of each open list level, and is updated. */
function parseLine(rawLine: string, listIndents: number[]): Block {
  const line = rawLine.trim();
  const level = MARKDOWN_HEADING.exec(line)?.[1]?.length;
  const itemText = removeListMarker(line);
  const indent = rawLine.replaceAll('\t', '    ').search(/\S/);
  while ((listIndents.at(-1) ?? -1) >= indent) listIndents.pop();

  if (level) {
    return { type: 'heading', level, text: line.replace(/^#+| #+$/g, ''), location: null };
  }
  if (itemText === null) return { type: 'paragraph', text: rawLine, boldTerms: [], location: null };
  const depth = listIndents.push(indent) - 1;
  return { type: 'listItem', depth, text: itemText, boldTerms: [], location: null };
}

function parseLineGroup(rawLines: string[], listIndents: number[]): Block[] {
  const lines = rawLines.map((line) => line.trim());
  const continuations = findContinuations(lines);
  const blocks: Block[] = [];
  for (const [index, line] of lines.entries()) {
    const previous = blocks.at(-1);
    if (HORIZONTAL_RULE.test(line)) {
      if (previous?.type !== 'paragraph' || blocks.length > 1) continue;
      const level = line.startsWith('=') ? 1 : 2;
      blocks[0] = { type: 'heading', level, text: previous.text, location: null };
    } else if (isPipeRow(lines, index)) {
      if (TABLE_RULE.test(line)) continue;
      if (previous?.type === 'table') previous.rows.push(splitPipeRow(line));
      else blocks.push({ type: 'table', rows: [splitPipeRow(line)], location: null });
    } else {
      const block = parseLine(rawLines[index] ?? '', listIndents);
      const isContinuation =
        continuations[index] && block.type === 'paragraph' && !line.includes('\t');
      if (isContinuation && (previous?.type === 'paragraph' || previous?.type === 'listItem')) {
        previous.text += /\p{L}-$/u.test(lines[index - 1] ?? '') ? line : ` ${line}`;
      } else {
        blocks.push(block);
      }
    }
  }
  return blocks;
}

function applyInlineMarkup(block: Block): Block {
  if (block.type === 'table') {
    const rows = block.rows.map((row) => row.map((cell) => parseInlineMarkup(cell).text));
    return { ...block, rows };
  }
  const { text, boldTerms } = parseInlineMarkup(block.text);
  return block.type === 'heading' ? { ...block, text } : { ...block, text, boldTerms };
}

function isHeadingAbove(text: string, next: Block): boolean {
  const isAboveList =
    next.type === 'listItem' || (next.type === 'paragraph' && isLabelledEntry(next.text));
  if (isAboveList && isTopicLabel(text)) return true;
  const isAboveBody =
    next.type !== 'paragraph' ||
    next.text.length >= MIN_BODY_LENGTH ||
    /[.:?]$/.test(next.text.trim());
  return isAboveBody && canBeHeading(text) && !LOWER_CASE_WORD.test(text);
}

/** Plain text marks a heading by its position: a short line after a blank one, above its content. */
function promoteHeadings(groups: Block[][]): void {
  let followingBlock: Block | undefined;
  for (const group of groups.toReversed()) {
    const [first, next = followingBlock] = group;
    if (first?.type === 'paragraph' && next && isHeadingAbove(first.text.trim(), next)) {
      group[0] = { type: 'heading', level: 2, text: first.text, location: null };
    }
    followingBlock = group[0] ?? followingBlock;
  }
}

/** Parses plain text, with the Markdown that people type in notes. */
export function parseText(text: string): Block[] {
  assertWithinLimit('characterCount', text.length);
  const lineGroups = splitIntoLineGroups(text);
  const spreadsheet = parseDelimitedSchedule(lineGroups.flat());
  if (spreadsheet) return spreadsheet.map(applyInlineMarkup);

  const listIndents: number[] = [];
  const groups = lineGroups.map((lines) => {
    const blocks =
      parseFixedWidthSchedule(lines) ??
      parseDelimitedSchedule(lines) ??
      parseLineGroup(lines, listIndents);
    return convertTabbedParagraphs(blocks.map(applyInlineMarkup));
  });
  promoteHeadings(groups);
  return groups.flat();
}
