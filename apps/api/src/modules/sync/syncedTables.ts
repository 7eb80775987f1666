import type { z } from 'zod';
import { materials } from '../../db/schema/materials';
import { classes, items, preferences, studyBlocks, terms } from '../../db/schema/planner';
import {
  attempts,
  cards,
  questions,
  studySessions,
  studySets,
  topics,
} from '../../db/schema/study';
import { chatMessages, chatThreads } from '../../db/schema/tutor';
import { deleteMaterialContent } from '../materials/deletion.service';
import { SYNCED_FIELDS } from './records/base.schemas';
import { chatMessageSchema, chatThreadSchema } from './records/chat.schemas';
import { materialSchema } from './records/material.schemas';
import {
  classSchema,
  itemSchema,
  preferencesSchema,
  studyBlockSchema,
  termSchema,
} from './records/planner.schemas';
import {
  attemptSchema,
  cardSchema,
  questionSchema,
  studySessionSchema,
  studySetSchema,
  topicSchema,
} from './records/study.schemas';
import { checkClassIsActive, checkClassLimit, checkReminderOffsets } from './sync.rules';
import { defineSyncedTable, type SyncedTable, type TableName } from './syncedTable';

/** Not empty, so that a tombstone still matches its record schema. */
const ERASED_TEXT = '-';

export const SYNCED_TABLES: Record<TableName, SyncedTable> = {
  terms: defineSyncedTable({
    table: terms,
    schema: termSchema,
    tombstoneValues: { name: ERASED_TEXT },
    isDeletionFinal: true,
    push: {
      schema: termSchema.refine(
        (term) => term.startDate <= term.endDate,
        'Expected endDate on or after startDate',
      ),
    },
  }),
  preferences: defineSyncedTable({
    table: preferences,
    schema: preferencesSchema,
    push: {
      schema: preferencesSchema,
      findViolation: (record, stored, { userId, getLimitsAtWrite }) =>
        record.id === userId
          ? (checkReminderOffsets(
              record.reminderOffsetsMin,
              stored?.reminderOffsetsMin,
              getLimitsAtWrite(record),
            ) ??
            checkReminderOffsets(
              record.examReminderOffsetsMin,
              stored?.examReminderOffsetsMin,
              getLimitsAtWrite(record),
            ))
          : 'not_found',
    },
  }),
  classes: defineSyncedTable({
    table: classes,
    schema: classSchema,
    tombstoneValues: { name: ERASED_TEXT, code: null, meetings: [], targetGradePct: null },
    parents: { termId: 'terms' },
    isDeletionFinal: true,
    push: {
      schema: classSchema.omit({ isActive: true }).partial({ targetGradePct: true }),
      findViolation: checkClassLimit,
    },
  }),
  materials: defineSyncedTable({
    table: materials,
    schema: materialSchema,
    tombstoneValues: { fileName: ERASED_TEXT },
    parents: { classId: 'classes' },
    isDeletionFinal: true,
    deleteDependents: deleteMaterialContent,
    push: {
      schema: materialSchema.pick({ ...SYNCED_FIELDS, fileName: true, reviewedAt: true }),
      isUpdateOnly: true,
    },
  }),
  items: defineSyncedTable({
    table: items,
    schema: itemSchema,
    tombstoneValues: {
      title: ERASED_TEXT,
      sourceTitle: null,
      calendarUid: null,
      scoreEarned: null,
      scorePossible: null,
    },
    parents: { classId: 'classes' },
    push: {
      schema: itemSchema.partial({
        sourceTitle: true,
        calendarUid: true,
        scoreEarned: true,
        scorePossible: true,
        materialIds: true,
      }),
      getReferences: (item) => ({ materials: item.materialIds ?? [] }),
      findViolation: (item, stored, context) =>
        checkClassIsActive(item, stored, context) ??
        checkReminderOffsets(
          item.reminderOffsetsMin,
          stored?.reminderOffsetsMin,
          context.getLimitsAtWrite(item),
        ),
    },
  }),
  topics: defineSyncedTable({
    table: topics,
    schema: topicSchema,
    tombstoneValues: { name: ERASED_TEXT },
    parents: { classId: 'classes' },
    push: { schema: topicSchema },
  }),
  studySets: defineSyncedTable({
    table: studySets,
    schema: studySetSchema,
    tombstoneValues: { title: ERASED_TEXT, content: null },
    parents: { classId: 'classes' },
    isDeletionFinal: true,
    push: {
      // A set that a push creates takes the column defaults: an empty, ready flashcard set.
      schema: studySetSchema.pick({
        ...SYNCED_FIELDS,
        classId: true,
        title: true,
        createdAt: true,
      }),
      findViolation: (studySet, stored, context) =>
        stored && stored.classId !== studySet.classId
          ? 'invalid_request'
          : checkClassIsActive(studySet, stored, context),
    },
  }),
  cards: defineSyncedTable<z.infer<typeof cardSchema>>({
    table: cards,
    schema: cardSchema,
    tombstoneValues: { front: ERASED_TEXT, back: ERASED_TEXT, citation: null },
    parents: { classId: 'classes', studySetId: 'studySets' },
    push: {
      schema: cardSchema,
      getReferences: (card) => ({
        topics: [card.topicId],
        materials: [card.citation?.materialId],
        passages: [card.citation?.passageId],
      }),
      findViolation: checkClassIsActive,
    },
  }),
  questions: {
    table: questions,
    schema: questionSchema,
    tombstoneValues: {
      prompt: ERASED_TEXT,
      choices: null,
      answer: ERASED_TEXT,
      explanation: ERASED_TEXT,
      citation: null,
    },
    parents: { studySetId: 'studySets' },
  },
  attempts: defineSyncedTable({
    table: attempts,
    schema: attemptSchema,
    parents: { classId: 'classes' },
    push: {
      schema: attemptSchema,
      getReferences: (attempt) => ({
        topics: [attempt.topicId],
        questions: [attempt.questionId],
        cards: [attempt.cardId],
      }),
    },
  }),
  studySessions: defineSyncedTable({
    table: studySessions,
    schema: studySessionSchema,
    tombstoneValues: { scorePct: null },
    parents: { classId: 'classes' },
    push: {
      schema: studySessionSchema,
      getReferences: (studySession) => ({ studySets: [studySession.studySetId] }),
    },
  }),
  studyBlocks: defineSyncedTable({
    table: studyBlocks,
    schema: studyBlockSchema,
    parents: { classId: 'classes' },
    push: {
      schema: studyBlockSchema.refine(
        (block) => block.start < block.end,
        'Expected start before end',
      ),
      getReferences: (block) => ({ items: [block.itemId], topics: block.topicIds }),
      findViolation: (block, stored, { getLimitsAtWrite }) =>
        stored || getLimitsAtWrite(block).hasStudyPlan ? null : 'premium_required',
    },
  }),
  chatThreads: defineSyncedTable({
    table: chatThreads,
    schema: chatThreadSchema,
    tombstoneValues: { title: ERASED_TEXT },
    parents: { classId: 'classes' },
    isDeletionFinal: true,
    push: { schema: chatThreadSchema.pick(SYNCED_FIELDS), isUpdateOnly: true },
  }),
  chatMessages: {
    table: chatMessages,
    schema: chatMessageSchema,
    tombstoneValues: { text: ERASED_TEXT, citations: [] },
    parents: { threadId: 'chatThreads' },
  },
};
