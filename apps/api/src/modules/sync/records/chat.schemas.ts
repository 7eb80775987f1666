import { z } from 'zod';
import { CHAT_ROLES } from '../../../db/schema/tutor';
import { citationSchema, idSchema, instantSchema } from '../../../http/schemas';
import { syncedRecordSchema } from './base.schemas';

export const chatThreadSchema = syncedRecordSchema
  .extend({ classId: idSchema.nullable(), title: z.string(), createdAt: instantSchema })
  .meta({ id: 'ChatThreadRecord' });

export const chatMessageSchema = syncedRecordSchema
  .extend({
    threadId: idSchema,
    role: z.enum(CHAT_ROLES),
    replyToId: idSchema.nullable().describe('For an answer, the id of the question.'),
    text: z.string(),
    isCovered: z.boolean().nullable(),
    citations: z.array(citationSchema),
    createdAt: instantSchema,
  })
  .meta({ id: 'ChatMessageRecord' });
