import { formatOffsets } from './formatOffsets';

test.each([
  [[], 'No reminders'],
  [[10_080], '1 week before'],
  [[30, 4320, 120], '3 days, 2 hours and 30 minutes before'],
])('the offsets %j read "%s"', (offsets, expected) => {
  expect(formatOffsets(offsets)).toBe(expected);
});
