import { getRowText, type Block } from '../../../../documents/blocks';
import { createCitation } from '../../../citations';
import { flatMapYielding } from '../../../collections';
import type { Citation, Passage } from '../../../studyEngine';
import { getHeadingSubject } from '../../../titles';
import { splitSentences, type Sentence } from '../text/sentences';
import { splitLabel, type Entry } from './labels';

const OBJECTIVES_HEADING =
  /^(?:(?:learning|chapter|lesson|course) (?:objective|outcome|goal)|objectives$)/i;
const NON_CONTENT_HEADING =
  /^(?:agenda|outline|(?:table of )?contents|announcements?|logistics|administrivia|housekeeping|reminders|(?:acknowledge?ments|image credits)\b.*|references?|sources|readings?|icebreaker|bibliography|works cited|further reading|homework|assignments?|to[ -]?do|(?:final |term )?(?:paper|essay|project)(?: \d)?|exercises|next (?:time|week|class)|(?:any )?questions\?|thank you!?)$/i;
const EXAMPLE_LABEL =
  /^(?:an? |worked |class )?(?:examples?|ex\b|exercise|activity|practice (?:problem|exercise)|proof:?$|solution:?$)/i;
const CAPTION = /^(?:Figure|Fig\.|Table|Exhibit) \d+(?:\.\d+)?[.:]?(?: [\p{Lu}(“]|$)/u;
const PAGE_FOOTER = /\t\d+$/;
const ENUMERATOR =
  /^(?:[-–•*▸\p{Extended_Pictographic}]\uFE0F?|\d{1,2}[.)]|\(?[a-z]\)|[a-z]\.|\([ivx]+\)) |^\d{1,2}\.(?=\p{Lu}\p{Ll})/u;
const BOLD_TERM_FRAME = /^(?:called|[Tt]he) |(?:, or | \().*|[\s.,:;–—-]+$/g;
/** Deeper than every heading level. */
const PARAGRAPH_DEPTH = 10;
const MIN_PROSE_LENGTH = 200;
const MAX_BOLD_TERM_LENGTH = 60;

interface LineContent {
  type: Block['type'];
  /** Verbatim, for citations. */
  source: string;
  /** Without numbering. Empty for a heading that names no subject. */
  text: string;
  boldTerms: string[];
  depth: number;
  isSpeakerNote?: boolean;
  /** For a table row: its cells, and those of the table's first row. */
  row?: { cells: string[]; firstRowCells: string[] };
}

/** A heading, paragraph, list item or table row, in the tree that their nesting forms. */
export interface Line extends LineContent {
  /** The position in the material. */
  index: number;
  /** Empty for a table row. */
  sentences: Sentence[];
  /** The two parts of "label: text", or of a table row with two cells. */
  entry: Entry | null;
  next?: Line;
  parent: Line | undefined;
  children: Line[];
  passage: Passage;
}

/** Something that was found in a line. `source` is the verbatim part of the line that shows it. */
export interface Finding {
  source: string;
  line: Line;
}

export function citeFinding({ line, source }: Finding): Citation {
  return createCitation(line.passage, source);
}

/** True for running text, as opposed to a bullet or a line of notes. */
export function isProse({ type, text }: LineContent): boolean {
  return type === 'paragraph' && text.length >= MIN_PROSE_LENGTH;
}

/** A capital after a line break starts a new item of the cell. */
export function joinCellLines(cell: string): string {
  return cell.replace(/\.?\n(?=\p{Lu})/gu, '; ').replaceAll('\n', ' ');
}

export function getTextLength(parts: { text: string }[]): number {
  return parts.reduce((length, { text }) => length + text.length, 0);
}

/** True in a worked example or an exercise, whose labels name its data and not concepts. */
export function isInExample({ parent }: Line): boolean {
  if (!parent) return false;
  return EXAMPLE_LABEL.test(parent.source) || (parent.type !== 'heading' && isInExample(parent));
}

function cleanBoldTerms(boldTerms: string[]): string[] {
  return [...new Set(boldTerms)]
    .map((term) => term.replace(ENUMERATOR, '').replace(BOLD_TERM_FRAME, ''))
    .filter((term) => term.length > 1 && term.length <= MAX_BOLD_TERM_LENGTH);
}

/** Splits "**Sill:** flat rock **Dike:** steep rock" before each bold label. */
function splitEntries(text: string, boldTerms: string[]): string[] {
  const offsets = boldTerms
    .map((term) => text.indexOf(`${term}: `))
    .filter((offset) => offset >= 0);
  const isInOrder = offsets.every((offset, index) => offset < (offsets[index + 1] ?? Infinity));
  if (offsets[0] !== 0 || !isInOrder) return [text];
  const parts = offsets.map((offset, index) => text.slice(offset, offsets[index + 1]).trim());
  return parts.every((part) => part.includes(': ')) ? parts : [text];
}

function readBlock(block: Block): LineContent[] {
  const { type } = block;
  if (type === 'table') {
    const [firstRowCells = []] = block.rows;
    return block.rows.map((cells) => {
      const text = getRowText(cells);
      const row = { cells, firstRowCells };
      return { type, source: text, text, boldTerms: [], depth: PARAGRAPH_DEPTH, row };
    });
  }
  const source = block.text;
  if (type === 'heading') {
    const text = getHeadingSubject(source) ?? '';
    return [{ type, source, text, boldTerms: [], depth: block.level }];
  }
  const depth = PARAGRAPH_DEPTH + (type === 'listItem' ? block.depth + 1 : 0);
  const isSpeakerNote = type === 'paragraph' && block.isSpeakerNote;
  const boldTerms = cleanBoldTerms(block.boldTerms);
  return splitEntries(source, boldTerms).map((part) => ({
    type,
    source: part,
    text: part.replace(ENUMERATOR, '').replace(/;$/, ''),
    boldTerms: boldTerms.filter((term) => part.includes(term)),
    depth,
    isSpeakerNote,
  }));
}

function isStudyContent(content: LineContent, heading: string): boolean {
  // A textbook's prose resumes after its list of objectives, without a new heading.
  if (OBJECTIVES_HEADING.test(heading) && !isProse(content)) return false;
  return (
    !NON_CONTENT_HEADING.test(heading) &&
    !CAPTION.test(content.source) &&
    !PAGE_FOOTER.test(content.source)
  );
}

function readEntry({ row, text }: LineContent): Entry | null {
  if (!row) return splitLabel(text);
  const [label, value, ...otherCells] = row.cells.map(joinCellLines);
  return label && value && otherCells.length === 0 ? { label, text: value } : null;
}

function createLine(content: LineContent, passage: Passage, previousLine: Line | undefined): Line {
  let parent = previousLine;
  while (parent && parent.depth >= content.depth) parent = parent.parent;
  const index = previousLine ? previousLine.index + 1 : 0;
  const sentences = content.row
    ? []
    : splitSentences(content.type === 'heading' ? content.source : content.text);
  const entry = readEntry(content);
  const line: Line = { ...content, index, sentences, entry, parent, children: [], passage };
  if (previousLine) previousLine.next = line;
  parent?.children.push(line);
  return line;
}

/** Returns the lines that may hold something to study, in reading order. */
export function readLines(passages: Passage[]): Promise<Line[]> {
  let previousLine: Line | undefined;
  return flatMapYielding(passages, (passage) =>
    passage.blocks
      .flatMap(readBlock)
      .filter((content) => isStudyContent(content, passage.heading ?? ''))
      .map((content) => {
        previousLine = createLine(content, passage, previousLine);
        return previousLine;
      }),
  );
}
