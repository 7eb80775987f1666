import { buildQuestion, buildStudySet } from '../../../test/studyRecords';
import { calculateExamMinutes, shuffleChoices } from './quiz.rules';

test('shuffling orders the choices by a random key each', () => {
  const question = buildQuestion(buildStudySet('class'), { choices: ['A', 'B', 'C'] });
  const random = jest.spyOn(Math, 'random');
  for (const sortKey of [0.9, 0.1, 0.5]) random.mockReturnValueOnce(sortKey);

  expect(shuffleChoices(question).choices).toEqual(['B', 'C', 'A']);
});

test.each([
  [1, 5],
  [20, 20],
  [21, 25],
])('an exam of %i questions lasts %i minutes', (questionCount, expected) => {
  expect(calculateExamMinutes(questionCount)).toBe(expected);
});
