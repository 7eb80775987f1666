import { normalizeBlocks } from '../src/documents/normalizeBlocks';
import { parseText } from '../src/documents/text/parseText';

export function parseLines(...lines: string[]) {
  return normalizeBlocks(parseText(lines.join('\n')));
}
