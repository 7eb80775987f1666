import { applyReview, listItemsOfClasses } from '../src/features/review/applyReview';
import { buildReviewRows } from '../src/features/review/review.rules';
import { startDevice } from './device';
import { buildItem, buildSemester, TEST_TIME_ZONE } from './records';

export const semester = buildSemester();
export const classId = semester.classes[0].id;
export const context = { ...semester, timeZone: TEST_TIME_ZONE };

/** The default equals the default item: "Essay", due on Friday, February 12. */
export function buildDeadline(fields = {}) {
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

export function buildWeeklyDeadlines(fields = {}) {
  return ['2027-02-12', '2027-02-19', '2027-02-26'].map((dueDate) =>
    buildDeadline({ ...fields, dueDate }),
  );
}

export function buildSyllabusItem(fields = {}) {
  return buildItem({ classId, source: 'syllabus', ...fields });
}

export function buildRows(deadlines, items = []) {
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

export async function confirmRows(rows, items = [], doneRows = []) {
  const { session } = await startDevice({ records: { ...semester, items } });
  await session.writeRecords((writer) =>
    applyReview(writer, { rows, source: 'syllabus', doneRows }, context),
  );
  return session.database.read((executor) => listItemsOfClasses(executor, [classId]));
}
