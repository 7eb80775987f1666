import { expect, test } from 'vitest';
import { classifyWording } from './wording';

test.each([
  ['a rock that forms from lava', 'nounPhrase'],
  ['The path a river takes', 'nounPhrase'],
  ['when lava cools in water', 'nounPhrase'],
  ['Contains many gas bubbles', 'predicate'],
  ['found near deep vents', 'predicate'],
  ['Lava cools too fast for crystals', 'clause'],
  ['When lava cools, the crust is split into columns', 'clause'],
  ['The ash that reaches the sea is carried north', 'clause'],
  ['hard, black, sharp', 'fragment'],
  ['such as basalt or gabbro', 'remark'],
])('"%s" is a %s', (text, expectedWording) => {
  expect(classifyWording(text)).toBe(expectedWording);
});
