import { expect, test } from 'vitest';
import { buildHeading, buildParagraph, buildPassages } from '../../../test/blocks';
import { resolveQuotation } from './passagePrompt';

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
