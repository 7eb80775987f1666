import { expect, test } from 'vitest';
import { formatDay, parseTerm, resolvePrintedDate } from './syllabusDates';

const WINTER_TERM = parseTerm({ startDate: '2026-11-30', endDate: '2027-03-05' });

function resolveDate(fields) {
  return resolvePrintedDate({ year: null, weekday: null, ...fields }, WINTER_TERM);
}

test.each([
  [12, '2026-12-10'],
  [1, '2027-01-10'],
  [4, '2027-04-10'],
  [10, '2026-10-10'],
])('gives month %i the year inside or nearest to the term', (month, expected) => {
  expect(formatDay(resolveDate({ month, dayOfMonth: 10 }).day)).toBe(expected);
});

test('keeps a printed year', () => {
  expect(formatDay(resolveDate({ year: 2025, month: 12, dayOfMonth: 10 }).day)).toBe('2025-12-10');
});

test('flags a printed weekday that disagrees with the date', () => {
  expect(resolveDate({ month: 11, dayOfMonth: 30, weekday: 2 }).flags).toEqual([
    'weekday_mismatch',
  ]);
});

test('returns null for a date that does not exist', () => {
  expect(resolveDate({ month: 2, dayOfMonth: 30 })).toBeNull();
});
