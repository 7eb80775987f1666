import { createDateFormat, formatDuration } from './dateFormat';

const dateFormat = createDateFormat('2027-02-09', 'America/New_York', false);

test.each([
  ['2027-02-10T04:59:00.000Z', 'Today, 11:59 PM'],
  ['2027-02-10T05:00:00.000Z', 'Tomorrow, 12:00 AM'],
  ['2027-02-12T15:00:00.000Z', 'Fri, Feb 12, 10:00 AM'],
  ['2026-10-16T14:00:00.000Z', 'Fri, Oct 16, 2026, 10:00 AM'],
])('formats %s as "%s"', (instant, expected) => {
  expect(dateFormat.formatInstant(instant)).toBe(expected);
});

test.each([
  ['15:00', '15:50', '3:00 – 3:50 PM'],
  ['11:30', '12:45', '11:30 AM – 12:45 PM'],
])('formats the range from %s to %s as "%s"', (startTime, endTime, expected) => {
  expect(dateFormat.formatTimeRange(startTime, endTime)).toBe(expected);
});

test('follows a 24-hour device clock', () => {
  expect(createDateFormat('2027-02-09', 'UTC', true).formatTimeRange('15:00', '15:50')).toBe(
    '15:00 – 15:50',
  );
});

test.each([
  [45, '45 min'],
  [119.7, '2 h'],
  [245, '4 h 5 min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
