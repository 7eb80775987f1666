import { expect, test } from 'vitest';
import { listDeadlines, parseItems } from '../../../../../test/syllabi';

const SHORT_TERM = { term: { startDate: '2026-08-31', endDate: '2026-09-20' } };

test('applies a blanket due time to the items of its kind', async () => {
  const items = await parseItems([
    'Problem sets are due at 5 pm.',
    'Sep 4: Problem Set 1',
    'Sep 8: Exam 1',
  ]);

  expect(items.map((item) => item.dueTime)).toEqual(['17:00', null]);
});

test("prefers an item's own time to the blanket one", async () => {
  const items = await parseItems(['All assignments are due at 5 pm.', 'Essay 1 due Sep 4 at noon']);

  expect(items).toMatchObject([{ dueTime: '12:00' }]);
});

test("dates a week's item from its usual weekday", async () => {
  const items = await parseItems(['Quizzes are due on Sundays.', 'Aug 31 - Sep 6: Quiz 1']);

  expect(items).toMatchObject([{ dueDate: '2026-09-06', flags: ['inferred'] }]);
});

test('expands "every Friday" into an inferred series', async () => {
  const items = await parseItems(['Reflections are due every Friday at noon.'], SHORT_TERM);

  expect(items).toMatchObject(
    ['2026-09-04', '2026-09-11', '2026-09-18'].map((dueDate) => ({
      title: 'Reflection',
      dueDate,
      dueTime: '12:00',
      flags: ['inferred'],
    })),
  );
});

test.each([
  [['There is a quiz every other Friday.'], ['09-04 Quiz', '09-18 Quiz']],
  [['There is a quiz every Friday except Sep 11.'], ['09-04 Quiz', '09-18 Quiz']],
  [
    ['There is a quiz every Friday.', 'Sep 10-11: Fall break'],
    ['09-04 Quiz', '09-18 Quiz'],
  ],
  [['There is a quiz every Friday, starting Sep 11.'], ['09-11 Quiz', '09-18 Quiz']],
  [['There is a quiz every Friday.', 'Sep 11: Quiz 1'], ['09-11 Quiz 1']],
  [
    ['There is a quiz every Friday.', 'Final: Sep 10'],
    ['09-04 Quiz', '09-10 Final'],
  ],
  [['Memos are due every other Friday (we need them in lab).'], ['09-04 Memo', '09-18 Memo']],
  [['There is a quiz on some Fridays.'], []],
])('limits the series in %j', async (content, expected) => {
  expect(await listDeadlines(content, SHORT_TERM)).toEqual(expected);
});
