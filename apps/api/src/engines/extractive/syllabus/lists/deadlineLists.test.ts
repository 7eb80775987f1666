import { expect, test } from 'vitest';
import { parseLines } from '../../../../../test/textFiles';
import { listDeadlines, parseItems } from '../../../../../test/syllabi';

test.each([
  ['commas', 'Sep 14, Quiz 1', 'Sep 21, Field notes', 'Oct 5, Lab 2'],
  ['semicolons', 'Quiz 1;14.09.2026', 'Field notes;21.09.2026', 'Lab 2;05.10.2026'],
  ['tabs', 'Quiz 1\tSep 14', 'Field notes\tSep 21', 'Lab 2\tOct 5'],
  ['a note on one row', 'Quiz 1, Sep 14', 'Field notes, Sep 21, handwritten', 'Lab 2, Oct 5'],
  ['one line, titles first', 'quiz 1 Sep 14; field notes Sep 21; lab 2 Oct 5'],
  ['a last "and"', 'Quiz 1 Sep 14, field notes Sep 21 and Lab 2 Oct 5'],
  ['remarks below it', '9/14 Quiz 1', '9/21 Field notes', '10/5 Lab 2', 'buy goggles', 'ask Sam'],
  [
    'timestamps and descriptions',
    'Title,Date,Description',
    'Quiz 1,2026-09-14T09:00:00,in the hall',
    'Field notes,2026-09-21T17:00:00,typed',
    'Lab 2,2026-10-05T17:00:00,with Sam',
  ],
  ['one line, dates first', '9/14 quiz1, 9/21 field notes, 10/5 lab2'],
  ['a task list', '- [ ] **Quiz 1** — Sep 14', '- [x] Field notes — Sep 21', '- [ ] Lab 2 — Oct 5'],
  [
    'a cell a line, titles first',
    'Assignment',
    'Due',
    'Quiz 1',
    '9/14',
    'Field notes',
    '9/21',
    'Lab 2',
    '10/5',
  ],
  [
    'a cell a line, dates first',
    'Date',
    'Item',
    '9/14',
    'Quiz 1',
    '9/21',
    'Field notes',
    '10/5',
    'Lab 2',
  ],
])('reads every entry of a list with %s', async (_name, ...lines) => {
  expect(await listDeadlines(parseLines(...lines))).toEqual([
    '09-14 Quiz 1',
    '09-21 Field notes',
    '10-05 Lab 2',
  ]);
});

test.each([
  ['Sep 14, Quiz 1, 5%', 'Sep 21, Field notes, 10%'],
  ['Sep 14, Quiz 1, 5%; Sep 21, Field notes, 10%'],
  ['Weight,Name,Date,Remarks', '5,Quiz 1,9/14,easy', '10,Field notes,9/21,long'],
])('gives each entry its own weight in %j', async (...lines) => {
  expect(await parseItems(parseLines(...lines))).toMatchObject([
    { title: 'Quiz 1', weightPct: 5 },
    { title: 'Field notes', weightPct: 10 },
  ]);
});

test("takes an item's type from the type column of a tracker", async () => {
  const blocks = parseLines('Course,Title,Type,Date,Status', 'GEO 110,Chapter 3,Quiz,9/14,Open');

  expect(await parseItems(blocks)).toMatchObject([{ title: 'Chapter 3 Quiz', type: 'quiz' }]);
});

test.each(['Fall break', 'Withdrawal deadline', 'Review for Exam 1', 'HW 3 out', 'Guest lecture'])(
  'omits "%s" from a list of deadlines',
  async (title) => {
    const lines = ['Sep 14: Quiz 1', `Sep 21: ${title}`, 'Oct 5: Quiz 2'];

    expect(await listDeadlines(lines)).toEqual(['09-14 Quiz 1', '10-05 Quiz 2']);
  },
);

test('does not read a list of topics as a list of deadlines', async () => {
  const lines = ['9/1 Rivers', '9/8 Quiz 1', '9/15 Deltas', '9/22 Quiz 2', '9/29 Glaciers'];

  expect(await listDeadlines(lines)).toEqual(['09-08 Quiz 1', '09-22 Quiz 2']);
});

test.each([
  ['Lab 2 - Osmosis', 'Lab 2 - Osmosis'],
  ['Field notes (two pages)', 'Field notes'],
  ['Field notes - bring a copy', 'Field notes'],
  ['Exam 1 rivers through deltas', 'Exam 1'],
])('shortens the entry "%s" to "%s"', async (entry, title) => {
  const items = await parseItems([`${entry}, Sep 14, 5%`, 'Quiz 1, Oct 5']);

  expect(items[0]).toMatchObject({ title });
});

test.each([
  ['Term paper', ['Term paper 9/14, quiz 1 9/21, quiz 2 9/28']],
  ['Egg Drop Design', ['Egg Drop Design', 'Due Sep 14', 'Bridge Design', 'Due Sep 21']],
])('keeps "%s", although it has a word of the academic calendar', async (title, lines) => {
  expect(await listDeadlines(lines)).toContain(`09-14 ${title}`);
});
