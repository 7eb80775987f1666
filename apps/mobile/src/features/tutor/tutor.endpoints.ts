import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { isInList } from '../../db/bulk';
import type { QueryExecutor } from '../../db/database';
import { defineLocalQuery, localApi } from '../../db/localApi';
import type { ChatMessage, ChatThread } from '../../db/records';
import { chatMessages, chatThreads } from '../../db/schema/chat';
import { materials } from '../../db/schema/materials';
import { classes } from '../../db/schema/planner';
import { uploads } from '../../db/schema/uploads';
import { ENTRY_TABLES } from '../materials/materials.endpoints';

export type MaterialAvailability = 'ready' | 'processing' | 'missing';

interface MaterialSummary {
  availability: MaterialAvailability;
  readyCount: number;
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
async function summarizeMaterials(
  executor: QueryExecutor,
  classId: string | null,
): Promise<MaterialSummary> {
  const classIds = executor
    .select({ id: classes.id })
    .from(classes)
    .where(classId ? eq(classes.id, classId) : eq(classes.isActive, true));
  const countWithStatus = (
    table: typeof materials | typeof uploads,
    statuses: string[],
  ): Promise<number> =>
    executor.$count(table, and(inArray(table.classId, classIds), isInList(table.status, statuses)));
  const readyCount = await countWithStatus(materials, ['ready']);
  if (readyCount > 0) return { availability: 'ready', readyCount };
  const pendingCount =
    (await countWithStatus(uploads, ['queued'])) +
    (await countWithStatus(materials, ['queued', 'uploading', 'processing']));
  return { availability: pendingCount > 0 ? 'processing' : 'missing', readyCount };
}

export const { useListThreadsQuery, useListThreadMessagesQuery, useSummarizeTutorMaterialsQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      listThreads: build.query(defineLocalQuery([chatThreads, chatMessages], listThreads)),
      listThreadMessages: build.query(defineLocalQuery([chatMessages], listThreadMessages)),
      summarizeTutorMaterials: build.query(defineLocalQuery(ENTRY_TABLES, summarizeMaterials)),
    }),
  });
