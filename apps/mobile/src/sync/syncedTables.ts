import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { isInList } from '../db/bulk';
import type { QueryExecutor } from '../db/database';
import type { Attempt, LocalRecords, TableName } from '../db/records';
import { chatMessages, chatThreads } from '../db/schema/chat';
import { materials } from '../db/schema/materials';
import { classes, items, preferences, studyBlocks, terms } from '../db/schema/planner';
import {
  attempts,
  cards,
  questions,
  studySessions,
  studySets,
  topicMastery,
  topics,
} from '../db/schema/study';

export interface LocalRow {
  id: string;
  updatedAt: string;
}

interface SyncedTable<Row = LocalRow> {
  table: SQLiteTable & { id: SQLiteColumn; $inferSelect: Row };
  /** The parent table by field name. Deleting a parent deletes the record. */
  parents?: Record<string, TableName>;
  /** True if a deletion overrides every other write, earlier or later. */
  isDeletionFinal?: boolean;
  /** Removes device-only rows that were computed from the changed or deleted `rows`. */
  invalidateDerivedRows?(executor: QueryExecutor, rows: Row[]): PromiseLike<unknown>;
}

async function invalidateMastery(
  executor: QueryExecutor,
  changedAttempts: Attempt[],
): Promise<void> {
  const topicIds = [...new Set(changedAttempts.map((attempt) => attempt.topicId))];
  await executor.delete(topicMastery).where(isInList(topicMastery.topicId, topicIds));
}

/** Parents come before children. `satisfies` checks each table's columns against the API's record. */
export const SYNCED_TABLES: Record<TableName, SyncedTable> = {
  terms: { table: terms, isDeletionFinal: true },
  preferences: { table: preferences },
  classes: { table: classes, parents: { termId: 'terms' }, isDeletionFinal: true },
  materials: { table: materials, parents: { classId: 'classes' }, isDeletionFinal: true },
  items: { table: items, parents: { classId: 'classes' } },
  topics: { table: topics, parents: { classId: 'classes' } },
  studySets: { table: studySets, parents: { classId: 'classes' }, isDeletionFinal: true },
  cards: { table: cards, parents: { studySetId: 'studySets' } },
  questions: { table: questions, parents: { studySetId: 'studySets' } },
  attempts: {
    table: attempts,
    parents: { classId: 'classes' },
    invalidateDerivedRows: invalidateMastery,
  },
  studySessions: { table: studySessions, parents: { classId: 'classes' } },
  studyBlocks: { table: studyBlocks, parents: { classId: 'classes' } },
  chatThreads: { table: chatThreads, parents: { classId: 'classes' }, isDeletionFinal: true },
  chatMessages: { table: chatMessages, parents: { threadId: 'chatThreads' } },
} satisfies { [Name in TableName]: SyncedTable<LocalRecords[Name]> };

export const TABLE_NAMES = Object.keys(SYNCED_TABLES) as TableName[];
