import { getBlockText, getRowText, type Block, type SourceLocation } from './blocks';

const TARGET_PASSAGE_LENGTH = 1000;
const MAX_PARAGRAPH_LENGTH = 1400;
/** Longer than a syllabus's schedule, which is parsed together with its header row. */
const MAX_TABLE_LENGTH = 20_000;
/** Transcripts often omit the space after a sentence. An initial or a title does not end one. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?]["”’)]? )(?<!\b(?:\p{Lu}|Dr|Mr|Mrs|Ms|Prof|St|vs)\. )(?=["“(]?\p{Lu})|(?<=\p{Ll}{2}[.!?])(?=\p{Lu})|(?<=[。！？])/u;
const WORD_GROUP = new RegExp(
  `.{1,${TARGET_PASSAGE_LENGTH}}(?: |$)|.{1,${TARGET_PASSAGE_LENGTH}}`,
  'gsu',
);

/** Consecutive blocks under one heading and at one location: the unit of search and citation. */
export interface PassageContent {
  /** The nearest heading at or before the passage. */
  heading: string | null;
  location: SourceLocation | null;
  /** One line a block or table row, without the block that `heading` repeats. */
  text: string;
  /** Concatenating the blocks of all passages gives the whole document, headings included. */
  blocks: Block[];
}

/** Splits at sentence ends, or between words where a text has no punctuation. */
function splitText(text: string): string[] {
  const sentences = text
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => sentence.match(WORD_GROUP) ?? []);
  const chunks: string[] = [];
  let chunk = '';
  for (const sentence of sentences) {
    if (chunk !== '' && chunk.length + sentence.length > TARGET_PASSAGE_LENGTH) {
      chunks.push(chunk.trim());
      chunk = '';
    }
    chunk += sentence;
  }
  return [...chunks, chunk.trim()];
}

function splitRows(rows: string[][]): string[][][] {
  const groups: string[][][] = [];
  let groupLength = Infinity;
  for (const row of rows) {
    if (groupLength >= MAX_TABLE_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1)?.push(row);
    groupLength += getRowText(row).length;
  }
  return groups;
}

export function splitLongBlock(block: Block): Block[] {
  if (block.type === 'table') return splitRows(block.rows).map((rows) => ({ ...block, rows }));
  if (!('boldTerms' in block) || block.text.length <= MAX_PARAGRAPH_LENGTH) return [block];
  const boldTerms = [...new Set(block.boldTerms)];
  return splitText(block.text).map((text) => ({
    ...block,
    text,
    boldTerms: boldTerms.filter((term) => text.includes(term)),
  }));
}

function canAppendBlock(passage: PassageContent, block: Block): boolean {
  if (block.type === 'heading' || block.location?.value !== passage.location?.value) return false;
  return (
    passage.text === '' || passage.text.length + getBlockText(block).length <= TARGET_PASSAGE_LENGTH
  );
}

export function splitIntoPassages(blocks: Block[]): PassageContent[] {
  const passages: PassageContent[] = [];
  for (const block of blocks.flatMap(splitLongBlock)) {
    const previous = passages.at(-1);
    const { location } = block;
    if (block.type === 'heading') {
      passages.push({ heading: block.text, location, text: '', blocks: [block] });
    } else if (previous && canAppendBlock(previous, block)) {
      previous.text += (previous.text === '' ? '' : '\n') + getBlockText(block);
      previous.blocks.push(block);
    } else {
      passages.push({
        heading: previous?.heading ?? null,
        location,
        text: getBlockText(block),
        blocks: [block],
      });
    }
  }
  return passages;
}
