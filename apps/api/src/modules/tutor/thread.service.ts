import { randomUUID } from 'node:crypto';
import { desc, eq, or } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/connection';
import { chatMessages, chatThreads } from '../../db/schema/tutor';
import type { TutorAnswer } from '../../engines/studyEngine';
import { ApiError } from '../../http/errors';
import type { AccountWriter } from '../sync/accountWriter';
import { listScopeClassIds } from './passageIndex.service';
import type { TutorMessage } from './tutor.schemas';

const MAX_TITLE_LENGTH = 80;

type MessageRow = typeof chatMessages.$inferSelect;

export interface StoredAnswer extends TutorAnswer {
  id: string;
}

function createTitle(question: string): string {
  const characters = Array.from(question.replace(/\s+/g, ' '));
  if (characters.length <= MAX_TITLE_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_TITLE_LENGTH).join('').replace(/ \S*$/, '')}…`;
}

/** Returns whether the thread exists. Throws if it is deleted or belongs to another account. */
export async function checkThread(
  { transaction, user }: AccountWriter,
  threadId: string,
): Promise<boolean> {
  const [thread] = await transaction.select().from(chatThreads).where(eq(chatThreads.id, threadId));
  if (!thread) return false;
  if (thread.userId !== user.id) throw new ApiError('not_found', `No thread has id ${threadId}`);
  if (thread.deletedAt) throw new ApiError('parent_deleted', `Thread ${threadId} is deleted`);
  return true;
}

/** Returns the thread's last `count` messages, oldest first. */
export async function listRecentMessages(
  executor: QueryExecutor,
  threadId: string,
  count: number,
): Promise<MessageRow[]> {
  const rows = await executor
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.threadId, threadId))
    .orderBy(desc(chatMessages.createdAt))
    .limit(count);
  return rows.reverse();
}

/** Returns null for an unused `questionId`. Throws if it names anything but the account's question. */
export async function findStoredAnswer(
  { transaction, user }: AccountWriter,
  questionId: string,
): Promise<StoredAnswer | null> {
  const rows = await transaction
    .select()
    .from(chatMessages)
    .where(or(eq(chatMessages.id, questionId), eq(chatMessages.replyToId, questionId)));
  if (rows.length === 0) return null;

  const answer = rows.find((row) => row.replyToId === questionId);
  if (answer?.userId !== user.id || answer.deletedAt)
    throw new ApiError('not_found', `No question has id ${questionId}`);
  const { id, text, isCovered, citations } = answer;
  return { id, text, isCovered: isCovered === true, citations };
}

async function createThread(
  writer: AccountWriter,
  { threadId, classId, text }: TutorMessage,
): Promise<void> {
  // Throws if the class was deleted while the answer was generated.
  await listScopeClassIds(writer.transaction, writer.user.id, classId);
  await writer.insertRows(chatThreads, [
    { id: threadId, classId, title: createTitle(text), createdAt: writer.timestamp },
  ]);
}

/** Stores a question with its answer. If a concurrent request did so first, returns that answer. */
export async function storeExchange(
  writer: AccountWriter,
  message: TutorMessage,
  answer: TutorAnswer,
): Promise<StoredAnswer> {
  const earlierAnswer = await findStoredAnswer(writer, message.id);
  if (earlierAnswer) return earlierAnswer;

  const { id, threadId, text } = message;
  if (!(await checkThread(writer, threadId))) await createThread(writer, message);

  // `createdAt` orders a thread, so it increases strictly even if the processes' clocks differ.
  const [lastMessage] = await listRecentMessages(writer.transaction, threadId, 1);
  const earliestTimeMs = lastMessage ? Date.parse(lastMessage.createdAt) + 1 : 0;
  const timeMs = Math.max(Date.parse(writer.timestamp), earliestTimeMs);
  const askedAt = new Date(timeMs).toISOString();
  const answeredAt = new Date(timeMs + 1).toISOString();

  const storedAnswer = { ...answer, id: randomUUID() };
  await writer.insertRows(chatMessages, [
    { id, threadId, role: 'user', text, citations: [], createdAt: askedAt },
    { ...storedAnswer, threadId, role: 'assistant', replyToId: id, createdAt: answeredAt },
  ]);
  return storedAnswer;
}
