import type { Block } from '../src/documents/blocks';
import { detectFormat } from '../src/documents/detectFormat';
import { extractDocument } from '../src/documents/extractDocument';

/** Reads a PDF, DOCX, PPTX or text file in the calling process, without text recognition. */
export async function extractBlocks(bytes: Uint8Array): Promise<Block[]> {
  return (await extractDocument(bytes, await detectFormat(bytes))).blocks;
}
