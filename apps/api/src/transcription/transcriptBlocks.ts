import type { Block, ParagraphBlock } from '../documents/blocks';
import { normalizeBlocks } from '../documents/normalizeBlocks';
import type { TranscriptLine } from './transcriber';

/** About 20 and 60 seconds of speech. */
const MIN_PARAGRAPH_LENGTH = 300;
const MAX_PARAGRAPH_LENGTH = 900;

function isComplete({ text }: ParagraphBlock): boolean {
  return text.length >= (/[.!?]["”]?$/.test(text) ? MIN_PARAGRAPH_LENGTH : MAX_PARAGRAPH_LENGTH);
}

/** Groups a clip's lines into paragraphs of whole sentences, timed from `offsetSec`. */
export function convertTranscript(lines: TranscriptLine[], offsetSec: number): Block[] {
  const paragraphs: ParagraphBlock[] = [];
  for (const line of lines) {
    const text = line.text.trim();
    const previous = paragraphs.at(-1);
    if (previous && !isComplete(previous)) {
      previous.text += ` ${text}`;
    } else {
      const value = Math.floor(offsetSec + Math.max(line.startSec, 0));
      paragraphs.push({
        type: 'paragraph',
        text,
        boldTerms: [],
        location: { kind: 'time', value },
      });
    }
  }
  return normalizeBlocks(paragraphs);
}
