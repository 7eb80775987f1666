import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/connection';
import type { User } from '../../db/schema/accounts';
import { tutorUsage } from '../../db/schema/tutor';
import { ApiError } from '../../http/errors';
import { getLimits } from '../account/account.rules';
import type { AccountWriter } from '../sync/accountWriter';
import type { TutorUsage } from './tutor.schemas';

function matchMessage(user: User, messageId: string): SQL | undefined {
  return and(eq(tutorUsage.userId, user.id), eq(tutorUsage.messageId, messageId));
}

export async function getUsage(
  executor: QueryExecutor,
  user: User,
  currentTime: Date,
): Promise<TutorUsage> {
  const date = format(currentTime, 'yyyy-MM-dd', { in: tz(user.timeZone) });
  const usedMessages = await executor.$count(
    tutorUsage,
    and(eq(tutorUsage.userId, user.id), eq(tutorUsage.date, date)),
  );
  const limit = getLimits(user, currentTime).tutorMessagesPerDay;
  const remainingMessages = limit === null ? null : Math.max(0, limit - usedMessages);
  return { date, usedMessages, remainingMessages };
}

/** Returns the new count, or undefined if the message is not counted. */
async function changeRequestCount(
  { transaction, user }: AccountWriter,
  messageId: string,
  difference: 1 | -1,
): Promise<number | undefined> {
  const [row] = await transaction
    .update(tutorUsage)
    .set({ requestCount: sql`${tutorUsage.requestCount} + ${difference}` })
    .where(matchMessage(user, messageId))
    .returning();
  return row?.requestCount;
}

/**
 * Counts a message against today's limit, once for any number of requests with its id. The
 * writer's account lock makes the check and the insert atomic across processes.
 */
export async function countMessage(
  writer: AccountWriter,
  messageId: string,
): Promise<{ isFirstRequest: boolean }> {
  if (await changeRequestCount(writer, messageId, 1)) return { isFirstRequest: false };

  const { transaction, user, timestamp, limits } = writer;
  const { date, remainingMessages } = await getUsage(transaction, user, new Date(timestamp));
  if (remainingMessages === 0) {
    throw new ApiError(
      'tutor_limit_reached',
      `The account reached tutorMessagesPerDay ${String(limits.tutorMessagesPerDay)} on ${date}`,
    );
  }
  await transaction
    .insert(tutorUsage)
    .values({ userId: user.id, messageId, date, requestCount: 1 });
  return { isFirstRequest: true };
}

/** Undoes one `countMessage`. The message stays counted while another request for it runs. */
export async function refundMessage(writer: AccountWriter, messageId: string): Promise<void> {
  if ((await changeRequestCount(writer, messageId, -1)) === 0)
    await writer.transaction.delete(tutorUsage).where(matchMessage(writer.user, messageId));
}
