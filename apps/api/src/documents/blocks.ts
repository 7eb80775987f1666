/** A page or slide number, from 1, or a time in seconds from the start of a recording. */
export interface SourceLocation {
  kind: 'page' | 'slide' | 'time';
  value: number;
}

interface LocatedBlock {
  /** Null in formats without pages. */
  location: SourceLocation | null;
}

export interface HeadingBlock extends LocatedBlock {
  type: 'heading';
  /** 1 is the outermost level. */
  level: number;
  text: string;
}

export interface ParagraphBlock extends LocatedBlock {
  type: 'paragraph';
  text: string;
  /** The substrings of `text` that are set in bold. */
  boldTerms: string[];
  isSpeakerNote?: boolean;
}

export interface ListItemBlock extends LocatedBlock {
  type: 'listItem';
  /** 0 is the outermost level. */
  depth: number;
  /** Without the bullet. */
  text: string;
  boldTerms: string[];
}

export interface TableBlock extends LocatedBlock {
  type: 'table';
  /**
   * All rows have the same length. Paragraphs in a cell are separated by "\n". A merged cell has
   * its text at its first position and empty strings at the others.
   */
  rows: string[][];
}

/** The structure that every file format is converted to. */
export type Block = HeadingBlock | ParagraphBlock | ListItemBlock | TableBlock;

export interface ExtractedDocument {
  blocks: Block[];
  /** The pages of a PDF that need text recognition. */
  scannedPageNumbers: number[];
}

export function getRowText(cells: string[]): string {
  return cells
    .filter((cell) => cell !== '')
    .map((cell) => cell.replaceAll('\n', ' '))
    .join(' | ');
}

export function getBlockText(block: Block): string {
  return block.type === 'table' ? block.rows.map(getRowText).join('\n') : block.text;
}

export function countCharacters(blocks: Block[]): number {
  return blocks.reduce((count, block) => count + getBlockText(block).length, 0);
}
