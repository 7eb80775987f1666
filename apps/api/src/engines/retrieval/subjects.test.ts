import { expect, test } from 'vitest';
import { listSubjects } from './subjects';

function listWords(question, role, earlierQuestions = []) {
  const history = earlierQuestions.map((text) => ({ role: 'user', text }));
  return listSubjects(question, history).map((words) =>
    words
      .filter((word) => word.role === role)
      .map(({ word }) => word)
      .join(' '),
  );
}

test.each([
  ['can u pls explain magma in simple terms', 'magma'],
  ['whats it called when rock melts', 'rock melts'],
  ['explian magma', 'magma'],
  ['what does igneous even mean', 'igneous'],
  ['what is the sample mean', 'sample mean'],
  ['how much is the final worth', 'final exam worth'],
  ['what’s the late policy', 'late'],
  ['where is the professor', 'professor'],
  ['who is the professor', 'instructorname'],
])('finds the subject of "%s"', (question, expected) => {
  expect(listWords(question, 'own')).toEqual([expected]);
});

test.each([
  'What is the difference between magma and lava?',
  'diff b/w magma and lava',
  'wahts the diffrence betwen magma and lava',
  'magma vs. lava',
  'how is magma different from lava',
  'compare magma with lava',
])('splits the comparison "%s"', (question) => {
  expect(listWords(question, 'own')).toEqual(['magma', 'lava']);
});

test('lends a shared last word to the first side of a comparison', () => {
  expect(listWords('oceanic vs continental crust', 'optional')).toEqual(['crust', '']);
});

test.each(['why is that?', 'what causes it', 'where do they occur', 'give me an example'])(
  'gives the follow-up "%s" the earlier subject',
  (question) => {
    expect(listWords(question, 'inherited', ['what is a fault', 'thanks', 'tell me more'])).toEqual(
      ['fault'],
    );
  },
);

test.each(['why does rock melt when it rises', 'whats it called when ice melts', 'what is lava'])(
  'treats "%s" as a new question',
  (question) => {
    expect(listWords(question, 'inherited', ['what is a fault'])).toEqual(['']);
  },
);
