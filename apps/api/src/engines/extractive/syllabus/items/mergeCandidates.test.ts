import { expect, test } from 'vitest';
import { listDeadlines, parseItems } from '../../../../../test/syllabi';

test.each([
  [['Oct 8: Test 1', 'The first midterm is on Oct 8.']],
  [['Oct 8: HW 2 due', 'Homework II is due Oct 8.']],
  [['Oct 8: Research paper due', 'A paper is due on Oct 8.']],
  [['Oct 8: Policy paper due', 'We expect that your research paper is due on Oct 8.']],
  [['The final report is due Oct 8.', 'Oct 5: Tides', 'Final report due']],
  [['Oct 1: Essay 2', 'Oct 8: Essay 2 due']],
  [['Oct 6: Review: Midterm', 'Oct 8: Midterm']],
])('merges %j into one item', async (content) => {
  expect(await parseItems(content)).toMatchObject([{ dueDate: '2026-10-08' }]);
});

test.each([
  [['Oct 1: Quiz', 'Oct 8: Quiz']],
  [['Oct 8: Lab report due', 'Lab report 4: TBA']],
  [['Oct 8: Essay 1 due; Essay 2 due']],
  [['Oct 8: Project due; Project proposal due']],
])('keeps %j as two items', async (content) => {
  expect(await parseItems(content)).toHaveLength(2);
});

test.each(['May 2, 1998', 'May 2'])("omits a citation's date of %s", async (date) => {
  const content = ['Quiz 1: Sep 4', 'Quiz 2: Sep 18', 'Sources', `Commission report, ${date}`];

  expect(await listDeadlines(content)).toEqual(['09-04 Quiz 1', '09-18 Quiz 2']);
});
