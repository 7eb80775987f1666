import type { ExtractedDocument } from './blocks';
import { DocumentError } from './documentError';
import type { FileFormat } from './fileFormats';
import { assertWithinLimit } from './limits';
import { normalizeBlocks } from './normalizeBlocks';
import { parseDocx } from './office/parseDocx';
import { parsePptx } from './office/parsePptx';
import { parsePdf } from './pdf/parsePdf';
import { decodeText } from './text/decodeText';
import { parseText } from './text/parseText';
import { readUnpackedSize } from './unpackedSize';

async function parseDocument(bytes: Uint8Array, format: FileFormat): Promise<ExtractedDocument> {
  switch (format) {
    case 'pdf':
      return parsePdf(bytes);
    case 'docx':
      return { blocks: await parseDocx(bytes), scannedPageNumbers: [] };
    case 'pptx':
      return { blocks: await parsePptx(bytes), scannedPageNumbers: [] };
    case 'txt':
      return { blocks: parseText(decodeText(bytes) ?? ''), scannedPageNumbers: [] };
    default:
      throw new DocumentError('file_unsupported', `Format ${format} has no text layer`);
  }
}

export async function extractDocument(
  bytes: Uint8Array,
  format: FileFormat,
): Promise<ExtractedDocument> {
  // The Office parser has this limit too, for an archive that understates its sizes, but it takes
  // seconds to reach.
  if (format === 'docx' || format === 'pptx')
    assertWithinLimit('unpackedBytes', readUnpackedSize(bytes));
  const { blocks, scannedPageNumbers } = await parseDocument(bytes, format);
  return { blocks: normalizeBlocks(blocks), scannedPageNumbers };
}
