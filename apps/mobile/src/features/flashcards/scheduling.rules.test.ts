import { TEST_TIME, TEST_TIME_ZONE } from '../../../test/records';
import { calculateGradeOutcomes, createInitialSchedule, scheduleCard } from './scheduling.rules';

const newCard = createInitialSchedule(TEST_TIME);

test('a new card has ease 2.5 and interval 1, and is due now', () => {
  expect(newCard).toEqual({ ease: 2.5, intervalDays: 1, dueAt: TEST_TIME, firstReviewedAt: null });
});

test('interval 2 at ease 2.5 gives 1, 3, 5 and 7 days', () => {
  expect(calculateGradeOutcomes({ ease: 2.5, intervalDays: 2 })).toEqual({
    again: { ease: 2.3, intervalDays: 1 },
    hard: { ease: 2.5, intervalDays: 3 },
    good: { ease: 2.5, intervalDays: 5 },
    easy: { ease: 2.5, intervalDays: 7 },
  });
});

test('ease keeps 2 decimals', () => {
  expect(calculateGradeOutcomes({ ease: 2.3, intervalDays: 1 }).again.ease).toBe(2.1);
});

test('ease stops at 1.3', () => {
  expect(calculateGradeOutcomes({ ease: 1.4, intervalDays: 1 }).again.ease).toBe(1.3);
});

test('floating-point noise adds no day', () => {
  expect(calculateGradeOutcomes({ ease: 2.2, intervalDays: 25 }).good.intervalDays).toBe(55);
});

test('an interval stops at 3,650 days', () => {
  expect(calculateGradeOutcomes({ ease: 2.5, intervalDays: 3000 }).good.intervalDays).toBe(3650);
});

test('dueAt keeps the local time across a DST change', () => {
  const { dueAt } = scheduleCard(newCard, 'again', '2027-03-14T04:30:15.000Z', TEST_TIME_ZONE);

  expect(dueAt).toBe('2027-03-15T03:30:15.000Z');
});

test('a later review keeps firstReviewedAt', () => {
  const reviewedCard = scheduleCard(newCard, 'good', TEST_TIME, TEST_TIME_ZONE);

  const { firstReviewedAt } = scheduleCard(
    reviewedCard,
    'good',
    reviewedCard.dueAt,
    TEST_TIME_ZONE,
  );

  expect(firstReviewedAt).toBe(TEST_TIME);
});
