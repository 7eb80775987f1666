import { describe, expect, test } from 'vitest';
import { buildHeading, buildParagraph, buildTable } from '../../../../test/blocks';
import { askQuestions } from '../../../../test/tutorEngine';
import { NOT_COVERED_ANSWER } from '../../tutorReplies';

const SYLLABUS = [
  buildHeading('Geology 101, MWF 9:00-9:50, Stone Hall'),
  buildHeading('Dr. Ada Okafor'),
  buildParagraph('Email: okafor@example.edu'),
  buildHeading('Office Hours'),
  buildParagraph('Tuesdays, 1:00-3:00'),
  buildHeading('Teaching Assistant'),
  buildParagraph('Kim Reyes'),
  buildParagraph('Email: kim@example.edu'),
  buildHeading('Rules'),
  buildParagraph('Ask your TA before you use Google Earth.'),
  buildHeading('Schedule'),
  buildTable([
    ['Feb 2', 'Minerals (2)', 'HW 1 due'],
    ['Feb 9', 'Rivers', 'HW 2 assigned'],
    ['Feb 16', 'Review for Exam Two', 'Problem Set #2'],
    ['Feb 23', 'Exam Two', ''],
  ]),
];

async function getAnswerText(...questions) {
  return (await askQuestions(SYLLABUS, ...questions)).text;
}

describe('coursework', () => {
  test.each(['when is hw 2 due', 'hw2 due?', 'whats the deadline for the second homework'])(
    'answers "%s" with the one row that has the deadline',
    async (question) => {
      expect(await getAnswerText(question)).toBe(
        '**Schedule**\n\n- Feb 16 · Review for Exam Two · Problem Set #2',
      );
    },
  );

  test('does not take the review for the exam', async () => {
    expect(await getAnswerText('when is exam 2')).toBe('**Schedule**\n\n- Feb 23 · Exam Two');
  });

  test('declines an item that the schedule lacks', async () => {
    expect(await getAnswerText('when is hw 9 due')).toBe(NOT_COVERED_ANSWER.text);
  });

  test('offers a numbered exam for the midterm as an indirect answer', async () => {
    expect(await getAnswerText('when is the midterm')).toMatch(/^This is the closest.*Feb 23/s);
  });

  test('refers a question about the current week to the calendar', async () => {
    expect(await getAnswerText('whats due this week')).toMatch(/^Home and Calendar/);
  });
});

describe('staff and meetings', () => {
  test.each([
    ['who is the TA', '**Teaching Assistant**\n\nKim Reyes'],
    ['who teaches this class', 'Dr. Ada Okafor'],
    ['when does class meet', 'Geology 101, MWF 9:00-9:50, Stone Hall'],
    ['what time is class', 'Geology 101, MWF 9:00-9:50, Stone Hall'],
    ['whats the tas email', '**Teaching Assistant**\n\nKim Reyes\n\nEmail: kim@example.edu'],
    ['where is class', 'Geology 101, MWF 9:00-9:50, Stone Hall'],
    ['when are office hours', '**Office Hours**\n\nTuesdays, 1:00-3:00'],
  ])('answers "%s"', async (question, expected) => {
    expect(await getAnswerText(question)).toBe(expected);
  });

  test('finds a fact in the only heading of a long syllabus', async () => {
    const rule = buildParagraph('Give the instructor time to reply. '.repeat(25));
    const blocks = [
      buildHeading('Instructor: Ada Okafor'),
      buildParagraph('Welcome. '.repeat(100)),
      ...Array.from({ length: 10 }, () => rule),
    ];

    expect((await askQuestions(blocks, 'who is the professor')).text).toBe(
      'Instructor: Ada Okafor',
    );
  });

  test('declines to name a TA who is only mentioned', async () => {
    const blocks = [buildParagraph('Ask your TA before you use Google Earth.')];

    expect(await askQuestions(blocks, 'who is the ta')).toEqual(NOT_COVERED_ANSWER);
  });

  test('repeats a staff question for another role', async () => {
    expect(await getAnswerText('who is the professor', 'what about the ta')).toBe(
      '**Teaching Assistant**\n\nKim Reyes',
    );
  });
});
