import { expect, test } from 'vitest';
import { buildParagraph, buildPassages, buildTable } from '../../../test/blocks';
import { batchPassages, BYTES_PER_TOKEN } from './passageBatches';

const FREE_TOKENS = 2048;

function batchTable(value: string) {
  const rows = Array.from({ length: 400 }, (_, index) => [`Sample ${index}`, value]);
  const passages = buildPassages([buildTable(rows)]);
  return batchPassages(passages, FREE_TOKENS).flatMap((batch) => batch.map(({ text }) => text));
}

test('splits a passage that exceeds one prompt between its lines', () => {
  const lastLines = batchTable('gray sand').map((text) => text.trim().split('\n').at(-1));

  expect(lastLines).toEqual(Array(4).fill(expect.stringMatching(/^Sample \d+ \| gray sand$/)));
});

test('limits each part of a passage in bytes, whatever its script', () => {
  const byteCounts = batchTable('岩'.repeat(30)).map((text) => Buffer.byteLength(text));

  expect(Math.max(...byteCounts)).toBeLessThan((FREE_TOKENS * BYTES_PER_TOKEN) / 2);
});

test('puts fewer passages in a prompt when their script needs more tokens', () => {
  const countBatches = (letter: string) =>
    batchPassages(buildPassages(Array(12).fill(buildParagraph(letter.repeat(600)))), FREE_TOKENS)
      .length;

  expect(countBatches('岩')).toBeGreaterThan(2 * countBatches('a'));
});
