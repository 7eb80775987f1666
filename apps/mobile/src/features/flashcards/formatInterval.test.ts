import { formatInterval } from './formatInterval';

test.each([
  [1, '1 day'],
  [45, '45 days'],
  [125, '4 mo'],
  [550, '1.5 yr'],
])('an interval of %d days reads "%s"', (days, expected) => {
  expect(formatInterval(days)).toBe(expected);
});
