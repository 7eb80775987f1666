import type { Passage } from '../studyEngine';
import { LlmError } from './llmClient';

/** In UTF-8. Below the usual 4 for English, so that tables, formulas and Chinese fit too. */
export const BYTES_PER_TOKEN = 3;
/** The instructions and the JSON schema of a structured prompt. */
export const INSTRUCTION_TOKENS = 600;
/** The rest of the context holds the completion. */
const MATERIAL_SHARE_OF_CONTEXT = 0.4;
const JSON_OVERHEAD_BYTES = 40;
const MAX_SPLIT_DEPTH = 2;

/** Splits between lines, or inside a line that exceeds `maxBytes` alone. */
function splitPassage(passage: Passage, maxBytes: number): Passage[] {
  const byteCount = Buffer.byteLength(passage.text);
  if (byteCount <= maxBytes) return [passage];
  const maxLength = Math.ceil((maxBytes * passage.text.length) / byteCount);
  const partPattern = new RegExp(`.{1,${maxLength}}(?:\\n|$)|.{1,${maxLength}}`, 'gsu');
  return Array.from(passage.text.matchAll(partPattern), ([text]) => ({ ...passage, text }));
}

/** Groups passages, in order, into batches that each fit one prompt. A longer passage is split. */
export function batchPassages(passages: Passage[], freeTokens: number): Passage[][] {
  const maxBytes = Math.floor(freeTokens * BYTES_PER_TOKEN * MATERIAL_SHARE_OF_CONTEXT);
  const batches: Passage[][] = [];
  let batchBytes = Infinity;
  for (const part of passages.flatMap((passage) => splitPassage(passage, maxBytes))) {
    const partBytes = Buffer.byteLength(part.text + (part.heading ?? '')) + JSON_OVERHEAD_BYTES;
    if (batchBytes + partBytes > maxBytes) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)?.push(part);
    batchBytes += partBytes;
  }
  return batches;
}

function splitInHalf<Item>(items: Item[]): Item[][] {
  const middleIndex = Math.ceil(items.length / 2);
  return items.length > 1 ? [items.slice(0, middleIndex), items.slice(middleIndex)] : [items];
}

/** A schedule or a glossary is often one passage, which is halved between its lines. */
function splitBatch(batch: Passage[]): Passage[][] {
  if (batch.length > 1) return splitInHalf(batch);
  return batch.flatMap((passage) =>
    splitInHalf(passage.text.split('\n')).map((lines) => [{ ...passage, text: lines.join('\n') }]),
  );
}

function isUnusableCompletion(error: unknown): boolean {
  return error instanceof LlmError && ['truncated', 'invalid_output'].includes(error.reason);
}

/**
 * Calls `complete` on `batch`, and again on each half if the completion is truncated or malformed.
 * `share` is the fraction of the original batch that a call receives.
 */
export async function completeBatch<Result>(
  batch: Passage[],
  complete: (passages: Passage[], share: number) => Promise<Result>,
  splitDepth = 0,
): Promise<Result[]> {
  try {
    return [await complete(batch, 1 / 2 ** splitDepth)];
  } catch (error) {
    if (!isUnusableCompletion(error) || splitDepth === MAX_SPLIT_DEPTH) throw error;
    const results: Result[] = [];
    for (const half of splitBatch(batch)) {
      results.push(...(await completeBatch(half, complete, splitDepth + 1)));
    }
    return results;
  }
}
