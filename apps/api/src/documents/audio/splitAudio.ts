import { readFile, writeFile } from 'node:fs/promises';
import {
  ADTS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  WAVE,
  WavOutputFormat,
  type AudioCodec,
  type InputAudioTrack,
  type OutputFormat,
} from 'mediabunny';
import { DocumentError } from '../documentError';
import type { FileFormat } from '../fileFormats';
import { assertWithinLimit } from '../limits';
import type { AudioClip, AudioSource, Segment, SegmentPlan } from '../segments';

/** Transcription servers commonly refuse more than 600 s or 25 MB. */
const MAX_SEGMENT_SEC = 300;
const MAX_SEGMENT_BYTES = 20_000_000;

interface AudioFile {
  track: InputAudioTrack;
  codec: AudioCodec;
  sizeBytes: number;
}

/** An .m4a that was cut off has no index and cannot be read. A cut-off .aac reads up to the cut. */
async function openAudioFile(filePath: string): Promise<AudioFile> {
  const bytes = await readFile(filePath);
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4, WAVE, ADTS, MP3] });
  const track = await input.getPrimaryAudioTrack().catch(() => null);
  const codec = await track?.getCodec();
  if (!track || !codec)
    throw new DocumentError('file_corrupt', 'The file has no readable audio track');
  return { track, codec, sizeBytes: bytes.length };
}

/** Divides the audio into segments of equal duration. */
export async function planAudioSegments(filePath: string): Promise<SegmentPlan> {
  const { track, sizeBytes } = await openAudioFile(filePath);
  const durationSec = await track.computeDuration();
  if (durationSec <= 0) return { segments: [], durationSec: 0 };
  assertWithinLimit('durationSec', durationSec);
  const segmentCount = Math.ceil(
    Math.max(durationSec / MAX_SEGMENT_SEC, sizeBytes / MAX_SEGMENT_BYTES),
  );
  const segmentSec = durationSec / segmentCount;
  const segments = Array.from({ length: segmentCount }, (_, index): Segment => ({
    blocks: [],
    source: { job: 'transcribe', startSec: index * segmentSec, endSec: (index + 1) * segmentSec },
  }));
  return { segments, durationSec };
}

function createOutputFormat(format: FileFormat): OutputFormat {
  if (format === 'wav') return new WavOutputFormat();
  if (format === 'mp3') return new Mp3OutputFormat();
  return new Mp4OutputFormat({ fastStart: 'in-memory' });
}

/** Copies a span's packets into a file of their own, without decoding them. */
export async function cutAudioClip(
  filePath: string,
  sourceFormat: FileFormat,
  { startSec, endSec }: Omit<AudioSource, 'job'>,
): Promise<AudioClip> {
  const { track, codec } = await openAudioFile(filePath);
  const format = sourceFormat === 'aac' ? 'm4a' : sourceFormat;
  const output = new Output({ format: createOutputFormat(format), target: new BufferTarget() });
  const packetSource = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(packetSource);
  await output.start();

  const sink = new EncodedPacketSink(track);
  const firstPacket = (await sink.getPacket(startSec)) ?? undefined;
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  for await (const packet of sink.packets(firstPacket)) {
    if (packet.timestamp >= endSec) break;
    const timestamp = packet.timestamp - (firstPacket?.timestamp ?? 0);
    await packetSource.add(packet.clone({ timestamp }), { decoderConfig });
  }
  await output.finalize();
  const bytes = new Uint8Array(output.target.buffer ?? new ArrayBuffer(0));
  return { bytes, format, durationSec: endSec - startSec };
}

export async function convertAacToM4a(filePath: string, outputPath: string): Promise<void> {
  const { bytes } = await cutAudioClip(filePath, 'aac', { startSec: 0, endSec: Infinity });
  await writeFile(outputPath, bytes);
}
