import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ChatMessage, ChatThread } from '../../db/records';
import { chatMessages, chatThreads } from '../../db/schema/chat';
import { classes } from '../../db/schema/planner';
import { ENTRY_TABLES, listEntries } from '../materials/materials.endpoints';

export interface MaterialCounts {
  readyCount: number;
  /** Being uploaded or processed. */
  pendingCount: number;
}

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
async function countMaterials(
  executor: QueryExecutor,
  classId: string | null,
): Promise<MaterialCounts> {
  const entries = await listEntries(
    executor,
    classId ? eq(classes.id, classId) : eq(classes.isActive, true),
  );
  return {
    readyCount: entries.filter(({ status }) => status === 'ready').length,
    pendingCount: entries.filter(({ status }) => status !== 'ready' && status !== 'failed').length,
  };
}

export const { useListThreadsQuery, useListThreadMessagesQuery, useCountTutorMaterialsQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      listThreads: build.query(defineLocalQuery([chatThreads, chatMessages], listThreads)),
      listThreadMessages: build.query(defineLocalQuery([chatMessages], listThreadMessages)),
      countTutorMaterials: build.query(defineLocalQuery(ENTRY_TABLES, countMaterials)),
    }),
  });
