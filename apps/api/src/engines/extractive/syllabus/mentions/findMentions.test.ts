import { expect, test } from 'vitest';
import { buildHeading } from '../../../../../test/blocks';
import { readSyllabusLines } from '../../../../../test/syllabi';
import { findMentions } from './findMentions';

function listNames(...content) {
  return findMentions(readSyllabusLines(content), new Map()).map((mention) => mention.name);
}

test.each([
  ['Cell walls and membranes Problem Set #3 is due', 'Problem Set 3'],
  ['TERM PAPER OUTLINE DUE', 'Term Paper Outline'],
  ['HW4 due', 'HW 4'],
  ['\uFB01nal exam', 'Final exam'],
  ['Lab 3 report due', 'Lab 3 report'],
  ['Draft of Essay 2 due', 'Draft of Essay 2'],
  ['Project Phase 2', 'Project Phase 2'],
  ['Unit 2 Exam', 'Unit 2 Exam'],
  ['Field notes (2 pages) are due', 'Field notes'],
  ['Due: Team charter', 'Team charter'],
  ['Complete Exam 1 before class', 'Exam 1'],
  ['The final paper, a short analysis of a case, is due soon', 'Final paper'],
])('names the item in "%s"', (text, title) => {
  expect(listNames(text)).toMatchObject([{ title }]);
});

test.each([
  ['Midterm', 'exam'],
  ['Reading quiz', 'quiz'],
  ['Midterm report', 'assignment'],
  ['Exam corrections due', 'assignment'],
])('gives "%s" the type %s', (text, type) => {
  expect(listNames(text)).toMatchObject([{ type }]);
});

test.each([
  'Review for Exam 1',
  'Exam 1 solutions',
  'No quiz',
  'Practice exam',
  'Work on Essay 2',
  'Review of the homework and quiz',
  'Withdrawal deadline',
  'Midterm grades due',
])('finds no item in "%s"', (text) => {
  expect(listNames(text)).toEqual([]);
});

test.each([
  ['Due date: Oct 5', 'Essay 1'],
  ['The essay is due Oct 5.', 'Essay 1'],
  ['Draft due Oct 5', 'Essay 1 draft'],
])('completes "%s" from the heading above it', (text, expected) => {
  expect(listNames(buildHeading('Essay 1'), text).at(-1).title).toBe(expected);
});

test.each([
  ['a subheading', [buildHeading('Essay 1'), buildHeading('Format and length')]],
  ['a line that refers to it', [buildHeading('Assessments'), 'Start Essay 1']],
])('gives a due date to the item above %s', (_, content) => {
  expect(listNames(...content, 'Due: Oct 5 via the portal').at(-1).title).toBe('Essay 1');
});
