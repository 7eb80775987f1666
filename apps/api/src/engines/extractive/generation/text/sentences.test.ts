import { expect, test } from 'vitest';
import { splitSentences } from './sentences';

function splitIntoTexts(text: string) {
  return splitSentences(text).map((sentence) => sentence.text);
}

test('splits where a transcript omits the space', () => {
  expect(splitIntoTexts('Lava cools fast.Magma cools slowly.')).toHaveLength(2);
});

test('does not split after an abbreviation', () => {
  expect(splitIntoTexts('Dr. Hess mapped the U.S. Pacific coast.')).toHaveLength(1);
});

test('splits captions without punctuation where a new thought starts', () => {
  const captions = `${'the water keeps on moving '.repeat(23)}okay so a delta is a fan of mud`;

  expect(splitIntoTexts(captions)).toContain('a delta is a fan of mud');
});

test.each([
  ['a figure reference', 'Rivers sort sand (see Figure 2.1).'],
  ['a citation', 'Rivers sort sand (Lee & Park, 2009).'],
  ['a spelled word', 'Rivers sort sand, s-a-n-d.'],
  ['a connective', 'However, rivers sort sand.'],
  ['fillers', 'So, um, rivers, you know, sort sand.'],
])('removes %s from the text and keeps it in the source', (_description, source) => {
  expect(splitSentences(source)).toEqual([{ source, text: 'Rivers sort sand.' }]);
});
