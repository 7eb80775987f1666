import type { Block } from './blocks';
import type { FileFormat } from './fileFormats';

/** A page of a PDF, or a photo, that needs text recognition. */
export interface PageSource {
  job: 'recognize';
  pageNumber: number;
}

/** A span of an audio file that needs transcription. */
export interface AudioSource {
  job: 'transcribe';
  startSec: number;
  endSec: number;
}

/** A consecutive piece of a file: the unit of progress, and of resumption after a failure. */
export interface Segment {
  blocks: Block[];
  /** Null if `blocks` is complete. */
  source: PageSource | AudioSource | null;
}

export interface SegmentPlan {
  /** In reading order. */
  segments: Segment[];
  /** Null unless the file is audio. */
  durationSec: number | null;
}

/** The audio of one segment, as a complete file. */
export interface AudioClip {
  bytes: Uint8Array<ArrayBuffer>;
  format: FileFormat;
  durationSec: number;
}
