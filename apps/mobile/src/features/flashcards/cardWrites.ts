import { and, eq, max } from 'drizzle-orm';
import type { Flashcard } from '../../db/records';
import { cards, studySets } from '../../db/schema/study';
import type { Services } from '../../services/services';
import type { RecordWriter } from '../../sync/recordWriter';
import { findOrCreateTopic } from '../mastery/findOrCreateTopic';
import { buildBlankSet } from '../studySets/buildBlankSet';
import type { CardFormValues } from './cardForm';
import type { Review, StudyCard } from './round.rules';
import { createInitialSchedule, isCorrectGrade, scheduleCard } from './scheduling.rules';

export async function saveReview(
  writer: RecordWriter,
  { card, mode, grade, attemptId }: Review,
  answeredAt: string,
  timeZone: string,
): Promise<void> {
  await writer.saveRecords('attempts', [
    {
      id: attemptId,
      classId: card.classId,
      topicId: card.topicId,
      questionId: null,
      cardId: card.id,
      correct: isCorrectGrade(grade),
      grade,
      answeredAt,
    },
  ]);
  if (mode !== 'scheduled') return;
  await writer.updateRecord('cards', card.id, scheduleCard(card, grade, answeredAt, timeZone));
}

/** Deletes the attempt, and restores the schedule that the card had before the review. */
export async function deleteReview(
  writer: RecordWriter,
  { card, mode, attemptId }: Review,
): Promise<void> {
  await writer.deleteRecords('attempts', [attemptId]);
  if (mode !== 'scheduled') return;
  const { ease, intervalDays, dueAt, firstReviewedAt } = card;
  await writer.updateRecord('cards', card.id, { ease, intervalDays, dueAt, firstReviewedAt });
}

/** Returns the id of the class's flashcard set with `title`. */
export async function findOrCreateSet(
  writer: RecordWriter,
  services: Services,
  classId: string,
  title: string,
): Promise<string> {
  const [storedSet] = await writer.executor
    .select({ id: studySets.id })
    .from(studySets)
    .where(
      and(
        eq(studySets.classId, classId),
        eq(studySets.type, 'flashcards'),
        eq(studySets.title, title),
      ),
    );
  if (storedSet) return storedSet.id;

  const newSet = buildBlankSet(services, classId, title);
  await writer.saveRecords('studySets', [newSet]);
  return newSet.id;
}

/** Adds a new card at the end of its set. */
export async function addCard(
  writer: RecordWriter,
  services: Services,
  { topicName, ...fields }: CardFormValues & Pick<Flashcard, 'classId' | 'studySetId' | 'citation'>,
): Promise<StudyCard> {
  const now = services.getCurrentTime().toISOString();
  const [lastCard] = await writer.executor
    .select({ sortIndex: max(cards.sortIndex) })
    .from(cards)
    .where(eq(cards.studySetId, fields.studySetId));
  const card = {
    ...fields,
    ...createInitialSchedule(now),
    id: services.createId(),
    topicId: await findOrCreateTopic(writer, services, fields.classId, topicName),
    sortIndex: (lastCard?.sortIndex ?? -1) + 1,
  };
  await writer.saveRecords('cards', [card]);
  return { ...card, topicName, updatedAt: now };
}

export async function editCard(
  writer: RecordWriter,
  services: Services,
  card: StudyCard,
  { topicName, ...text }: CardFormValues,
): Promise<StudyCard> {
  const changes = {
    ...text,
    topicId: await findOrCreateTopic(writer, services, card.classId, topicName),
  };
  await writer.updateRecord('cards', card.id, changes);
  return { ...card, ...changes, topicName };
}
