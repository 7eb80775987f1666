import { createNumberSchema } from './numberSchema';

const schema = createNumberSchema(0, 100);

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 20 % ', 20],
  ['.5', 0.5],
  ['', null],
])('parses "%s" as %s', (text, expected) => {
  expect(schema.parse(text)).toBe(expected);
});

test.each(['ten', '-1', '101', '1,234', '1.2.3'])('rejects "%s" with the allowed range', (text) => {
  expect(schema.safeParse(text).error.issues[0].message).toContain('from 0 to 100');
});
