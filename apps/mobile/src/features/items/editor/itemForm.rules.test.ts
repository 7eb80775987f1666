import { buildItem, TEST_TIME_ZONE } from '../../../../test/records';
import { getSeriesTitle } from '../seriesTitle';
import {
  getBlankFormValues,
  getChangedFields,
  getFormValues,
  itemFormSchema,
  listNewItemFields,
} from './itemForm.rules';

const FRIDAY = '2027-03-05';
const MEETINGS = [{ weekday: 5, start: '10:00', end: '10:50' }];

function parseForm(values: object) {
  return itemFormSchema.safeParse({
    ...getBlankFormValues('class', FRIDAY),
    title: 'Quiz',
    ...values,
  });
}

function listNewItems(values: object) {
  return listNewItemFields(parseForm(values).data, MEETINGS, TEST_TIME_ZONE);
}

function getChanges(itemFields: object, editedValues: object) {
  const item = buildItem(itemFields);
  const values = itemFormSchema.parse({ ...getFormValues(item, TEST_TIME_ZONE), ...editedValues });
  return getChangedFields(item, values, MEETINGS, TEST_TIME_ZONE);
}

describe('a new item', () => {
  test('is due at 23:59 if no time is picked', () => {
    expect(listNewItems({})).toMatchObject([{ title: 'Quiz', dueAt: '2027-03-06T04:59:00.000Z' }]);
  });

  test('takes the meeting time if it is an exam on a meeting day', () => {
    expect(listNewItems({ type: 'exam' })).toMatchObject([{ dueAt: '2027-03-05T15:00:00.000Z' }]);
  });

  test("takes its type's estimate if the field is empty", () => {
    expect(listNewItems({ type: 'quiz', estHours: '' })).toMatchObject([{ estHours: 1.5 }]);
  });
});

describe('a weekly series', () => {
  test('keeps its local time across the start of DST, and includes the last date', () => {
    expect(listNewItems({ dueTime: '17:00', repeatUntil: '2027-03-19' })).toMatchObject([
      { title: 'Quiz 1', dueAt: '2027-03-05T22:00:00.000Z' },
      { title: 'Quiz 2', dueAt: '2027-03-12T22:00:00.000Z' },
      { title: 'Quiz 3', dueAt: '2027-03-19T21:00:00.000Z' },
    ]);
  });

  test('gives the status and score to its first item only', () => {
    expect(
      listNewItems({ status: 'done', scoreEarned: '90', repeatUntil: '2027-03-12' }),
    ).toMatchObject([
      { status: 'done', scoreEarned: 90 },
      { status: 'todo', scoreEarned: null },
    ]);
  });

  test.each([
    ['Quiz 3', 'Quiz 4'],
    ['HW09', 'HW10'],
    ['Lab #01', 'Lab #02'],
    ['Response to 1984', 'Response to 1984 2'],
    ['Chapters 1-2', 'Chapters 1-2 2'],
  ])('follows "%s" with "%s"', (title, expected) => {
    expect(getSeriesTitle(title, 1)).toBe(expected);
  });

  test('keeps a numbered title within the maximum length', () => {
    expect(getSeriesTitle('x'.repeat(200), 9)).toBe(`${'x'.repeat(198)}10`);
  });
});

describe('an edit', () => {
  test('contains only the changed field', () => {
    expect(getChanges({}, { title: 'Final essay' })).toEqual({ title: 'Final essay' });
  });

  test('is empty if the form only rounded the stored values', () => {
    expect(getChanges({ weightPct: 10 / 3, dueAt: '2027-02-13T04:59:59.000Z' }, {})).toEqual({});
  });

  test('removes the due time together with the date', () => {
    expect(getChanges({}, { dueDate: null })).toEqual({ dueAt: null });
  });
});

test.each([
  ['title', '   '],
  ['classId', ''],
  ['weightPct', '101'],
  ['estHours', 'two'],
  ['scoreEarned', '460'],
  ['scorePossible', '0'],
  ['repeatUntil', '2027-03-11'],
  ['repeatUntil', '2029-03-05'],
])('rejects %s "%s"', (name, value) => {
  expect(parseForm({ [name]: value }).error.issues[0].path).toEqual([name]);
});
