import { and, desc, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ChatMessage, ChatThread } from '../../db/records';
import { chatMessages, chatThreads } from '../../db/schema/chat';
import { materials } from '../../db/schema/materials';
import { classes } from '../../db/schema/planner';

export type MaterialAvailability = 'ready' | 'processing' | 'missing';

export interface ThreadSummary extends ChatThread {
  lastMessageAt: string;
}

function listThreads(executor: QueryExecutor): Promise<ThreadSummary[]> {
  const lastMessageAt = sql<string>`max(${chatMessages.createdAt})`;
  return executor
    .select({ ...getTableColumns(chatThreads), lastMessageAt })
    .from(chatThreads)
    .innerJoin(chatMessages, eq(chatMessages.threadId, chatThreads.id))
    .groupBy(chatThreads.id)
    .orderBy(desc(lastMessageAt));
}

function listThreadMessages(executor: QueryExecutor, threadId: string): Promise<ChatMessage[]> {
  return executor
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.threadId, threadId))
    .orderBy(chatMessages.createdAt);
}

/** A null `classId` covers every active class. */
async function getMaterialAvailability(
  executor: QueryExecutor,
  classId: string | null,
): Promise<MaterialAvailability> {
  const rows = await executor
    .selectDistinct({ status: materials.status })
    .from(materials)
    .innerJoin(classes, eq(classes.id, materials.classId))
    .where(
      and(
        classId ? eq(classes.id, classId) : eq(classes.isActive, true),
        ne(materials.status, 'failed'),
      ),
    );
  if (rows.length === 0) return 'missing';
  return rows.some(({ status }) => status === 'ready') ? 'ready' : 'processing';
}

export const { useListThreadsQuery, useListThreadMessagesQuery, useGetMaterialAvailabilityQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      listThreads: build.query(defineLocalQuery([chatThreads, chatMessages], listThreads)),
      listThreadMessages: build.query(defineLocalQuery([chatMessages], listThreadMessages)),
      getMaterialAvailability: build.query(
        defineLocalQuery([materials, classes], getMaterialAvailability),
      ),
    }),
  });
