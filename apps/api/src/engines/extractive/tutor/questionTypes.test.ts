import { expect, test } from 'vitest';
import { getQuestionType } from './questionTypes';

test.each([
  ['whats it called when rock melts', 'term'],
  ['why is that?', 'reason'],
  ['how much is the essay worth', 'share'],
  ['how is my grade calculated', 'grading'],
  ['how many plates are there', 'quantity'],
  ['whens the midterm', 'time'],
  ['where do quakes occur', 'location'],
  ['who is the ta', 'staff'],
  ['who proposed continental drift', 'person'],
  ['which rock floats', 'choice'],
  ['magma vs lava', 'comparison'],
  ['What is a fault?', 'definition'],
  ['when lava cools, how do crystals grow', undefined],
])('classifies "%s" as %s', (question, expected) => {
  expect(getQuestionType(question)?.name).toBe(expected);
});
