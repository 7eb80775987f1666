import { getRowText, type Block } from '../../../../documents/blocks';
import { createCitation } from '../../../citations';
import { flatMapYielding } from '../../../collections';
import type { Citation, Passage } from '../../../studyEngine';
import { getHeadingSubject } from '../../../titles';
import { splitSentences, type Sentence } from '../text/sentences';

const OBJECTIVES_HEADING =
  /^(?:(?:learning|chapter|lesson|course) (?:objective|outcome|goal)|objectives$)/i;
const NON_CONTENT_HEADING =
  /^(?:agenda|outline|(?:table of )?contents|announcements?|logistics|administrivia|housekeeping|reminders|(?:acknowledge?ments|image credits)\b.*|references|bibliography|works cited|further reading|homework|exercises|next (?:time|week|class)|(?:any )?questions\?|thank you!?)$/i;
const CAPTION = /^(?:Figure|Fig\.|Table|Exhibit) \d+(?:\.\d+)?[.:]?(?: [\p{Lu}(“]|$)/u;
const PAGE_FOOTER = /\t\d+$/;
const ENUMERATOR = /^(?:\d{1,2}[.)]|\(?[a-z]\)|[a-z]\.|\([ivx]+\)) |^\d{1,2}\.(?=\p{Lu}\p{Ll})/u;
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

export function getTextLength(lines: Line[]): number {
  return lines.reduce((length, line) => length + line.text.length, 0);
}

export function findHeading({ parent }: Line): Line | undefined {
  return !parent || parent.type === 'heading' ? parent : findHeading(parent);
}

function cleanBoldTerms(boldTerms: string[]): string[] {
  return [...new Set(boldTerms)]
    .map((term) => term.replace(/^(?:called|the) | \(.*|[\s.,:;–—-]+$/, ''))
    .filter((term) => term.length > 1 && term.length <= MAX_BOLD_TERM_LENGTH);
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
  const text = source.replace(ENUMERATOR, '').replace(/;$/, '');
  const depth = PARAGRAPH_DEPTH + (type === 'listItem' ? block.depth + 1 : 0);
  const isSpeakerNote = type === 'paragraph' && block.isSpeakerNote;
  return [{ type, source, text, boldTerms: cleanBoldTerms(block.boldTerms), depth, isSpeakerNote }];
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

function createLine(content: LineContent, passage: Passage, previousLine: Line | undefined): Line {
  let parent = previousLine;
  while (parent && parent.depth >= content.depth) parent = parent.parent;
  const index = previousLine ? previousLine.index + 1 : 0;
  const sentences = content.row
    ? []
    : splitSentences(content.type === 'heading' ? content.source : content.text);
  const line: Line = { ...content, index, sentences, parent, children: [], passage };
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
