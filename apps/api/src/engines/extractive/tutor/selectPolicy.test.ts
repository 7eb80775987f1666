import { expect, test } from 'vitest';
import { buildHeading, buildParagraph } from '../../../../test/blocks';
import { askQuestions } from '../../../../test/tutorEngine';
import { NOT_COVERED_ANSWER } from '../../tutorReplies';

const UNRELATED_LINES = [
  'Book a meeting with me if you need help.',
  'The decision of the instructor is final.',
  'Week 3 covers the area between curves.',
  'We calculate your grade in the late spring.',
  'The fire alarm is tested once a month.',
];

function askSyllabus(lines, question) {
  const blocks = lines.flatMap((line) => [buildHeading('Notes'), buildParagraph(line)]);
  return askQuestions(blocks, question);
}

const POLICIES = [
  ['is there a final', 'There is no final exam.'],
  ['is the final cumulative', 'The last test is comprehensive.'],
  ['how many exams are there', 'You will take three in-class tests.'],
  ['how many quizzes do we have', 'Expect 8 short quizzes.'],
  ['what happens if i miss an exam', 'Make-ups need a note from the dean.'],
  ['can i turn in homework late', 'An essay loses a letter for each day late.'],
  ['is the lowest quiz dropped', 'I drop your two lowest scores.'],
  ['is there extra credit', 'The field trip earns bonus points.'],
  ['is the class curved', 'Grades are never curved.'],
  ['what do i need for an A', 'Cutoffs are A: 90, B: 80, C: 70.'],
  ['do i need a textbook', 'There is no required text.'],
  ['are exams open book', 'Bring one page of notes.'],
  ['can i use a calculator', 'Only simple calculators are permitted.'],
  ['are laptops allowed', 'Put electronic devices away.'],
  ['what if im sick', 'In case of illness, stay home.'],
  ['can we work in groups', 'Labs must be done individually.'],
  ['what is this class about', 'This course explores how mountains form.'],
  ['where is the professor’s office', 'Office: Stone Hall 210'],
  ['how do i contact the professor', 'Instructor: Ada Okafor, okafor@example.edu'],
];

test.each(POLICIES)('answers "%s" with the line that states it', async (question, statement) => {
  const answer = await askSyllabus([...UNRELATED_LINES, statement], question);

  expect(answer.citations.map(({ snippet }) => snippet)).toEqual([statement]);
});

test.each(POLICIES)('declines "%s" if lines only share its words', async (question) => {
  expect(await askSyllabus(UNRELATED_LINES, question)).toEqual(NOT_COVERED_ANSWER);
});

test.each([
  ['what percentage of patients have hemophilia A', 'About 80% of patients have hemophilia A.'],
  ['what is the Gleason grading scale', 'The Gleason grading scale is a rating of tumors.'],
])('does not take "%s" for a question about a policy', async (question, statement) => {
  const answer = await askSyllabus([...UNRELATED_LINES, statement], question);

  expect(answer.citations.map(({ snippet }) => snippet)).toContain(statement);
});

test('quotes the start of the section whose heading names the policy', async () => {
  const blocks = [
    buildHeading('4. Required Texts'),
    buildParagraph('Okafor, Reading Rocks, third edition.'),
    buildHeading('Labs'),
    buildParagraph('The optional text has more exercises.'),
  ];

  const answer = await askQuestions(blocks, 'what book do we use');

  expect(answer.text).toBe('Okafor, Reading Rocks, third edition.');
});
