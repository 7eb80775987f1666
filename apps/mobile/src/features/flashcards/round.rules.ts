import type { CardGrade } from '../../api/generatedApi';
import type { Flashcard } from '../../db/records';
import type { Outcome } from '../mastery/scores.rules';
import { isCorrectGrade } from './scheduling.rules';

export interface StudyCard extends Flashcard {
  topicName: string | null;
}

export interface Turn {
  card: StudyCard;
  /** Only a scheduled turn changes the card's schedule. A repeat follows the grade Again. */
  mode: 'scheduled' | 'practice' | 'repeat';
}

export interface Review extends Turn {
  grade: CardGrade;
  attemptId: string;
}

export interface Round {
  /** The current turn is first. It holds each card at most once. */
  queue: Turn[];
  reviews: Review[];
}

function omitCard<Entry extends Turn>(entries: Entry[], cardId: string): Entry[] {
  return entries.filter(({ card }) => card.id !== cardId);
}

export function createRound(cards: StudyCard[], mode: Turn['mode']): Round {
  return { queue: cards.map((card) => ({ card, mode })), reviews: [] };
}

export function applyReview({ queue, reviews }: Round, review: Review): Round {
  const repeats: Turn[] = isCorrectGrade(review.grade)
    ? []
    : [{ card: review.card, mode: 'repeat' }];
  return { queue: [...omitCard(queue, review.card.id), ...repeats], reviews: [...reviews, review] };
}

/** Makes the reviewed turn the current one again, and drops its repeat. */
export function revertReview(round: Round, attemptId: string): Round {
  const review = round.reviews.find((candidate) => candidate.attemptId === attemptId);
  if (!review) return round;
  return {
    queue: [{ card: review.card, mode: review.mode }, ...omitCard(round.queue, review.card.id)],
    reviews: round.reviews.filter((candidate) => candidate !== review),
  };
}

export function appendTurn(round: Round, turn: Turn): Round {
  return { ...round, queue: [...round.queue, turn] };
}

export function prependTurn(round: Round, turn: Turn): Round {
  return { ...round, queue: [turn, ...round.queue] };
}

export function replaceCard({ queue, reviews }: Round, card: StudyCard): Round {
  const updateEntry = <Entry extends Turn>(entry: Entry): Entry =>
    entry.card.id === card.id ? { ...entry, card } : entry;
  return { queue: queue.map(updateEntry), reviews: reviews.map(updateEntry) };
}

export function removeCard({ queue, reviews }: Round, cardId: string): Round {
  return { queue: omitCard(queue, cardId), reviews: omitCard(reviews, cardId) };
}

export function listFirstOutcomes({ reviews }: Round): Outcome[] {
  return reviews
    .filter(({ mode }) => mode !== 'repeat')
    .map(({ card, grade }) => ({ topicName: card.topicName, isCorrect: isCorrectGrade(grade) }));
}
