import { z } from 'zod';
import {
  MATERIAL_ERRORS,
  MATERIAL_KINDS,
  MATERIAL_STAGES,
  MATERIAL_STATUSES,
} from '../../../db/schema/materials';
import { createTextSchema, instantSchema } from '../../../http/schemas';
import { classChildSchema } from './base.schemas';

export const materialSchema = classChildSchema
  .extend({
    kind: z.enum(MATERIAL_KINDS).meta({ id: 'MaterialKind' }),
    fileName: createTextSchema(1, 255),
    mimeType: createTextSchema(0, 255),
    sizeBytes: z.int().min(0),
    partCount: z.int().describe('The number of files: photos, or pieces of a recording.'),
    durationSec: z.int().nullable(),
    status: z.enum(MATERIAL_STATUSES),
    stage: z.enum(MATERIAL_STAGES).meta({ id: 'MaterialStage' }).nullable(),
    progress: z.number().nullable().describe('The completed share of the stage, from 0 to 1.'),
    error: z.enum(MATERIAL_ERRORS).meta({ id: 'MaterialError' }).nullable(),
    deadlineCount: z.int().nullable().describe('The number of items found in a syllabus.'),
    reviewedAt: instantSchema.nullable().describe("When a syllabus's items were confirmed."),
    createdAt: instantSchema,
  })
  .meta({ id: 'MaterialRecord' });
