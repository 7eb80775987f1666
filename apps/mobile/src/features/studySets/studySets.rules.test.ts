import { getTopicHint, selectDefaultSourceIds, selectDrillTopicIds } from './studySets.rules';

const materials = ['syllabus', 'slides', 'notes'].map((kind) => ({ id: kind, kind }));

test('flashcards default to the newest material that is not a syllabus', () => {
  expect(selectDefaultSourceIds('flashcards', materials)).toEqual(['slides']);
});

test('a practice exam defaults to every material but the syllabus', () => {
  expect(selectDefaultSourceIds('practice_exam', materials)).toEqual(['slides', 'notes']);
});

test('a syllabus is the default if it is the only material', () => {
  expect(selectDefaultSourceIds('summary', materials.slice(0, 1))).toEqual(['syllabus']);
});

test('a drill defaults to the weak topics', () => {
  const topics = [0.9, 0.5, 0.2].map((mastery) => ({
    id: String(mastery),
    mastery,
    attemptCount: 5,
  }));

  expect(selectDrillTopicIds(topics)).toEqual(['0.2', '0.5']);
});

test.each([
  ['Steps of glycolysis', null],
  ['Respiration', 'Respiration'],
])('the topic "%s" of the answer "Glycolysis" gives the hint %s', (topicName, expected) => {
  expect(getTopicHint(topicName, 'Glycolysis')).toBe(expected);
});
