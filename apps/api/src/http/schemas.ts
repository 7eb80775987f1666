import { z } from 'zod';

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;
const SUPPORTED_YEAR = /^(19[7-9]\d|2\d{3})-/;
const NORMALIZED_INSTANT_END = /\.\d{3}Z$/;

function hasSupportedYear(value: string): boolean {
  return SUPPORTED_YEAR.test(value);
}

/** Lower case, because PostgreSQL returns a uuid in lower case and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso
  .date()
  .refine(hasSupportedYear, 'Expected a year from 1970 to 2999');
export const timeSchema = z.iso.time({ precision: -1 });

/** Normalized to UTC with milliseconds, so that two instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) =>
    NORMALIZED_INSTANT_END.test(value) ? value : new Date(value).toISOString(),
  )
  .refine(hasSupportedYear, 'Expected a year from 1970 to 2999');

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '').trim())
    .min(minLength)
    .max(maxLength);
}

export const sourceLocationSchema = z
  .strictObject({ kind: z.enum(['page', 'slide', 'time']), value: z.number().min(0) })
  .meta({
    id: 'SourceLocation',
    description: 'A page or slide number from 1, or a time in seconds.',
  });

export const citationSchema = z
  .strictObject({
    materialId: idSchema,
    passageId: idSchema,
    location: sourceLocationSchema.nullable(),
    snippet: createTextSchema(0, 2000),
  })
  .meta({ id: 'Citation' });
