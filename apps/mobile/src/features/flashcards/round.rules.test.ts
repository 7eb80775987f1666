import {
  applyReview,
  createRound,
  flipCurrentCard,
  listFirstOutcomes,
  removeCard,
  replaceCard,
  revertReview,
} from './round.rules';

const [firstCard, secondCard] = ['first', 'second'].map((id) => ({ id, topicName: 'Osmosis' }));
const initialRound = createRound([firstCard, secondCard], 'scheduled');

/** Each review's attemptId is its index. */
function applyGrades(...grades) {
  return grades.reduce(
    (round, grade, index) =>
      applyReview(round, { ...round.queue[0], grade, attemptId: String(index) }),
    initialRound,
  );
}

test('a card graded Again returns at the end of the round, as a repeat', () => {
  expect(applyGrades('again').queue).toEqual([
    { card: secondCard, mode: 'scheduled' },
    { card: firstCard, mode: 'repeat' },
  ]);
});

test('a card graded Hard leaves the round', () => {
  expect(applyGrades('hard').queue).toEqual([{ card: secondCard, mode: 'scheduled' }]);
});

test('reverting Again restores the round without the repeat', () => {
  expect(revertReview(applyGrades('again'), '0')).toEqual(initialRound);
});

test('reverting an earlier review keeps the later one', () => {
  expect(revertReview(applyGrades('good', 'easy'), '0')).toMatchObject({
    queue: [{ card: firstCard }],
    reviews: [{ card: secondCard }],
  });
});

test('an edit leaves the card flipped', () => {
  expect(replaceCard(flipCurrentCard(initialRound), firstCard).flippedTo).toBe('back');
});

test('an edit survives an undo', () => {
  const editedRound = replaceCard(applyGrades('again', 'good'), { ...firstCard, front: 'Edited' });

  expect(revertReview(editedRound, '0').queue[0].card.front).toBe('Edited');
});

test('an undo cannot bring back a deleted card', () => {
  const round = removeCard(applyGrades('again', 'good'), firstCard.id);

  expect(revertReview(round, '0').queue).toEqual([]);
});

test("the summary counts each card's first grade", () => {
  const outcomes = listFirstOutcomes(applyGrades('again', 'good', 'good'));

  expect(outcomes.map(({ isCorrect }) => isCorrect)).toEqual([false, true]);
});
