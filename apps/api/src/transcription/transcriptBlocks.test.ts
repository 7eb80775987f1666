import { expect, test } from 'vitest';
import { convertTranscript } from './transcriptBlocks';

test('ends a paragraph at a sentence end, and times the next from its first line', () => {
  const opening = 'The tide comes in and '.repeat(15);
  const lines = [
    { startSec: 1, text: opening },
    { startSec: 20, text: ' goes out.' },
    { startSec: 23.7, text: ' Any questions?' },
  ];

  expect(convertTranscript(lines, 300)).toMatchObject([
    { location: { kind: 'time', value: 301 }, text: `${opening}goes out.` },
    { location: { kind: 'time', value: 323 }, text: 'Any questions?' },
  ]);
});
