import { randomUUID } from 'node:crypto';
import type { Block } from '../src/documents/blocks';
import { splitIntoPassages } from '../src/documents/passages';

export function buildHeading(text: string, fields = {}): Block {
  return { type: 'heading', level: 1, text, location: null, ...fields };
}

export function buildParagraph(text: string, fields = {}): Block {
  return { type: 'paragraph', text, boldTerms: [], location: null, ...fields };
}

export function buildListItem(text: string, fields = {}): Block {
  return { type: 'listItem', depth: 0, text, boldTerms: [], location: null, ...fields };
}

export function buildTable(rows: string[][], fields = {}): Block {
  return { type: 'table', rows, location: null, ...fields };
}

export function buildPassages(blocks: Block[], materialId: string = randomUUID()) {
  return splitIntoPassages(blocks).map((passage) => ({ ...passage, id: randomUUID(), materialId }));
}
