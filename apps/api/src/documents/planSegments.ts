import { readFile } from 'node:fs/promises';
import { planAudioSegments } from './audio/splitAudio';
import type { ExtractedDocument } from './blocks';
import { extractDocument } from './extractDocument';
import { FILE_FORMATS, type FileFormat } from './fileFormats';
import { splitLongBlock } from './passages';
import { measurePhoto } from './recognition/pageImages';
import type { Segment, SegmentPlan } from './segments';

/** A scanned page's segment starts with the little text that the page has, such as a stamp. */
function splitAtScannedPages({ blocks, scannedPageNumbers }: ExtractedDocument): Segment[] {
  const selectBlocks = (firstPage: number, lastPage: number): Segment['blocks'] =>
    blocks.filter(({ location }) => {
      const pageNumber = location?.value ?? 1;
      return pageNumber >= firstPage && pageNumber <= lastPage;
    });

  const segments: Segment[] = [];
  let nextPageNumber = 1;
  for (const pageNumber of scannedPageNumbers) {
    segments.push(
      { blocks: selectBlocks(nextPageNumber, pageNumber - 1), source: null },
      { blocks: selectBlocks(pageNumber, pageNumber), source: { job: 'recognize', pageNumber } },
    );
    nextPageNumber = pageNumber + 1;
  }
  return [...segments, { blocks: selectBlocks(nextPageNumber, Infinity), source: null }];
}

/** Extracts a file's text, and lists the pieces that need text recognition or transcription. */
export async function planSegments(
  filePath: string,
  format: FileFormat,
  partIndex: number,
): Promise<SegmentPlan> {
  switch (FILE_FORMATS[format].category) {
    case 'document': {
      const document = await extractDocument(await readFile(filePath), format);
      // Splitting a huge paragraph is slow, so it happens here instead of in the server's process.
      const blocks = document.blocks.flatMap(splitLongBlock);
      return { segments: splitAtScannedPages({ ...document, blocks }), durationSec: null };
    }
    case 'image': {
      await measurePhoto(filePath);
      const source = { job: 'recognize', pageNumber: partIndex + 1 } as const;
      return { segments: [{ blocks: [], source }], durationSec: null };
    }
    case 'audio':
      return planAudioSegments(filePath);
  }
}
