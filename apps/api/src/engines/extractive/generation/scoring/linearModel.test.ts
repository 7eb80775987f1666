import { expect, test } from 'vitest';
import { createPredictor } from './linearModel';

const predict = createPredictor({
  bias: -1,
  weights: { isBold: { true: 1 }, word: { lava: 0.25, rock: 0.75 } },
});

test.each([
  ['a flag', { isBold: true }],
  ['each value of a list', { word: ['lava', 'rock'] }],
])('adds the weight of %s to the bias', (_description, features) => {
  expect(predict(features)).toBe(0.5);
});

test.each([
  ['an unset flag', { isBold: false }],
  ['an unknown word', { word: 'basalt' }],
  ['a word that names an object property', { word: 'constructor' }],
])('ignores %s', (_description, features) => {
  expect(predict(features)).toBe(predict({}));
});
