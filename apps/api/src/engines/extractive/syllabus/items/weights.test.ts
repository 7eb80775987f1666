import { expect, test } from 'vitest';
import { buildSchedule, parseItems } from '../../../../../test/syllabi';

const SCHEDULE = ['Sep 18: Essay 1 due', 'Oct 16: Essay 2 due', 'Dec 10: Final Exam'];

test.each([
  ['First essay: 10%, second essay: 15%, final: 40%', [10, 15, 40]],
  ['10% Essay 1, 15% Essay 2, 40% final exam', [10, 15, 40]],
  ['Each essay is worth 10% of your grade.', [10, 10, null]],
  ['Essays: 20% (10% each)', [10, 10, null]],
  ['Essay 1: 7,5%; final exam: 42,5 %', [7.5, null, 42.5]],
  ['Two essays: 30%', [15, 15, null]],
  ['Essays: 30%', [null, null, null]],
  ['Essay 1 needs a score over 60%.', [null, null, null]],
  ['Essay 1 will be penalized 10% a day.', [null, null, null]],
])('assigns the weights in "%s"', async (text, expected) => {
  const items = await parseItems([text, ...SCHEDULE]);

  expect(items.map((item) => item.weightPct)).toEqual(expected);
});

test('reads a bare number under a weight header', async () => {
  const items = await parseItems([
    buildSchedule('Component | Weight', 'Final exam | 40'),
    ...SCHEDULE,
  ]);

  expect(items.at(-1).weightPct).toBe(40);
});

test('reads a cell that multiplies a count by a weight', async () => {
  const items = await parseItems([buildSchedule('Essays | 2 x 15%'), ...SCHEDULE]);

  expect(items.map((item) => item.weightPct)).toEqual([15, 15, null]);
});

test('reads a weight in the cell before its item', async () => {
  const items = await parseItems([buildSchedule('40% | Final exam'), ...SCHEDULE]);

  expect(items.at(-1).weightPct).toBe(40);
});

test('lists a graded paper that the schedule omits', async () => {
  expect(await parseItems(['Term paper: 30%', 'Participation: 10%'])).toMatchObject([
    { title: 'Term paper', weightPct: 30, flags: ['needs_date'] },
  ]);
});

test('does not list the description of a graded project as another item', async () => {
  const items = await parseItems(['Term project (30%): you will write a paper that is worth 20%.']);

  expect(items).toMatchObject([{ title: 'Term project' }]);
});
