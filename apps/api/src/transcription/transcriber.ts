import OpenAI from 'openai';
import { z } from 'zod';
import type { Config } from '../config';
import { FILE_FORMATS } from '../documents/fileFormats';
import type { AudioClip } from '../documents/segments';

/** Node's fetch aborts a response that has no headers after this time anyway. */
const TIMEOUT_MS = 300_000;

const transcriptionSchema = z.object({
  text: z.string(),
  segments: z.array(z.object({ start: z.number(), text: z.string() })).nullish(),
});

export interface TranscriptLine {
  /** From the start of the clip. */
  startSec: number;
  text: string;
}

export interface Transcriber {
  transcribeAudio: (clip: AudioClip) => Promise<TranscriptLine[]>;
}

/** The endpoint's message can quote the transcript or the key, so only its status is kept. */
function throwRequestError(error: unknown): never {
  const status =
    error instanceof OpenAI.APIError ? (error.status as number | undefined) : undefined;
  throw new Error(`The request to TRANSCRIPTION_BASE_URL failed with status ${status ?? 'none'}`);
}

/** Returns a client of the OpenAI-compatible endpoint, or null if none is configured. */
export function createTranscriber(config: Config): Transcriber | null {
  if (!config.TRANSCRIPTION_BASE_URL) return null;
  const client = new OpenAI({
    baseURL: config.TRANSCRIPTION_BASE_URL,
    // The library requires a key, which a local server ignores.
    apiKey: config.TRANSCRIPTION_API_KEY ?? 'none',
    timeout: TIMEOUT_MS,
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async transcribeAudio({ bytes, format }) {
      const response = await client.audio.transcriptions
        .create({
          model: config.TRANSCRIPTION_MODEL,
          file: new File([bytes], `segment.${format}`, { type: FILE_FORMATS[format].mimeType }),
          response_format: 'verbose_json',
        })
        .catch(throwRequestError);
      const { text, segments } = transcriptionSchema.parse(response);
      return segments?.length
        ? segments.map((segment) => ({ startSec: segment.start, text: segment.text }))
        : [{ startSec: 0, text }];
    },
  };
}
