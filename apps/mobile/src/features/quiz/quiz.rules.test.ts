import { buildQuestion, buildStudySet } from '../../../test/studyRecords';
import { calculateExamMinutes, shuffleChoices } from './quiz.rules';

test('shuffling puts the correct choice at every index', () => {
  const question = buildQuestion(buildStudySet('class'));

  const indexes = Array.from({ length: 200 }, () =>
    shuffleChoices(question).choices.indexOf(question.answer),
  );

  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});

test.each([
  [1, 5],
  [20, 20],
  [21, 25],
])('an exam of %i questions lasts %i minutes', (questionCount, expected) => {
  expect(calculateExamMinutes(questionCount)).toBe(expected);
});
