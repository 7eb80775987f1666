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
  /** The side that the current card was last flipped to. Absent until its answer is revealed. */
  flippedTo?: 'front' | 'back';
}

function omitCard<Entry extends Turn>(entries: Entry[], cardId: string): Entry[] {
  return entries.filter(({ card }) => card.id !== cardId);
}

export function createRound(cards: StudyCard[], mode: Turn['mode']): Round {
  return { queue: cards.map((card) => ({ card, mode })), reviews: [] };
}

export function flipCurrentCard(round: Round): Round {
  return { ...round, flippedTo: round.flippedTo === 'back' ? 'front' : 'back' };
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

export function prependTurn({ queue, reviews }: Round, turn: Turn): Round {
  return { queue: [turn, ...queue], reviews };
}

export function replaceCard(round: Round, card: StudyCard): Round {
  const updateEntry = <Entry extends Turn>(entry: Entry): Entry =>
    entry.card.id === card.id ? { ...entry, card } : entry;
  return { ...round, queue: round.queue.map(updateEntry), reviews: round.reviews.map(updateEntry) };
}

export function removeCard({ queue, reviews }: Round, cardId: string): Round {
  return { queue: omitCard(queue, cardId), reviews: omitCard(reviews, cardId) };
}

export function listFirstOutcomes({ reviews }: Round): Outcome[] {
  return reviews
    .filter(({ mode }) => mode !== 'repeat')
    .map(({ card, grade }) => ({ topicName: card.topicName, isCorrect: isCorrectGrade(grade) }));
}
