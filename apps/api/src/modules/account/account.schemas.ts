import { z } from 'zod';
import { TIERS } from '../../db/schema/accounts';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas';
import { studySetTypeSchema } from '../sync/records/study.schemas';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const limitsSchema = z
  .object({
    maxActiveClasses: z.int(),
    tutorMessagesPerDay: z.int().nullable().describe('Null means unlimited.'),
    studySetTypes: z.array(studySetTypeSchema),
    reminderOffsetsMin: z.array(z.int()),
    examReminderOffsetsMin: z.array(z.int()),
    hasCustomReminders: z.boolean(),
    hasStudyPlan: z.boolean(),
    hasCalendarSync: z.boolean(),
    jobPriority: z.int(),
    maxFileBytes: z.int(),
    maxRecordingSec: z.int(),
    maxTutorMessageLength: z.int(),
    maxPushRecords: z.int(),
  })
  .meta({ id: 'Limits' });
export type Limits = z.infer<typeof limitsSchema>;

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string().nullable(),
    timeZone: z.string(),
    hasPassword: z.boolean(),
    tier: z.enum(TIERS).meta({ id: 'Tier' }),
    tierExpiresAt: instantSchema.nullable(),
    limits: limitsSchema,
    limitsByTier: z.object({ free: limitsSchema, premium: limitsSchema }),
    capabilities: z.object({ engine: z.enum(['extractive', 'llm']), transcription: z.boolean() }),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z.object({
  timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone').optional(),
  displayName: createTextSchema(0, 60).nullable().optional(),
});
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const activeClassesSchema = z.object({ classIds: z.array(idSchema).max(100) });
