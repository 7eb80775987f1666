import type { Passage } from '../../../studyEngine';
import { readLines, type Line } from './lines';
import { detectStyle, type MaterialStyle } from './style';
import { countWordUsage, type WordUsage } from './wordUsage';

/** A material's lines, with what holds for all of them. */
export interface MaterialText {
  lines: Line[];
  style: MaterialStyle;
  usage: WordUsage;
}

export async function readMaterialText(passages: Passage[]): Promise<MaterialText> {
  const lines = await readLines(passages);
  return { lines, style: detectStyle(lines), usage: await countWordUsage(lines) };
}
