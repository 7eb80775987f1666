import { startDevice } from '../../../test/device';
import { buildItem, buildSemester, TEST_TIME, TEST_TIME_ZONE } from '../../../test/records';
import { applyReview, listItemsOfClasses } from './applyReview';
import {
  buildReviewRows,
  getDueAt,
  getFlag,
  listBlockingRows,
  listPastRows,
  suggestDueDate,
} from './review.rules';
import { buildReviewEntries } from './sections.rules';

const semester = buildSemester();
const classId = semester.classes[0].id;
const context = { ...semester, timeZone: TEST_TIME_ZONE };

/** The default equals the default item: "Essay", due on Friday, February 12. */
function buildDeadline(fields = {}) {
  return {
    classId,
    title: 'Essay',
    type: 'assignment',
    dueDate: '2027-02-12',
    dueTime: null,
    weightPct: null,
    flags: [],
    sourceLine: null,
    calendarUid: null,
    ...fields,
  };
}

function buildWeeklyDeadlines(fields = {}) {
  return ['2027-02-12', '2027-02-19', '2027-02-26'].map((dueDate) =>
    buildDeadline({ ...fields, dueDate }),
  );
}

function buildSyllabusItem(fields = {}) {
  return buildItem({ classId, source: 'syllabus', ...fields });
}

function buildRows(deadlines, items = []) {
  return buildReviewRows(
    {
      deadlines,
      items,
      isRemovable: (item) => item.source === 'syllabus',
      createId: () => crypto.randomUUID(),
    },
    context,
  );
}

async function confirmRows(rows, items = [], doneRows = []) {
  const { session } = await startDevice({ records: { ...semester, items } });
  await session.writeRecords((writer) =>
    applyReview(writer, { rows, source: 'syllabus', doneRows }, context),
  );
  return session.database.read((executor) => listItemsOfClasses(executor, [classId]));
}

describe('a first review', () => {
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
});

describe('a revision', () => {
  test('finds no change in the same syllabus after rows were renamed and dated', async () => {
    const deadlines = [buildDeadline(), buildDeadline({ title: 'Final', dueDate: null })];
    const [essay, final] = buildRows(deadlines);
    const items = await confirmRows([
      { ...essay, title: 'Big paper' },
      { ...final, dueDate: '2027-05-10' },
    ]);

    expect(buildRows(deadlines, items).map((row) => row.change)).toEqual([
      'unchanged',
      'unchanged',
    ]);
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

    expect(items).toMatchObject([
      { ...keptFields, id: item.id, dueAt: '2027-02-20T04:59:00.000Z' },
    ]);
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

  test('follows a calendar event whose title and date both changed', () => {
    const rows = buildRows(
      [buildDeadline({ title: 'Reflection', dueDate: '2027-03-01', calendarUid: 'event-1' })],
      [buildSyllabusItem({ calendarUid: 'event-1' })],
    );

    expect(rows).toMatchObject([{ change: 'changed' }]);
  });
});
