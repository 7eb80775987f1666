import { startDevice } from '../../../test/device';
import { buildItem } from '../../../test/records';
import {
  buildDeadline,
  buildRows,
  buildSyllabusItem,
  buildWeeklyDeadlines,
  classId,
  confirmRows,
  context,
  semester,
} from '../../../test/reviews';
import { applyReview, listItemsOfClasses, revertReview } from './applyReview';
import { getDueAt, uncheckChanges } from './review.rules';

test('finds no change in the same syllabus after rows were renamed and dated', async () => {
  const deadlines = [buildDeadline(), buildDeadline({ title: 'Final', dueDate: null })];
  const [essay, final] = buildRows(deadlines);
  const items = await confirmRows([
    { ...essay, title: 'Big paper' },
    { ...final, dueDate: '2027-05-10' },
  ]);

  expect(buildRows(deadlines, items).map((row) => row.change)).toEqual(['unchanged', 'unchanged']);
});

test('keeps a corrected date when the same syllabus is confirmed again', async () => {
  const [row] = buildRows([buildDeadline()]);
  const items = await confirmRows([{ ...row, dueDate: '2027-02-19' }]);

  const rows = uncheckChanges(buildRows([buildDeadline()], items));

  expect(await confirmRows(rows, items)).toMatchObject([{ dueAt: '2027-02-20T04:59:00.000Z' }]);
});

test('moves an item in place, keeping its status, estimate and reminders', async () => {
  const keptFields = {
    status: 'in_progress',
    estHours: 9,
    reminderOffsetsMin: [30],
    weightPct: 10,
  };
  const item = buildSyllabusItem(keptFields);

  const items = await confirmRows(buildRows([buildDeadline({ dueDate: '2027-02-19' })], [item]), [
    item,
  ]);

  expect(items).toMatchObject([{ ...keptFields, id: item.id, dueAt: '2027-02-20T04:59:00.000Z' }]);
});

test('offers only the dropped occurrence of a numbered series for removal', async () => {
  const deadlines = buildWeeklyDeadlines();
  const items = await confirmRows(buildRows(deadlines));

  expect(buildRows(deadlines.slice(1), items)).toMatchObject([
    { title: 'Essay 2', change: 'unchanged' },
    { title: 'Essay 3', change: 'unchanged' },
    { title: 'Essay 1', change: 'removed' },
  ]);
});

test('keeps a time that the student set when the date moves', () => {
  const [row] = buildRows(
    [buildDeadline({ dueDate: '2027-02-19' })],
    [buildSyllabusItem({ dueAt: '2027-02-12T22:00:00.000Z' })],
  );

  expect(getDueAt(row, context)).toBe('2027-02-19T22:00:00.000Z');
});

test.each([
  { isChecked: false, expectedCount: 1 },
  { isChecked: true, expectedCount: 0 },
])(
  'leaves $expectedCount items when an unlisted item has isChecked $isChecked',
  async ({ isChecked, expectedCount }) => {
    const item = buildSyllabusItem();
    const [row] = buildRows([], [item]);

    expect(await confirmRows([{ ...row, isChecked }], [item])).toHaveLength(expectedCount);
  },
);

test('offers an unlisted syllabus item unchecked, and no manual item', () => {
  expect(buildRows([], [buildSyllabusItem(), buildItem({ classId })])).toMatchObject([
    { change: 'removed', isChecked: false },
  ]);
});

test('moves only the changed occurrence of a series with one title', () => {
  const items = ['2027-02-13T04:59:00.000Z', '2027-02-20T04:59:00.000Z'].map((dueAt) =>
    buildSyllabusItem({ dueAt }),
  );

  const rows = buildRows(
    ['2027-02-18', '2027-02-19'].map((dueDate) => buildDeadline({ dueDate })),
    items,
  );

  expect(rows).toMatchObject([
    { id: items[0].id, change: 'changed' },
    { id: items[1].id, change: 'unchanged' },
  ]);
});

test.each([
  ['Homework 3', 'HW #03', 'unchanged'],
  ['Quiz 1', 'Quiz 1: Cell structure', 'unchanged'],
  ['Midterm', 'Midterm Exam', 'unchanged'],
  ['Lab 3: Paper circuits', 'Lab 3', 'unchanged'],
  ['Lab 3', 'Lab 3: Paper circuits', 'unchanged'],
  ['Week 3: Discussion', 'Week 3: Quiz', 'new'],
  ['Quiz 1', 'Quiz 10', 'new'],
  ['Essay 1', 'Essay 1 draft', 'new'],
  ['Final', 'Final project', 'new'],
])(
  'given the item "%s", treats "%s" on the same date as %s',
  (itemTitle, title, expectedChange) => {
    expect(
      buildRows([buildDeadline({ title })], [buildSyllabusItem({ title: itemTitle })])[0].change,
    ).toBe(expectedChange);
  },
);

test('moves an item onto the former date of one with a similar title', () => {
  const items = [
    buildSyllabusItem({ title: 'Essay sources', dueAt: '2027-02-06T04:59:00.000Z' }),
    buildSyllabusItem(),
  ];

  const rows = buildRows(
    [buildDeadline({ title: 'Essay sources' }), buildDeadline({ dueDate: '2027-02-19' })],
    items,
  );

  expect(rows).toMatchObject(items.map(({ id }) => ({ id, change: 'changed' })));
});

test('follows a calendar event whose title and date both changed', () => {
  const rows = buildRows(
    [buildDeadline({ title: 'Reflection', dueDate: '2027-03-01', calendarUid: 'event-1' })],
    [buildSyllabusItem({ calendarUid: 'event-1' })],
  );

  expect(rows).toMatchObject([{ change: 'changed' }]);
});

test('reverting a review restores moved and removed items, and deletes added ones', async () => {
  const items = [
    buildSyllabusItem(),
    buildSyllabusItem({ title: 'Poster', dueAt: '2027-03-06T04:59:00.000Z' }),
  ];
  const deadlines = [buildDeadline({ dueDate: '2027-02-19' }), buildDeadline({ title: 'Survey' })];
  const rows = buildRows(deadlines, items).map((row) => ({ ...row, isChecked: true }));
  const { session } = await startDevice({ records: { ...semester, items } });
  await session.writeRecords((writer) =>
    applyReview(writer, { rows, source: 'syllabus', doneRows: [] }, context),
  );

  await session.writeRecords((writer) => revertReview(writer, rows));

  expect(
    await session.database.read((executor) => listItemsOfClasses(executor, [classId])),
  ).toMatchObject(items.map(({ id, dueAt }) => ({ id, dueAt })));
});
