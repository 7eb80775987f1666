import { buildItem, TEST_TIME, TEST_TIME_ZONE } from '../../../test/records';
import {
  findWeakestTopic,
  formatCountdown,
  isInPracticeWindow,
  selectExamMaterials,
} from './readiness.rules';

const CURRENT_TIME = { now: TEST_TIME, today: '2027-02-09', timeZone: TEST_TIME_ZONE };
const MIDTERM = buildItem({ type: 'exam', dueAt: '2027-02-01T15:00:00.000Z' });
const FINAL = buildItem({ type: 'exam', dueAt: '2027-05-10T15:00:00.000Z' });
const MATERIALS = [
  { id: 'syllabus', kind: 'syllabus', createdAt: '2027-01-11T15:00:00.000Z' },
  { id: 'january', kind: 'notes', createdAt: '2027-01-20T15:00:00.000Z' },
  { id: 'february', kind: 'slides', createdAt: '2027-02-05T15:00:00.000Z' },
];

test.each([
  ['the first exam covers what was added before it, except the syllabus', MIDTERM, ['january']],
  ['a later exam covers what was added since the previous one', FINAL, ['february']],
  [
    'linked materials replace the default',
    { ...FINAL, materialIds: ['january', 'deleted'] },
    ['january'],
  ],
])('%s', (_description, exam, expectedIds) => {
  expect(selectExamMaterials(exam, [MIDTERM, FINAL], MATERIALS).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('finds the topic with the lowest mastery', () => {
  expect(findWeakestTopic([{ mastery: 0.8 }, { mastery: 0.3 }, { mastery: 0.5 }])).toEqual({
    mastery: 0.3,
  });
});

test.each([
  ['2027-02-13T04:59:00.000Z', true],
  ['2027-02-13T05:00:00.000Z', false],
  ['2027-02-09T14:00:00.000Z', false],
])('for an exam at %s, isInPracticeWindow is %s', (dueAt, expected) => {
  expect(isInPracticeWindow(dueAt, CURRENT_TIME)).toBe(expected);
});

test.each([
  ['2027-02-10T04:59:00.000Z', 'Today'],
  ['2027-02-12T15:00:00.000Z', '3 days left'],
  [null, 'No date yet'],
])('formats the countdown to %s as "%s"', (dueAt, expected) => {
  expect(formatCountdown(dueAt, CURRENT_TIME)).toBe(expected);
});
