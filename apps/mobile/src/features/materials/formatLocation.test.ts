import { formatLocation, formatSource } from './formatLocation';

test.each([
  ['page', 4, 'page 4'],
  ['slide', 12, 'slide 12'],
  ['time', 0, '0:00'],
  ['time', 600, '10:00'],
  ['time', 3723.9, '1:02:03'],
])('formats %s %d as %s', (kind, value, expected) => {
  expect(formatLocation({ kind, value })).toBe(expected);
});

test('shortens a long name to keep the location visible', () => {
  expect(formatSource('Membranes and their transport.pdf', { kind: 'page', value: 4 })).toBe(
    'Membranes and their t… · page 4',
  );
});
