import type { Block, HeadingBlock, TableBlock } from '../../../../documents/blocks';
import type { Passage } from '../../../studyEngine';
import type { DateContext } from '../tokens/dates';
import { isProse } from '../tokens/sentences';
import { hasKind, isOneOf, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import {
  ASSIGNMENT_LABEL,
  DUE_LABEL,
  OPTIONAL_LABEL,
  POLICY_HEADING,
  READING_LABEL,
} from '../vocabulary/phrases';
import { FUNCTION_WORDS, GENERIC_WORDS } from '../vocabulary/words';
import type { Line, Period } from './line';
import { getEntryPrefix, type ScheduleCursor } from './periods';
import { TableReader } from './tableLines';

const MAX_LINES_UNDER_DATE = 30;
const MAX_LABEL_TOKEN_COUNT = 6;
const MIN_SECTION_TEXT_LENGTH = 120;
const LIST_LABELS = [DUE_LABEL, ASSIGNMENT_LABEL, READING_LABEL, OPTIONAL_LABEL];

/** A dated line, whose period applies to the lines below it. */
interface DatedEntry {
  period: Period;
  /** 0 if the line is not a heading. */
  headingLevel: number;
  blockIndex: number;
}

/** True for a line such as "Readings:" or "Due this week", which names no item itself. */
function isListLabel(tokens: Token[]): boolean {
  const isLabelWord = ({ text }: Token): boolean =>
    !/\d/.test(text) && LIST_LABELS.some((pattern) => pattern.test(text));
  const isFiller = (token: Token): boolean =>
    token.kind === 'punctuation' || isOneOf(token, GENERIC_WORDS) || isOneOf(token, FUNCTION_WORDS);
  if (tokens.length > MAX_LABEL_TOKEN_COUNT) return false;
  if (tokens.at(-1)?.text === ':') return !hasKind(tokens, 'date');
  return tokens.some(isLabelWord) && tokens.every((token) => isLabelWord(token) || isFiller(token));
}

class LineReader {
  private readonly tableReader: TableReader;
  private entry: DatedEntry | null = null;
  private label = '';

  constructor(
    private readonly blocks: Block[],
    private readonly cursor: ScheduleCursor,
    private readonly context: DateContext,
  ) {
    this.tableReader = new TableReader(cursor, context);
  }

  readBlock(block: Block, blockIndex: number, passage: Passage): Line[] {
    if (this.entry && blockIndex - this.entry.blockIndex > MAX_LINES_UNDER_DATE) this.entry = null;
    if (block.type !== 'table') return [this.readText(block, blockIndex, passage)];
    const lines = this.tableReader.readTable(block, passage, this.entry?.period ?? null);
    this.entry = null;
    this.label = '';
    return lines;
  }

  /** Distinguishes a new section from a bold topic or deadline inside a schedule. */
  private startsSection(heading: HeadingBlock, blockIndex: number): boolean {
    if (heading.level < (this.entry?.headingLevel ?? 0)) return true;
    if (POLICY_HEADING.test(heading.text)) return true;
    const next = this.blocks[blockIndex + 1];
    return (
      next?.type === 'paragraph' &&
      next.text.length >= MIN_SECTION_TEXT_LENGTH &&
      !DUE_LABEL.test(heading.text) &&
      isProse(tokenize(next.text.slice(0, MIN_SECTION_TEXT_LENGTH), this.context))
    );
  }

  private readText(block: Exclude<Block, TableBlock>, blockIndex: number, passage: Passage): Line {
    const isHeading = block.type === 'heading';
    const tokens = tokenize(block.text, this.context);
    const line = { kind: isHeading ? 'heading' : 'text', text: block.text, tokens } as const;
    if (isHeading && this.startsSection(block, blockIndex)) {
      this.entry = null;
      this.tableReader.startTable([]);
    }
    if (hasKind(getEntryPrefix(tokens), 'undated')) this.entry = null;

    const period = this.cursor.readPeriod({ ...line, label: '' });
    if (period) this.entry = { period, headingLevel: isHeading ? block.level : 0, blockIndex };

    const hasOwnLabel = tokens[1]?.text === ':';
    if (period || isHeading || hasOwnLabel || isListLabel(tokens)) this.label = '';
    const { label } = this;
    if (isListLabel(tokens)) this.label = block.text;
    return { ...line, label, period: this.entry?.period ?? null, passage };
  }
}

/** Flattens the document into tokenized lines, each with the period of its row or dated heading. */
export function readLines(
  passages: Passage[],
  cursor: ScheduleCursor,
  context: DateContext,
): Line[] {
  const sources = passages.flatMap((passage) =>
    passage.blocks.map((block) => ({ block, passage })),
  );
  const blocks = sources.map(({ block }) => block);
  const reader = new LineReader(blocks, cursor, context);
  return sources.flatMap(({ block, passage }, index) => reader.readBlock(block, index, passage));
}
