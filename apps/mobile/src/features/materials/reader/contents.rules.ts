import { formatLocation } from '../formatLocation';
import type { ReaderRow, TextRange } from './readerRows.rules';

const MAX_HEADING_LEVEL = 3;

export interface ContentsEntry {
  id: string;
  title: string;
  depth?: number;
  location?: string;
}

export function listContents(rows: ReaderRow[]): (ContentsEntry & TextRange)[] {
  return rows.flatMap(({ content, start, end }) => {
    if (content.type !== 'heading' || content.level > MAX_HEADING_LEVEL) return [];
    const location = formatLocation(content.location);
    return {
      id: String(start),
      title: content.text,
      depth: content.level - 1,
      location,
      start,
      end,
    };
  });
}
