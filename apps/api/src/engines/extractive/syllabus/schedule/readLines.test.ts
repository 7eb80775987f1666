import { expect, test } from 'vitest';
import { buildHeading } from '../../../../../test/blocks';
import { buildSchedule, readSyllabusLines } from '../../../../../test/syllabi';
import { formatDay } from '../../../syllabusDates';

function findQuizLine(content) {
  return readSyllabusLines(content).find((line) => line.text.includes('Quiz'));
}

function getQuizDays(content) {
  const { first, last } = findQuizLine(content).period;
  return [first, last].map(({ day }) => formatDay(day).slice(5));
}

test.each([
  ['another cell', [buildSchedule('Sep 3 | Cells | Quiz 1')]],
  ['a date that wraps in its cell', [buildSchedule('Aug 25 | Cells', 'Thu\nSep 3 | Quiz 1')]],
  [
    'a date above a deadline with a policy word',
    ['Sep 3: Cells', 'Requirements memo due', 'Quiz 1'],
  ],
  ['a merged cell above', [buildSchedule('Sep 3 | Cells', ' | Quiz 1')]],
  [
    'the previous page',
    [buildSchedule('Date | Topic', 'Sep 3 | Cells'), buildSchedule(' | Quiz 1')],
  ],
  ['a week and a weekday cell', [buildSchedule('Aug 31 - Sep 4 | Tue | Cells', ' | Thu | Quiz 1')]],
  [
    'a week and a weekday column',
    [buildSchedule('Week of | Tuesday | Thursday', 'Aug 31 | Cells | Quiz 1')],
  ],
  ['a week number and a weekday', [buildSchedule('Week | Day | Topic', '2 | Thu | Quiz 1')]],
  ['a month cell and a day cell', [buildSchedule('Sept | 1 | T | Cells', ' | 3 | Th | Quiz 1')]],
  ['a day under a full date', [buildSchedule('Sep 1 | Cells', '3 | Quiz 1')]],
  ['a row of dates above', [buildSchedule('9/1 | 9/3', 'Cells | Quiz 1')]],
  [
    'a row of dates above a week number',
    [buildSchedule('Week | Tue | Thu', ' | 9/1 | 9/3', '5 | Cells | Quiz 1')],
  ],
  [
    'a month calendar',
    [buildHeading('September'), buildSchedule('Mon | Tue | Thu', '31 | 1 | 3\nQuiz 1')],
  ],
  ['the second of two schedules side by side', [buildSchedule('8/25 | Cells | 9/3 | Quiz 1')]],
  ['a cell with a date for each paragraph', [buildSchedule('Sep 1, 3 | Cells\nQuiz 1')]],
  ['a dated heading', [buildHeading('Cells (September 3)'), 'Membranes', 'Quiz 1']],
  ['a weekday under a dated week', ['Week 2: Aug 31 - Sep 4', 'Thursday: Enzymes', 'Quiz 1']],
  ['a day under a month heading', [buildHeading('September'), '1 Cells', '3 Quiz 1']],
])('dates a line from %s', (_, content) => {
  expect(getQuizDays(content)).toEqual(['09-03', '09-03']);
});

test('gives a "week of" row seven days', () => {
  expect(getQuizDays([buildSchedule('Week of | Topic', 'Aug 31 | Quiz 1')])).toEqual([
    '08-31',
    '09-06',
  ]);
});

test('flags a week that is counted from the start of the term as inferred', () => {
  expect(findQuizLine(['Week 3', 'Quiz 1']).period.first.flags).toEqual(['inferred']);
});

test.each([
  ['a policy heading', ['Dec 3: Review', buildHeading('Grading'), 'Quiz 1']],
  ['an outer heading', [buildHeading('Dec 3', { level: 2 }), buildHeading('Appendix'), 'Quiz 1']],
  ['a row with other text in the date column', [buildSchedule('Dec 3 | Review', 'Later | Quiz 1')]],
])('stops applying a date at %s', (_, content) => {
  expect(findQuizLine(content).period).toBeNull();
});

test('joins an item with the due date and weight in its row', () => {
  const line = findQuizLine([buildSchedule('Quiz | Due | Weight', '2 | Oct 5 | 10')]);

  expect(line.text).toBe('Quiz 2 due Oct 5, 10%');
});

test('flags a date that disagrees with the weekday column', () => {
  const { first } = findQuizLine([
    buildSchedule('Date | Day | Topic', 'Sep 5 | Fri | Quiz 1'),
  ]).period;

  expect([formatDay(first.day), first.flags]).toEqual(['2026-09-05', ['weekday_mismatch']]);
});

test('keeps the header of a schedule that another table interrupts', () => {
  const line = findQuizLine([
    buildSchedule('Date | Topic | Due', 'Sep 1 | Cells |'),
    buildSchedule('Lab room | B12'),
    buildSchedule('Sep 3 | Enzymes | Quiz 1'),
  ]);

  expect(line.label).toBe('Due');
});
