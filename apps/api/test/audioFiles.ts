import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

/** An ADTS header (AAC-LC, 16 kHz, mono) and 1,024 samples of silence. */
const SILENT_FRAME = Buffer.from('fff16040017ffc01182007', 'hex');
const FRAME_SEC = 1024 / 16_000;

export function buildAac(durationSec: number) {
  return Buffer.alloc(Math.round(durationSec / FRAME_SEC) * SILENT_FRAME.length, SILENT_FRAME);
}

export function openAudio(bytes: Uint8Array) {
  return new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
}

/** The index is at the end of the file, where a phone's recorder writes it. */
export async function buildM4a(durationSec: number) {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new BufferTarget(),
  });
  const conversion = await Conversion.init({ input: openAudio(buildAac(durationSec)), output });
  await conversion.execute();
  return Buffer.from(output.target.buffer as ArrayBuffer);
}
