import type { Block, HeadingBlock, TableBlock } from '../../../../documents/blocks';
import type { Passage } from '../../../studyEngine';
import { assertWithinSyllabusLimit } from '../../../validation/syllabusLimits';
import { detectDateContext } from '../tokens/dateOrder';
import type { DateContext } from '../tokens/dates';
import { DIGIT } from '../tokens/numbers';
import { isProse } from '../tokens/sentences';
import { hasKind, hasWord, omitWords, takeWhile, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { PRINT_HEADER } from '../vocabulary/courseSites';
import {
  ASSIGNMENT_LABEL,
  DUE_LABEL,
  OPTIONAL_LABEL,
  POLICY_HEADING,
  READING_LABEL,
} from '../vocabulary/phrases';
import { FUNCTION_WORDS, GENERIC_WORDS, MODIFIERS } from '../vocabulary/words';
import type { Line, Period } from './line';
import { getEntryPrefix } from './periods';
import type { ScheduleCursor } from './scheduleCursor';
import { TableReader } from './tableLines';

const MAX_LINES_UNDER_DATE = 30;
const MAX_LINES_UNDER_PENDING_DATE = 2;
const MAX_LABEL_TOKEN_COUNT = 6;
const MAX_POLICY_LABEL_TOKEN_COUNT = 3;
const MIN_SECTION_TEXT_LENGTH = 120;
const LIST_LABELS = [DUE_LABEL, ASSIGNMENT_LABEL, READING_LABEL, OPTIONAL_LABEL];

type TextBlock = Exclude<Block, TableBlock>;

/** A line that starts with a date, which applies to the lines below it. */
interface DatedEntry {
  /** Null for "TBA" and "finals week". */
  period: Period | null;
  /** 0 if the line is not a heading. */
  headingLevel: number;
  lastBlockIndex: number;
}

/** True for a line such as "Readings:" or "Due this week", which names no item itself. */
function isListLabel(text: string, tokens: Token[]): boolean {
  if (tokens.length > MAX_LABEL_TOKEN_COUNT || DIGIT.test(text)) return false;
  const isLabel = (candidate: string): boolean =>
    LIST_LABELS.some((pattern) => pattern.test(candidate));
  const words = omitWords(tokens, GENERIC_WORDS, FUNCTION_WORDS, MODIFIERS).filter(
    (token) => token.kind !== 'punctuation',
  );
  return isLabel(text) && (text.endsWith(':') || words.every((word) => isLabel(word.text)));
}

/** True for "Grading" as a heading, or as the label that starts a paragraph. */
function startsPolicy(block: TextBlock, tokens: Token[]): boolean {
  const label = takeWhile(tokens, (token) => token.text !== ':');
  if (label.at(-1)?.lowerText === 'due') return false;
  if (block.type !== 'heading' && label.length > MAX_POLICY_LABEL_TOKEN_COUNT) return false;
  return POLICY_HEADING.test(block.text.slice(0, label.at(-1)?.end));
}

class LineReader {
  private readonly tableReader: TableReader;
  private entry: DatedEntry | null = null;
  private label = '';
  private isAfterPercentage = false;

  constructor(
    private readonly blocks: Block[],
    private readonly cursor: ScheduleCursor,
    private readonly context: DateContext,
  ) {
    this.tableReader = new TableReader(cursor, context);
  }

  readBlock(block: Block, blockIndex: number, passage: Passage): Line[] {
    if (this.entry && blockIndex > this.entry.lastBlockIndex) this.entry = null;
    if (block.type !== 'table') return [this.readText(block, blockIndex, passage)];
    const lines = this.tableReader.readTable(block, passage, this.entry?.period ?? null);
    this.entry = null;
    this.label = '';
    return lines;
  }

  /** Distinguishes a new section from a bold topic or deadline inside a schedule. */
  private startsSection(heading: HeadingBlock, blockIndex: number): boolean {
    if (DUE_LABEL.test(heading.text) && DIGIT.test(heading.text)) return false;
    if (heading.level < (this.entry?.headingLevel ?? 0)) return true;
    const next = this.blocks[blockIndex + 1];
    return (
      next?.type === 'paragraph' &&
      next.text.length >= MIN_SECTION_TEXT_LENGTH &&
      !heading.text.toLowerCase().endsWith('due') &&
      isProse(tokenize(next.text.slice(0, MIN_SECTION_TEXT_LENGTH), this.context))
    );
  }

  private closeFinishedEntry(block: TextBlock, tokens: Token[], blockIndex: number): void {
    const isAboutGrades = this.isAfterPercentage || hasWord(tokens, 'grade');
    const isGradeList = isAboutGrades && hasKind(tokens, 'percent') && !hasKind(tokens, 'due');
    this.isAfterPercentage = hasKind(tokens, 'percent');
    const isSection = block.type === 'heading' && this.startsSection(block, blockIndex);
    if (isGradeList || isSection || startsPolicy(block, tokens)) {
      this.entry = null;
      this.tableReader.startTable([]);
    }
  }

  private readEntry(
    block: TextBlock,
    line: Pick<Line, 'kind' | 'text' | 'tokens'>,
    blockIndex: number,
  ): DatedEntry | null {
    const period = this.cursor.readPeriod({
      ...line,
      label: '',
      weekday: null,
      isInDateColumn: false,
    });
    if (!period && !hasKind(getEntryPrefix(line.tokens), 'undated')) return null;
    return {
      period,
      headingLevel: block.type === 'heading' ? block.level : 0,
      lastBlockIndex: blockIndex + (period ? MAX_LINES_UNDER_DATE : MAX_LINES_UNDER_PENDING_DATE),
    };
  }

  private readText(block: TextBlock, blockIndex: number, passage: Passage): Line {
    const { text } = block;
    const kind = block.type === 'heading' ? 'heading' : 'text';
    const tokens = tokenize(text, this.context);
    this.closeFinishedEntry(block, tokens, blockIndex);
    const ownEntry = this.readEntry(block, { kind, text, tokens }, blockIndex);
    this.entry = ownEntry ?? this.entry;

    const isLabel = isListLabel(text, tokens);
    const hasOwnLabel = tokens[1]?.text === ':' || text.endsWith(':');
    const label = ownEntry || kind === 'heading' || isLabel || hasOwnLabel ? '' : this.label;
    this.label = isLabel ? text : label;
    return {
      kind,
      text,
      tokens,
      label,
      passage,
      period: this.entry?.period ?? null,
      isPeriodInherited: !ownEntry,
      isDatePending: this.entry?.period === null,
    };
  }
}

/** Flattens the document into tokenized lines, each with the period of its row or dated heading. */
export function readLines(passages: Passage[], cursor: ScheduleCursor): Line[] {
  const fullText = passages.map(({ heading, text }) => `${heading ?? ''}\n${text}`).join('\n');
  assertWithinSyllabusLimit('characterCount', fullText.length);
  const context = detectDateContext(fullText, cursor.term);
  const sources = passages.flatMap((passage) =>
    passage.blocks
      .filter((block) => block.type === 'table' || !PRINT_HEADER.test(block.text))
      .map((block) => ({ block, passage })),
  );
  const blocks = sources.map(({ block }) => block);
  const reader = new LineReader(blocks, cursor, context);
  return sources.flatMap(({ block, passage }, index) => reader.readBlock(block, index, passage));
}
