import { getInstant, getLocalDateTime, getStartOfDay, getStartOfWeek } from './time';

test.each([
  ['America/Los_Angeles', '2027-02-10T07:59:00.000Z', '2027-02-09', '23:59'],
  ['Pacific/Auckland', '2027-02-09T11:00:00.000Z', '2027-02-10', '00:00'],
  ['Asia/Kathmandu', '2027-02-09T18:15:00.000Z', '2027-02-10', '00:00'],
  ['America/New_York', '2027-03-14T06:59:00.000Z', '2027-03-14', '01:59'],
  ['America/New_York', '2027-03-14T07:00:00.000Z', '2027-03-14', '03:00'],
])('converts between an instant and local time in %s at %s', (timeZone, instant, date, time) => {
  expect(getLocalDateTime(instant, timeZone)).toEqual({ date, time });
  expect(getInstant({ date, time }, timeZone)).toBe(instant);
});

test.each([
  ['America/New_York', '2027-03-14', '2027-03-15', 23],
  ['America/New_York', '2027-11-07', '2027-11-08', 25],
  ['Australia/Sydney', '2027-04-04', '2027-04-05', 25],
  ['Australia/Sydney', '2027-10-03', '2027-10-04', 23],
])('in %s the day from %s to %s has %d hours', (timeZone, date, nextDate, expectedHours) => {
  const durationMs =
    Date.parse(getStartOfDay(nextDate, timeZone)) - Date.parse(getStartOfDay(date, timeZone));

  expect(durationMs / 3_600_000).toBe(expectedHours);
});

test('moves a time that DST skips forward', () => {
  expect(getInstant({ date: '2027-03-14', time: '02:30' }, 'America/New_York')).toBe(
    '2027-03-14T07:30:00.000Z',
  );
});

test('takes the first occurrence of a time that DST repeats', () => {
  expect(getInstant({ date: '2027-11-07', time: '01:30' }, 'America/New_York')).toBe(
    '2027-11-07T05:30:00.000Z',
  );
});

test.each([
  [0, '2027-02-07'],
  [1, '2027-02-01'],
])('starts the week of a Sunday from weekday %d on %s', (firstWeekday, expectedDate) => {
  expect(getStartOfWeek('2027-02-07', firstWeekday)).toBe(expectedDate);
});
