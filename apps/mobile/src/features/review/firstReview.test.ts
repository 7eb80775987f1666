import { TEST_TIME } from '../../../test/records';
import {
  buildDeadline,
  buildRows,
  buildWeeklyDeadlines,
  confirmRows,
  context,
} from '../../../test/reviews';
import {
  findExtendedTerm,
  getDueAt,
  getFlag,
  listBlockingRows,
  listPastRows,
  suggestDueDate,
} from './review.rules';
import { buildReviewEntries } from './sections.rules';

test.each([
  ['an assignment at 23:59', { type: 'assignment' }, '2027-02-13T04:59:00.000Z'],
  [
    'an exam on a class day at the start of the meeting',
    { type: 'exam' },
    '2027-02-12T15:00:00.000Z',
  ],
  [
    'an exam on another day at 23:59',
    { type: 'exam', dueDate: '2027-02-11' },
    '2027-02-12T04:59:00.000Z',
  ],
  [
    'an exam with a stated time at that time',
    { type: 'exam', dueTime: '19:00' },
    '2027-02-13T00:00:00.000Z',
  ],
])('schedules %s', (_description, fields, expectedDueAt) => {
  expect(getDueAt(buildDeadline(fields), context)).toBe(expectedDueAt);
});

test('is blocked only by checked rows without a date', () => {
  const [dated, undated] = buildRows([
    buildDeadline(),
    buildDeadline({ title: 'Final', dueDate: null }),
  ]);

  expect(listBlockingRows([dated, undated, { ...undated, isChecked: false }])).toEqual([undated]);
});

test('flags a date outside the term', () => {
  expect(getFlag(buildDeadline({ dueDate: '2027-06-01' }), context)).toBe('outside_term');
});

test.each([
  ['Final exam', '2027-05-14'],
  ['Midterm', '2027-02-09'],
])('opens the date picker of an undated "%s" at %s', (title, expectedDate) => {
  expect(suggestDueDate(buildDeadline({ title }), context, '2027-02-09')).toBe(expectedDate);
});

test.each([
  [['2027-05-14'], undefined],
  [['2027-05-19', '2027-05-17'], '2027-05-19'],
  [['2027-05-17', '2027-09-01'], '2027-05-17'],
])('for the dates %j, offers to end the term on %s', (dueDates, expectedDate) => {
  const rows = buildRows(dueDates.map((dueDate) => buildDeadline({ dueDate })));

  expect(findExtendedTerm(rows, context)?.endDate).toBe(expectedDate);
});

test('collapses readings behind one toggle', () => {
  const rows = buildRows(
    [1, 2].map((number) => buildDeadline({ title: `Chapter ${number}`, type: 'reading' })),
  );

  expect(buildReviewEntries(rows, rows, context, false).map((entry) => entry.type)).toEqual([
    'header',
    'readingsToggle',
  ]);
});

test('saves only past rows as done when asked to', async () => {
  const rows = buildRows([
    buildDeadline({ title: 'Survey', dueDate: '2027-01-15' }),
    buildDeadline(),
  ]);

  const items = await confirmRows(rows, [], listPastRows(rows, context, TEST_TIME));

  expect(items.map((item) => item.status)).toEqual(['done', 'todo']);
});

test('merges rows with the same title and date', async () => {
  expect(
    await confirmRows(buildRows([buildDeadline(), buildDeadline({ title: 'ESSAY' })])),
  ).toHaveLength(1);
});

test('numbers a series with one title in date order', () => {
  const rows = buildRows(buildWeeklyDeadlines().reverse());

  expect(rows.map((row) => row.title)).toEqual(['Essay 3', 'Essay 2', 'Essay 1']);
});

test.each([{ title: 'Lab 2' }, { title: 'Hamlet', type: 'reading' }])(
  'does not number a repeated $title',
  (fields) => {
    expect(buildRows(buildWeeklyDeadlines(fields)).at(-1).title).toBe(fields.title);
  },
);

test('saves no unchecked row', async () => {
  const [row] = buildRows([buildDeadline()]);

  expect(await confirmRows([{ ...row, isChecked: false }])).toEqual([]);
});
