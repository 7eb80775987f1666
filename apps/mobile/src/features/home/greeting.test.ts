import { formatGreeting } from './greeting';

test.each([
  ['11:59', null, 'Good morning'],
  ['12:00', 'Ada Lovelace', 'Afternoon, Ada'],
  ['01:30', null, 'Good evening'],
])('at %s, the name %s gives "%s"', (time, displayName, expected) => {
  expect(formatGreeting(time, displayName)).toBe(expected);
});
