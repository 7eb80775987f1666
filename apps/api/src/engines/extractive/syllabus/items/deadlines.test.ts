import { expect, test } from 'vitest';
import { buildSchedule, listDeadlines, parseItems } from '../../../../../test/syllabi';

test.each([
  ['Quiz 4', ['09-15 Quiz 4']],
  ['HW 3 out, HW 2 due', ['09-15 HW 2']],
  ['Out: HW3 Due: HW2', ['09-15 HW 2']],
  ['Quiz 1; Essay 1 due', ['09-15 Essay 1', '09-15 Quiz 1']],
  ['Homework 2 (due 9/22)', ['09-22 Homework 2']],
  ['Essay 1 due Friday', ['09-18 Essay 1']],
  ['Essay 1: Campus Map due', ['09-15 Essay 1: Campus Map']],
  ['Quiz: Chapter 2', ['09-15 Quiz: Chapter 2']],
  ['Quiz 2 - Enzyme Kinetics', ['09-15 Quiz 2']],
  ['Case 2 out (due 9/22)', ['09-22 Case 2']],
  ['Review paper due', ['09-15 Review paper']],
  ['Exam - II', ['09-15 Exam II']],
  ['Online drills 2.1, 2.2 (due 9/17)', ['09-17 Online drills 2.1, 2.2']],
  ['Outline/Summary due', ['09-15 Outline/Summary']],
  ['Essay 2 and Final Showcase due', ['09-15 Essay 2', '09-15 Final Showcase']],
  ['Tutorial #3 due', ['09-15 Tutorial 3']],
  ['Asst 2 due Sep, 17th', ['09-17 Assignment 2']],
  ['Submit field notes on Canvas', ['09-15 Field notes']],
  ['Assignment due: River Map', ['09-15 River Map']],
  ['Exam 1 (covers classes through Sep 10)', ['09-15 Exam 1']],
])('finds the deadlines in the row "%s"', async (cell, expected) => {
  expect(await listDeadlines([buildSchedule(`Sep 15 | ${cell}`)])).toEqual(expected);
});

test.each([
  'Photosynthesis',
  'Fall break',
  'HW 3 out',
  'Exam 1 returned',
  'The ratio test',
  'Final thoughts',
  'Immune Response II',
  'Project management',
  'Lab 3',
  'Giving an oral presentation',
  'Project 2: work day',
  'Test & repair of circuits',
  'Course summary and final',
])('finds no deadline in the row "%s"', async (cell) => {
  expect(await listDeadlines([buildSchedule(`Sep 15 | ${cell}`)])).toEqual([]);
});

test.each([
  ['On October 8 there will be a midterm.', ['10-08 Midterm']],
  ['The midterm is on Oct 8 and covers everything through Oct 1.', ['10-08 Midterm']],
  ['Essay 1 is posted on Oct 1 and due on Oct 8.', ['10-08 Essay 1']],
  ['Essay 1 and Quiz 2 are due Oct 8.', ['10-08 Essay 1', '10-08 Quiz 2']],
  ['Exam 1: Oct 6 (9 am) to Oct 8', ['10-08 Exam 1']],
  ['We have quizzes on Sep 4 and 18.', ['09-04 Quiz 1', '09-18 Quiz 2']],
  ['Journal due Sep 4, Oct 2 and Nov 6', ['09-04 Journal 1', '10-02 Journal 2', '11-06 Journal 3']],
  ['A printed copy of the field report is due Oct 8.', ['10-08 Field report']],
  ['The memo must be submitted via the Assignments page by Oct 8.', ['10-08 Memo']],
  ['Exam 1 and Exam 2 will be on Oct 1 and Nov 5.', ['10-01 Exam 1', '11-05 Exam 2']],
  ['The exams are on Oct 1 (Exam 1) and Nov 5 (Exam 2).', ['10-01 Exam 1', '11-05 Exam 2']],
  ['Exams: Exam 1, Oct 1; Exam 2, Nov 5', ['10-01 Exam 1', '11-05 Exam 2']],
  ['The essay is due on the day of the final exam, Dec 10.', ['12-10 Essay']],
  ['The essay is due at our final meeting, Dec 3.', ['12-03 Essay']],
  ['The take-home exam goes out Oct 1 and must be returned by Oct 8.', ['10-08 Take-home exam']],
  ['Labs 3-4 are due Oct 1 and Nov 5.', ['10-01 Lab 3', '11-05 Lab 4']],
  ['Essays are assigned Oct 1 and due Oct 8.', ['10-08 Essay']],
  ['HW 2 is due this Friday.', ['undated HW 2']],
  ['The tentative midterm date is Oct 8.', ['10-08 Midterm']],
  ['9/4 Quiz 1, 9/18 Quiz 2', ['09-04 Quiz 1', '09-18 Quiz 2']],
  ['Quiz 1 9/4 Quiz 2 9/18', ['09-04 Quiz 1', '09-18 Quiz 2']],
  ['Quiz 1 and Quiz 2 are on 9/4 and 9/18, respectively.', ['09-04 Quiz 1', '09-18 Quiz 2']],
  [
    'There are two quizzes. The first is on 9/4 and the second on 9/18.',
    ['09-04 Quiz 1', '09-18 Quiz 2'],
  ],
])('finds the deadlines in "%s"', async (text, expected) => {
  expect(await listDeadlines([text])).toEqual(expected);
});

test.each([
  'If you need extra time for the midterm, let me know by Sep 15.',
  'If an essay is due Oct 8, expect comments a week later.',
  'Homework 1 will be posted on Sep 1.',
  'Final exams begin Dec 9.',
  'Suppose an essay is due Oct 8.',
  'Each exam covers 1/3rd of the course.',
  'If the Oct 8 class is closed, the topic moves to the final exam.',
])('finds no deadline in "%s"', async (text) => {
  expect(await listDeadlines([text])).toEqual([]);
});

test.each([
  ['a due column', ['Assignment | Assigned | Due', 'Shell | 9/1 | 9/15'], '09-15 Shell'],
  ['a due column that comes first', ['Due date | Assignment', '9/15 | Resume'], '09-15 Resume'],
  [
    'a numbered name after its topic',
    ['Assignment | Kind | Due', 'Sampling | Essay 2 | 9/15'],
    '09-15 Essay 2',
  ],
  [
    'a list of problems',
    ['Topic | Homework | Due', 'Limits | Ch. 2: #4, 9 | 9/15'],
    '09-15 Homework',
  ],
  ['a name that continues after its noun', ['Final Map | 9/15 | 5%'], '09-15 Final Map'],
  ['a session code before each date', ['L3 - 9/15 | Tides | Quiz 1'], '09-15 Quiz 1'],
  ['a code under the name of an item', ['Date | Quiz', '9/15 | Q2'], '09-15 Quiz 2'],
  ['a label in its first column', ['9/15 | Tides', 'Due | Sketch'], '09-15 Sketch'],
  ['full-width rows', ['Week 4 | 9/15', 'Unit 2 Quiz |', 'Essay 1 due |'], '09-15 Essay 1'],
  [
    'a bare noun in a due entry',
    ['Date | Topic | Due', '9/15 | Tides | Outline of river survey'],
    '09-15 Outline of river survey',
  ],
  ['a date below an item', ['9/8 | Tides | Essay 1, 5%\nSep 15'], '09-15 Essay 1'],
  ['a date in a description', ['Test 1 | 10% | Written in the gym on Sep 15'], '09-15 Test 1'],
  [
    'preparation in its due column',
    ['Date | Topic | Due', '9/15 | Tides | Bring boots\nCoastal Plains by Okafor (2019)\nSketch'],
    '09-15 Sketch',
  ],
  ['columns for out and due', ['Date | Out | Due', '9/15 | HW 2 | HW 1'], '09-15 HW 1'],
])('reads a table with %s', async (_, rows, expected) => {
  expect(await listDeadlines([buildSchedule(...rows)])).toEqual([expected]);
});

test('reads the dates on the line after "Test dates"', async () => {
  expect(await listDeadlines(['Test dates:', 'Sep 4\tOct 9'])).toEqual([
    '09-04 Test 1',
    '10-09 Test 2',
  ]);
});

test.each([
  [
    ['Papers are due on these dates:', 'Sep 4', 'Oct 9'],
    ['09-04 Paper', '10-09 Paper'],
  ],
  [['The midterm will be held on:', 'Oct 9 at noon. Exam rooms vary.'], ['10-09 Midterm']],
])('reads the dates below their introduction in %j', async (content, expected) => {
  expect(await listDeadlines(content)).toEqual(expected);
});

test("does not give a row's due date to the item of an earlier row", async () => {
  const table = buildSchedule('9/8 | Tides | Exam 1', '9/15 | Waves | Read ch. 4 (due 9/17)');

  expect(await listDeadlines([table])).not.toContain('09-17 Exam 1');
});

test('does not read a cancelled class in the due column as a due date', async () => {
  const table = buildSchedule('Date | Topic | Due', '9/15 | Tides | No class 9/17');

  expect(await listDeadlines([table])).toEqual([]);
});

test('reads a table with one item a column', async () => {
  const table = buildSchedule('Exam 1 | Exam 2 | Final', '9/25 | 10/30 | 12/11');

  expect(await listDeadlines([table])).toEqual(['09-25 Exam 1', '10-30 Exam 2', '12-11 Final']);
});

test.each([
  [['Final exam: TBA']],
  [['The final exam is during finals week (Dec 9-15).']],
  [['Dec 3: Last lecture', 'Final exam: date to be announced']],
  [['Final exam 30%', 'Final exam: TBA']],
  [['Week of Dec 7: Final exam']],
  [['There will be a final exam.']],
  [['Final exam: TBA', 'Oct 20: Fall break']],
  [['The final exam falls between Dec 7 and Dec 14.']],
])('gives one item that needs a date for %j', async (content) => {
  expect(await parseItems(content)).toMatchObject([
    { title: 'Final exam', dueDate: null, flags: ['needs_date'] },
  ]);
});

test('keeps the date when only the room is to be announced', async () => {
  expect(await listDeadlines(['Dec 10', 'Final exam, room TBA'])).toEqual(['12-10 Final exam']);
});

test("takes the time from the header of an item's column", async () => {
  const items = await parseItems([buildSchedule('Date | Due by noon', 'Oct 6 | Essay 1')]);

  expect(items).toMatchObject([{ dueTime: '12:00' }]);
});

test('takes the time at which an exam closes', async () => {
  const items = await parseItems(['Exam 1 opens Oct 6 at 8 am and closes Oct 8 at 5 pm.']);

  expect(items).toMatchObject([{ dueDate: '2026-10-08', dueTime: '17:00' }]);
});

test('reads a paper in the readings column as a reading', async () => {
  const items = await parseItems([buildSchedule('Date | Readings', '9/15 | Paper 4')]);

  expect(items).toMatchObject([{ type: 'reading' }]);
});
