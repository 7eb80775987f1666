import type { MaterialPart } from '../../../api/generatedApi';
import { sumBy } from '../../../lib/collections';

/** The span of one part in the time of the whole recording. */
export interface PartSpan {
  partIndex: number;
  startSec: number;
  endSec: number;
}

/** A part that the server has not measured gets its share, by size, of `totalSec`. */
export function listPartSpans(parts: MaterialPart[], totalSec: number): PartSpan[] {
  const totalBytes = sumBy(parts, (part) => part.sizeBytes);
  let endSec = 0;
  return parts.map(({ partIndex, durationSec, sizeBytes }) => {
    const startSec = endSec;
    endSec += durationSec ?? (totalSec * sizeBytes) / totalBytes;
    return { partIndex, startSec, endSec };
  });
}
