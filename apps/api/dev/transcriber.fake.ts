import type { Transcriber } from '../src/transcription/transcriber';

const LINE_INTERVAL_SEC = 20;
const SAMPLE_LABEL = 'Sample transcript, not the words of this recording.';
const SAMPLE_PARAGRAPHS = [
  'Today we look at how studying works. Retrieval practice is the act of recalling an answer from memory instead of rereading it. Each recall makes the next one easier, which is why a short quiz teaches more than a second reading. It feels harder, and that effort is the point.',
  'Timing matters as well. The spacing effect is the finding that reviews spread over several days last longer than one long session. A forgetting curve is a graph of how quickly a memory fades without review. Each well-timed review makes that curve a little flatter.',
  'Now for the order of practice. Interleaving is the practice of mixing several kinds of problem in one session. It forces you to choose a method as well as apply it, just as an exam does. Students who interleave score lower while they practice and higher a week later.',
];

/** Ignores the audio. Every paragraph says that it is a sample. */
export const fakeTranscriber: Transcriber = {
  transcribeAudio: ({ durationSec }) =>
    Promise.resolve(
      SAMPLE_PARAGRAPHS.map((paragraph, index) => ({
        startSec: index * Math.min(LINE_INTERVAL_SEC, durationSec / SAMPLE_PARAGRAPHS.length),
        text: `${SAMPLE_LABEL} ${paragraph}`,
      })),
    ),
};
