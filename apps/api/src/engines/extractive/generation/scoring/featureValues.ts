import { isProse, type Line } from '../analysis/lines';
import type { MaterialStyle } from '../analysis/style';

/** Returns the thresholds that `value` reaches, so that a linear model can fit a curve. */
export function listThresholds(value: number, thresholds: number[]): string[] {
  return thresholds.filter((threshold) => value >= threshold).map(String);
}

/** "pH 7 Buffer" gives "aA 0 Aa". */
export function getShape(text: string): string {
  return text
    .replace(/\p{Lu}+/gu, 'A')
    .replace(/\p{Ll}+/gu, 'a')
    .replace(/\d+/g, '0');
}

export function getMedium(line: Line, { isSpoken }: MaterialStyle): 'speech' | 'prose' | 'notes' {
  if (isSpoken) return 'speech';
  return isProse(line) ? 'prose' : 'notes';
}
