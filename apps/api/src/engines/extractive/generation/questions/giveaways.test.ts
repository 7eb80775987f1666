import { expect, test } from 'vitest';
import { isGivenAway, revealsTerm, showsInitials } from './giveaways';

const CLUE = 'A dune with horns that point downwind';

test('a word of the clue that only the answer has gives it away', () => {
  expect(isGivenAway(CLUE, 'Barchan dune', ['Yardang', 'Playa'])).toBe(true);
});

test('a word of the clue that a wrong choice has too gives nothing away', () => {
  expect(isGivenAway(CLUE, 'Barchan dune', ['Star dune', 'Playa'])).toBe(false);
});

test('another form of its word reveals a term', () => {
  expect(revealsTerm('When one plate is subducted', 'Subduction')).toBe(true);
});

test('a clue that spells out an acronym shows its initials', () => {
  expect(showsInitials('the last glacial maximum of the ice age', 'LGM')).toBe(true);
});
