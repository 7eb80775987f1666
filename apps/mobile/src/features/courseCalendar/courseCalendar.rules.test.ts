import { buildClass } from '../../../test/records';
import { listChangedEvents, matchCourses } from './courseCalendar.rules';

const TODAY = '2027-02-09';
const EVENT = {
  uid: '1',
  title: 'Essay',
  courseName: 'BIOL-110',
  dueDate: '2027-02-12',
  dueTime: null,
  isCancelled: false,
};
const CLASSES = [
  buildClass({ id: 'lecture' }),
  buildClass({ id: 'lab', name: 'Lab', code: 'BIOL 110L' }),
];

test.each([
  ['2027SP-BIOL110-01', 'lecture'],
  ['biol_110L', 'lab'],
  ['Cell Biology (Spring)', 'lecture'],
  ['BIOL 1100', null],
  ['', null],
])('matches the course "%s" to the class %s', (courseName, classId) => {
  const calendar = { events: [{ ...EVENT, courseName }], reviewedEvents: [], courseMatches: [] };

  expect(matchCourses(calendar, CLASSES)).toEqual([{ courseName, classId }]);
});

test('keeps a course skipped although its code matches a class', () => {
  const courseMatches = [{ courseName: EVENT.courseName, classId: null }];

  expect(matchCourses({ events: [EVENT], reviewedEvents: [], courseMatches }, CLASSES)).toEqual(
    courseMatches,
  );
});

test.each([
  ['an unchanged event', [EVENT], [EVENT], 0],
  ['a new event', [], [EVENT], 1],
  ['a moved event', [EVENT], [{ ...EVENT, dueTime: '09:00' }], 1],
  ['a cancelled event', [EVENT], [{ ...EVENT, isCancelled: true }], 1],
  ['a future event that left the feed', [EVENT], [], 1],
  ['a past event that left the feed', [{ ...EVENT, dueDate: '2027-01-05' }], [], 0],
])('counts the changes of %s', (_description, reviewedEvents, events, expectedCount) => {
  expect(listChangedEvents({ events, reviewedEvents, courseMatches: [] }, TODAY)).toHaveLength(
    expectedCount,
  );
});

test('ignores changes in a skipped course', () => {
  const courseMatches = [{ courseName: EVENT.courseName, classId: null }];

  expect(listChangedEvents({ events: [EVENT], reviewedEvents: [], courseMatches }, TODAY)).toEqual(
    [],
  );
});
