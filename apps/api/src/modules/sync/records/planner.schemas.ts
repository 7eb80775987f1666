import { z } from 'zod';
import {
  ITEM_SOURCES,
  ITEM_STATUSES,
  ITEM_TYPES,
  STUDY_BLOCK_STATUSES,
} from '../../../db/schema/planner';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
} from '../../../http/schemas';
import { classChildSchema, syncedRecordSchema } from './base.schemas';

const DAY_MINUTES = 24 * 60;

const itemTypeSchema = z.enum(ITEM_TYPES).meta({ id: 'ItemType' });

const reminderOffsetsSchema = z
  .array(
    z
      .int()
      .min(0)
      .max(60 * DAY_MINUTES),
  )
  .max(10)
  .nullable()
  .describe('Minutes before the deadline. Null means the default.');

const meetingSchema = z
  .strictObject({
    weekday: z.int().min(0).max(6).describe('0 is Sunday.'),
    start: timeSchema,
    end: timeSchema,
  })
  .refine((meeting) => meeting.start < meeting.end, 'Expected start before end')
  .meta({ id: 'Meeting' });

export const termSchema = syncedRecordSchema
  .extend({ name: createTextSchema(1, 60), startDate: dateSchema, endDate: dateSchema })
  .meta({ id: 'TermRecord' });

export const classSchema = syncedRecordSchema
  .extend({
    termId: idSchema,
    name: createTextSchema(1, 60),
    code: createTextSchema(0, 20).nullable(),
    color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
    meetings: z.array(meetingSchema).max(35),
    targetGradePct: z.number().min(0).max(100).nullable(),
    isActive: z.boolean(),
  })
  .meta({ id: 'ClassRecord' });

export const itemSchema = classChildSchema
  .extend({
    title: createTextSchema(1, 200),
    type: itemTypeSchema,
    dueAt: instantSchema.nullable(),
    weightPct: z.number().min(0).max(100).nullable(),
    estHours: z.number().min(0).max(500),
    status: z.enum(ITEM_STATUSES).meta({ id: 'ItemStatus' }),
    reminderOffsetsMin: reminderOffsetsSchema,
    source: z.enum(ITEM_SOURCES),
    sourceTitle: createTextSchema(1, 200)
      .nullable()
      .describe('The title at import, which matches a renamed item to a revised source.'),
    calendarUid: createTextSchema(1, 500)
      .nullable()
      .describe('Identifies the event of an imported course calendar.'),
    scoreEarned: z.number().min(0).max(100_000).nullable(),
    scorePossible: z
      .number()
      .positive()
      .max(100_000)
      .nullable()
      .describe('Null means that scoreEarned is a percentage.'),
    materialIds: z
      .array(idSchema)
      .max(200)
      .nullable()
      .describe('The materials that an exam covers. Null means the default.'),
  })
  .meta({ id: 'ItemRecord' });

export const studyBlockSchema = classChildSchema
  .extend({
    itemId: idSchema.nullable(),
    start: instantSchema,
    end: instantSchema,
    topicIds: z.array(idSchema).max(20),
    status: z.enum(STUDY_BLOCK_STATUSES),
  })
  .meta({ id: 'StudyBlockRecord' });

export const preferencesSchema = syncedRecordSchema
  .extend({
    availableMinutes: z
      .array(z.int().min(0).max(DAY_MINUTES))
      .length(7)
      .describe('Study minutes by weekday, from Sunday.'),
    preferredStartTime: timeSchema,
    reminderOffsetsMin: reminderOffsetsSchema,
    examReminderOffsetsMin: reminderOffsetsSchema,
  })
  .meta({ id: 'PreferencesRecord', description: "One record an account, with the account's id." });
