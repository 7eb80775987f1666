import { z } from 'zod';
import { ITEM_TYPES } from '../../db/schema/planner';
import { SYLLABUS_FLAGS } from '../../engines/studyEngine';
import { citationSchema, dateSchema, timeSchema } from '../../http/schemas';

const syllabusItemSchema = z
  .object({
    title: z.string(),
    type: z.enum(ITEM_TYPES),
    dueDate: dateSchema.nullable().meta({ description: "A date in the student's time zone." }),
    dueTime: timeSchema.nullable().meta({ description: 'Null unless the syllabus states a time.' }),
    weightPct: z.number().min(0).max(100).nullable(),
    flags: z.array(z.enum(SYLLABUS_FLAGS)),
    citation: citationSchema,
  })
  .meta({ id: 'SyllabusItem' });

export const syllabusSchema = z
  .object({ items: z.array(syllabusItemSchema) })
  .meta({ id: 'Syllabus' });
export type Syllabus = z.infer<typeof syllabusSchema>;
