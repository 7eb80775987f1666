import { z } from 'zod';
import { errorCodeSchema } from '../../http/errors';
import { citationSchema, createTextSchema, dateSchema, idSchema } from '../../http/schemas';

export const tutorMessageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    classId: idSchema.nullable().describe('Null asks all active classes.'),
    // The service checks the length, because that refusal has its own error code.
    text: createTextSchema(1, Number.MAX_SAFE_INTEGER),
  })
  .meta({ id: 'TutorMessage' });
export type TutorMessage = z.infer<typeof tutorMessageSchema>;

const remainingMessagesSchema = z.int().nullable().describe('Null when the tier has no limit.');

/** The payload of each server-sent event, by event name. */
export const TUTOR_EVENT_SCHEMAS = {
  delta: z.object({ text: z.string() }).meta({ id: 'TutorDeltaEvent' }),
  done: z
    .object({
      id: idSchema.describe("The id of the answer's message."),
      text: z.string().describe('The final answer in Markdown. It replaces the deltas.'),
      isCovered: z.boolean(),
      citations: z.array(citationSchema),
      remainingMessages: remainingMessagesSchema,
    })
    .meta({ id: 'TutorDoneEvent' }),
  error: z.object({ code: errorCodeSchema, message: z.string() }).meta({ id: 'TutorErrorEvent' }),
};
export type TutorEvents = {
  [Name in keyof typeof TUTOR_EVENT_SCHEMAS]: z.infer<(typeof TUTOR_EVENT_SCHEMAS)[Name]>;
};

export const tutorUsageSchema = z
  .object({
    date: dateSchema.describe("Today in the account's time zone."),
    usedMessages: z.int(),
    remainingMessages: remainingMessagesSchema,
  })
  .meta({ id: 'TutorUsage' });
export type TutorUsage = z.infer<typeof tutorUsageSchema>;

export const scopeQuerySchema = z.object({
  classId: idSchema.optional().describe('Omitted for all active classes.'),
});

export const tutorStartersSchema = z
  .object({ starters: z.array(z.string()) })
  .meta({ id: 'TutorStarters' });

export const searchQuerySchema = scopeQuerySchema.extend({ text: createTextSchema(0, 500) });

const searchResultSchema = z
  .object({ heading: z.string().nullable(), citation: citationSchema })
  .meta({ id: 'SearchResult' });

export const searchResultsSchema = z
  .object({ results: z.array(searchResultSchema) })
  .meta({ id: 'SearchResults' });
