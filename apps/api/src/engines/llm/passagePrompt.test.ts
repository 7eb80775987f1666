import { expect, test } from 'vitest';
import { buildHeading, buildParagraph, buildPassages, buildTable } from '../../../test/blocks';
import { resolveQuotation, splitIntoSections } from './passagePrompt';

test('splits a passage that exceeds one prompt between its lines', () => {
  const rows = Array.from({ length: 400 }, (_, index) => [`Sample ${index}`, 'gray sand']);
  const passages = buildPassages([buildTable(rows)]);

  const texts = splitIntoSections(passages, 2048)
    .flat()
    .map(({ text }) => text.trim());

  expect(texts.length).toBeGreaterThan(1);
  expect(texts.join('\n')).toBe(rows.map((cells) => cells.join(' | ')).join('\n'));
});

test('puts less text in a prompt when its script needs more tokens', () => {
  const countSections = (letter: string) =>
    splitIntoSections(buildPassages(Array(12).fill(buildParagraph(letter.repeat(600)))), 2048)
      .length;

  expect(countSections('岩')).toBeGreaterThan(2 * countSections('a'));
});

test("restores the passage's own quotation marks and case in a quote", () => {
  const passages = buildPassages([buildParagraph('So the Earth’s “crust” is thin.')]);

  const citation = resolveQuotation(passages, {
    passage: 1,
    quote: `The Earth's "crust" is thin.`,
  });

  expect(citation?.snippet).toBe('the Earth’s “crust” is thin.');
});

test('corrects a wrong passage number', () => {
  const passages = buildPassages([
    buildParagraph('Lava cools.'),
    buildHeading('Ice'),
    buildParagraph('Glaciers move.'),
  ]);

  const citation = resolveQuotation(passages, { passage: 1, quote: 'Glaciers move.' });

  expect(citation?.passageId).toBe(passages[1].id);
});

test('resolves no citation for an unknown passage and quote', () => {
  const passages = buildPassages([buildParagraph('Lava cools.')]);

  expect(resolveQuotation(passages, { passage: 7, quote: 'Glaciers move.' })).toBeNull();
});
