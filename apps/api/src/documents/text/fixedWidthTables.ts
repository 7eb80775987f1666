import type { Block } from '../blocks';
import { hasDate } from './datePatterns';

const COLUMN_START = /(?<= {2})\S/g;
const MAX_HEADER_LENGTH = 200;

/** Reads a schedule whose columns are aligned with spaces. Returns null for other text. */
export function parseFixedWidthSchedule(lines: string[]): Block[] | null {
  const [header = '', ...body] = lines;
  if (header.length > MAX_HEADER_LENGTH || header.includes('|')) return null;
  if (body.filter(hasDate).length <= body.length / 2) return null;
  const offsets = Array.from(header.matchAll(COLUMN_START), (match) => match.index).filter(
    (offset) =>
      offset > header.search(/\S/) && body.every((line) => (line[offset - 1] ?? ' ') === ' '),
  );
  // Prose can have two spaces after a period, so a gap in the header alone is no column.
  if (offsets.length === 0 || !body.some((line) => line.trim().includes('  '))) return null;
  const rows = lines.map((line) =>
    [0, ...offsets].map((offset, index) => line.slice(offset, offsets[index])),
  );
  return [{ type: 'table', rows, location: null }];
}
