import { expect, test } from 'vitest';
import { buildSchedule, listDeadlines, parseItems } from '../../../../../test/syllabi';

test.each([
  ['Reading: The Odyssey, books 1-4', 'Read The Odyssey, books 1-4'],
  ['Okafor, Chapter 3', 'Read Okafor, Chapter 3'],
  [
    'Ada Okafor, “Salt and the City,” Journal of Urban Trade 12 (2004): 1-20.',
    'Read “Salt and the City”',
  ],
])('titles the reading "%s"', async (text, title) => {
  expect(await parseItems(['Sep 1: Trade', text])).toMatchObject([
    { title, type: 'reading', dueDate: '2026-09-01' },
  ]);
});

test('reads a column of chapter numbers', async () => {
  const table = buildSchedule('Date | Topic | Chapter', 'Sep 1 | Cells | 3', 'Sep 3 | Film | none');

  expect(await listDeadlines([table])).toEqual(['09-01 Read Chapter 3']);
});

test('omits the chapters that an exam covers', async () => {
  expect(
    await listDeadlines([buildSchedule('Date | Topic | Chapter', 'Sep 1 | Exam 1 | 1-4')]),
  ).toEqual(['09-01 Exam 1']);
});

test.each([
  [['Sep 1: Trade', 'Recommended:', 'Okafor, Chapter 3']],
  [['Read Chapter 3 if you need a refresher.']],
])('omits the unassigned reading in %j', async (content) => {
  expect(await parseItems(content)).toEqual([]);
});
