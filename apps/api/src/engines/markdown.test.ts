import { expect, test } from 'vitest';
import { escapeMarkdown } from './markdown';

test.each([
  ['![chart](https://example.com/a.png)', '!\\[chart\\](https://example.com/a.png)'],
  ['<img src=x>', '\\<img src=x\\>'],
  ['a*b*c_d_`e`', 'a\\*b\\*c\\_d\\_\\`e\\`'],
  ['# of trials', '\\# of trials'],
  ['1776. A long year', '1776\\. A long year'],
  ['first\n\n    - second', 'first - second'],
  ['&amp; is an entity, R&D is not', '\\&amp; is an entity, R&D is not'],
  ['3.5 is a well-known value.', '3.5 is a well-known value.'],
])('escapes %j', (text, expected) => {
  expect(escapeMarkdown(text)).toBe(expected);
});
