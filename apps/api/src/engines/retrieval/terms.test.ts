import { expect, test } from 'vitest';
import { extractSearchTerms } from './passageTerms';
import { extractTerms } from './terms';

test.each([
  ['The rivers were flowing', 'river flows'],
  ['Ampère’s law', 'amperes law'],
  ['CO₂', 'co2'],
  ['two hypotheses', '2 hypothesis'],
  ['Professor’s e-mail', 'instructor email'],
])('gives "%s" and "%s" the same terms', (text, typedText) => {
  expect(extractTerms(typedText)).toEqual(extractTerms(text));
});

test.each([
  ['Write to ada@example.edu', 'email'],
  ['Call (555) 010-2000', 'phone'],
  ['Lab reports | 20%', 'gradeshare'],
  ['MWF 9:00-9:50', 'classtime'],
  ['We meet on Tuesdays at 2 pm.', 'classtime'],
  ['a non-renewable fuel', 'nonrenewable'],
])('indexes "%s" under "%s"', (text, word) => {
  expect(extractSearchTerms(text)).toEqual(expect.arrayContaining(extractTerms(word)));
});
