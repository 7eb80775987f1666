import { expect, test } from 'vitest';
import { FALL_TERM } from '../../../../../test/syllabi';
import { formatDay, parseTerm } from '../../../syllabusDates';
import { detectDateContext } from './dateOrder';
import { splitSentences } from './sentences';
import { filterTokens, findToken } from './token';
import { tokenize } from './tokenize';

function tokenizeDocument(text) {
  return tokenize(text, detectDateContext(text, parseTerm(FALL_TERM)));
}

function listDates(text) {
  const dates = filterTokens(tokenizeDocument(text), 'date').flatMap((token) => token.dates);
  return dates.map(({ day }) => formatDay(day).slice(5));
}

test.each([
  'Sep 14',
  'Sept. 14th, 2026',
  'Sep14',
  'Sep, 14th',
  '14-Sep',
  '14\u2011Sep',
  '14-Sep-26',
  '14 Sep 26',
  '14th of September',
  'Mon., 9/14',
  '9/14/26',
  '14.9.2026',
  '2026-09-14',
  'Quiz 2 Sep 14',
  'Sep 14 25%',
  'Sep 14, 9-11 am',
  'Exam 14 September',
])('reads the date in "%s"', (text) => {
  expect(listDates(text)).toEqual(['09-14']);
});

test.each(['Sep 14-16', '14–16 September', '9/14 to 9/16', 'Sep 14 and 16', '9/14, 16'])(
  'reads both dates in "%s"',
  (text) => {
    expect(listDates(text)).toEqual(['09-14', '09-16']);
  },
);

test.each([
  '2/3 of the grade',
  'Section 9.14',
  'September 2026',
  'Sep 31',
  'https://example.com/9/14',
])('finds no date in "%s"', (text) => {
  expect(listDates(text)).toEqual([]);
});

test.each([
  ['a day above 12', '10/11 or 25/9'],
  ['the weekday', 'Tue 10/11'],
  ['the term', '10/11 or 2/10'],
])('settles a day-first order from %s', (_, text) => {
  expect(listDates(text)[0]).toBe('11-10');
});

test.each([
  ['a short year after each date', '14 Sep 26; 21 Sep 26; Exam 5 Oct 26'],
  ['a week number after each date', '14 Sep 4; 21 Sep 5; 5 Oct 6'],
  ['a class number before each date', '13 Sep 14; 14 Sep 21; 15 Oct 5'],
])('finds the days in a document with %s', (_, text) => {
  expect(listDates(text)).toEqual(['09-14', '09-21', '10-05']);
});

test('does not take one repeated day for a counter', () => {
  expect(listDates('Quiz 1 Sep 16; Week 13 Nov 16')).toEqual(['09-16', '11-16']);
});

test('reads an ambiguous date month first', () => {
  expect(listDates('10/11')).toEqual(['10-11']);
});

test.each([
  ['5pm', '17:00'],
  ['9:30 a.m.', '09:30'],
  ['14h00', '14:00'],
  ['noon', '12:00'],
  ['midnight', '23:59'],
  ['11:59', '23:59'],
  ['7-9 pm', '19:00'],
  ['11-1 pm', '11:00'],
  ['9 to noon', '09:00'],
  ['2:00-3:15', '14:00'],
])('reads "%s" as %s', (text, expected) => {
  expect(findToken(tokenizeDocument(text), 'time').time).toBe(expected);
});

test.each([
  ['HW3', '3'],
  ['Problem Set #12', '12'],
  ['Exam II', 'II'],
  ['Quiz 10/5', null],
  ['Essay 20%', null],
  ['Quiz 10 points', null],
])('gives "%s" the item number %s', (text, expected) => {
  expect(findToken(tokenizeDocument(text), 'noun').number).toBe(expected);
});

test.each([
  ['Quiz 1. Essay 2; Lab 3', 3],
  ['Ask Dr. Lee by 5 p.m. Friday', 1],
  ['Exam 1 (cells; genes)', 1],
])('splits "%s" into %i sentences', (text, expected) => {
  expect(splitSentences(tokenizeDocument(text))).toHaveLength(expected);
});

test('reads a time with a period after "at"', () => {
  expect(findToken(tokenizeDocument('due at 23.59'), 'time').time).toBe('23:59');
});
