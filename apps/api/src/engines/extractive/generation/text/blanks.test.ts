import { expect, test } from 'vitest';
import { maskTerm } from './blanks';

test.each([
  ['An estuary feeds other estuaries.', 'estuary', 'A(n) _____ feeds other _____.'],
  ['Sea-floor spreading widens the sea.', 'sea floor spreading', '_____ widens the sea.'],
  ['C++ extends C.', 'C++', '_____ extends C.'],
  ['The cell joins ADP+Pi.', 'ADP', 'The cell joins _____+Pi.'],
  ['One calorie warms water.', 'calories', 'One _____ warms water.'],
  ['Rocket fuel is no rock.', 'rock', 'Rocket fuel is no _____.'],
])('masks whole words of the term in %j', (text, term, expectedText) => {
  expect(maskTerm(text, term)).toBe(expectedText);
});
