import { buildCalendar, buildEvent } from '../../../test/iCalendar';
import { getEventType } from './eventText.rules';
import { parseCalendar } from './parseCalendar';

const CONTEXT = { today: '2027-02-09', timeZone: 'America/New_York' };
const START = 'DTSTART:20270213T045900Z';
const WEEKLY_FROM_MARCH_5 = [
  'DTSTART;TZID=America/New_York:20270305T170000',
  'RRULE:FREQ=WEEKLY;COUNT=3',
];

function parseParts(...parts: string[]) {
  return parseCalendar(buildCalendar(...parts), CONTEXT);
}

function listDueTimes(...parts: string[]) {
  return parseParts(...parts).map(({ dueDate, dueTime }) => `${dueDate} ${dueTime}`);
}

test.each([
  ['a UTC time', [START], '2027-02-12 23:59'],
  [
    'a time in another IANA zone',
    ['DTSTART;TZID=America/Los_Angeles:20270212T220000'],
    '2027-02-13 01:00',
  ],
  ['a floating time', ['DTSTART:20270212T090000'], '2027-02-12 09:00'],
  [
    'an all-day event',
    ['DTSTART;VALUE=DATE:20270212', 'DTEND;VALUE=DATE:20270213'],
    '2027-02-12 null',
  ],
  [
    'an all-day event with a repeated VALUE parameter',
    ['DTSTART;VALUE=DATE;VALUE=DATE:20270212'],
    '2027-02-12 null',
  ],
  ['a two-hour event', ['DTSTART:20270212T150000Z', 'DTEND:20270212T170000Z'], '2027-02-12 10:00'],
  [
    'a window of several days',
    ['DTSTART:20270210T150000Z', 'DTEND:20270212T170000Z'],
    '2027-02-12 12:00',
  ],
])('reads the local deadline of %s', (_description, lines, expected) => {
  expect(listDueTimes(buildEvent('1', 'Essay', ...lines))).toEqual([expected]);
});

test('reads a time in a zone that the file defines', () => {
  const zone =
    'BEGIN:VTIMEZONE\r\nTZID:Campus Time\r\nBEGIN:STANDARD\r\nDTSTART:19700101T000000\r\nTZOFFSETFROM:-0700\r\nTZOFFSETTO:-0700\r\nEND:STANDARD\r\nEND:VTIMEZONE';

  expect(
    listDueTimes(zone, buildEvent('1', 'Essay', 'DTSTART;TZID=Campus Time:20270212T090000')),
  ).toEqual(['2027-02-12 11:00']);
});

test('keeps the local time of a recurring event across DST', () => {
  expect(listDueTimes(buildEvent('1', 'Quiz', ...WEEKLY_FROM_MARCH_5))).toEqual([
    '2027-03-05 17:00',
    '2027-03-12 17:00',
    '2027-03-19 17:00',
  ]);
});

test('leaves out an excluded occurrence', () => {
  expect(
    parseParts(
      buildEvent(
        '1',
        'Quiz',
        ...WEEKLY_FROM_MARCH_5,
        'EXDATE;TZID=America/New_York:20270312T170000',
      ),
    ),
  ).toHaveLength(2);
});

test('gives a moved occurrence its new date under its original uid', () => {
  const series = buildEvent('1', 'Quiz', ...WEEKLY_FROM_MARCH_5);
  const exception = buildEvent(
    '1',
    'Quiz',
    'RECURRENCE-ID;TZID=America/New_York:20270312T170000',
    'DTSTART;TZID=America/New_York:20270311T170000',
  );

  expect(parseParts(series, exception)[1]).toMatchObject({
    uid: parseParts(series)[1].uid,
    dueDate: '2027-03-11',
  });
});

test('stops an endless recurrence after 200 days', () => {
  expect(
    parseParts(buildEvent('1', 'Journal', 'DTSTART;VALUE=DATE:20270210', 'RRULE:FREQ=DAILY')),
  ).toHaveLength(200);
});

test.each([
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=DAILY;INTERVAL=7;BYDAY=MO',
  'FREQ=SECONDLY;BYMONTH=4;BYMONTHDAY=31',
  'FREQ=DAILY;INTERVAL=999999999',
])('lists only the start of an event whose rule %s matches no date', (rule) => {
  expect(listDueTimes(buildEvent('1', 'Essay', START, `RRULE:${rule}`))).toEqual([
    '2027-02-12 23:59',
  ]);
});

test('marks a cancelled event', () => {
  expect(parseParts(buildEvent('1', 'Essay', START, 'STATUS:CANCELLED'))).toMatchObject([
    { isCancelled: true },
  ]);
});

test.each([
  ['Canvas', [buildEvent('1', 'Lab 2 [BIOL-110]', START)]],
  [
    'Moodle',
    [
      buildEvent('1', 'Lab 2 is due', START, 'CATEGORIES:BIOL-110'),
      buildEvent('2', 'Quiz 1 opens', START),
    ],
  ],
  [
    'Brightspace',
    ['PRODID:-//D2L//NONSGML v1.0//EN', buildEvent('1', 'Lab 2 - Due', START, 'LOCATION:BIOL-110')],
  ],
  ['a leading code', [buildEvent('1', 'BIOL-110: Lab 2', START)]],
])('separates the title from the course in the style of %s', (_style, parts) => {
  expect(parseParts(...parts)).toMatchObject([{ title: 'Lab 2', courseName: 'BIOL-110' }]);
});

test('reads a file with a byte order mark and LF line ends like a clean one', () => {
  const text = buildCalendar(buildEvent('1', 'Essay', START));

  expect(parseCalendar(`\uFEFF${text.replaceAll('\r', '')}`, CONTEXT)).toEqual(
    parseCalendar(text, CONTEXT),
  );
});

test.each([
  ['<!doctype html><title>Sign in</title>', 'login_required'],
  ['Week 1: Introduction', 'not_a_calendar'],
  [buildCalendar(buildEvent('1', 'Essay', START)).slice(0, -30), 'not_a_calendar'],
  [
    buildCalendar(buildEvent('1', 'Essay', 'DTSTART;TZID=Campus Time:20270212T090000')),
    'unknown_time_zone',
  ],
])('rejects unusable text %#', (text, code) => {
  expect(() => parseCalendar(text, CONTEXT)).toThrow(expect.objectContaining({ code }));
});

test.each([
  ['Final Exam', 'exam'],
  ['Final Project', 'assignment'],
  ['Reading Quiz 2', 'quiz'],
  ['Read chapter 4', 'reading'],
  ['Midterm review session', 'other'],
])('classifies "%s" as %s', (title, expectedType) => {
  expect(getEventType(title)).toBe(expectedType);
});
