import { z } from 'zod';
import { createTextSchema, idSchema, sourceLocationSchema } from '../../http/schemas';
import { materialSchema } from '../sync/records/material.schemas';

/** The number of pages that text recognition accepts, since each photo is a part. */
const MAX_PART_COUNT = 200;
const MAX_DURATION_SEC = 24 * 3600;

export type Material = z.infer<typeof materialSchema>;

export const newMaterialSchema = materialSchema
  .pick({ id: true, classId: true, kind: true, fileName: true, sizeBytes: true })
  .extend({
    mimeType: createTextSchema(0, 255)
      .optional()
      .describe('Replaced by the type that the uploaded bytes have.'),
    durationSec: z.number().min(0).max(MAX_DURATION_SEC).nullish(),
    partCount: z
      .int()
      .min(1)
      .max(MAX_PART_COUNT)
      .optional()
      .describe('The number of photos or audio files, 1 by default. sizeBytes is their total.'),
  })
  .meta({ id: 'NewMaterial' });
export type NewMaterial = z.infer<typeof newMaterialSchema>;

export const partQuerySchema = z.object({
  partIndex: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_PART_COUNT - 1)
    .default(0),
});

const location = sourceLocationSchema.nullable();
const bodyFields = { location, text: z.string(), boldTerms: z.array(z.string()) };

const blockSchema = z
  .union([
    z.object({ type: z.literal('heading'), location, level: z.int(), text: z.string() }),
    z.object({
      type: z.literal('paragraph'),
      ...bodyFields,
      isSpeakerNote: z.boolean().optional(),
    }),
    z.object({ type: z.literal('listItem'), ...bodyFields, depth: z.int() }),
    z.object({ type: z.literal('table'), location, rows: z.array(z.array(z.string())) }),
  ])
  .meta({ id: 'Block' });

const passageSchema = z
  .object({
    id: idSchema,
    heading: z.string().nullable().describe('The nearest heading at or before the passage.'),
    location,
    text: z.string(),
    blocks: z.array(blockSchema).describe("All passages' blocks make up the whole document."),
  })
  .meta({ id: 'Passage' });

const partSchema = z
  .object({
    partIndex: z.int(),
    mimeType: z.string(),
    fileExtension: z.string(),
    sizeBytes: z.int(),
    durationSec: z
      .number()
      .nullable()
      .describe("A transcript's times run on through the parts, in order."),
  })
  .meta({ id: 'MaterialPart' });

export const materialContentSchema = z
  .object({ passages: z.array(passageSchema), parts: z.array(partSchema) })
  .meta({ id: 'MaterialContent' });
export type MaterialContent = z.infer<typeof materialContentSchema>;
