import { z } from 'zod';
import { idSchema } from '../../http/schemas';
import {
  cardSchema,
  questionSchema,
  studySetSchema,
  studySetTypeSchema,
} from '../sync/records/study.schemas';

const MAX_SOURCE_COUNT = 100;
const MAX_TOPIC_COUNT = 50;
const MAX_SIZE = 500;

function createIdSetSchema(maxCount: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxCount)
    .overwrite((ids) => [...new Set(ids)]);
}

export const newStudySetSchema = z
  .object({
    id: idSchema,
    classId: idSchema,
    type: studySetTypeSchema,
    sourceMaterialIds: createIdSetSchema(MAX_SOURCE_COUNT).min(1),
    size: z
      .int()
      .min(1)
      .max(MAX_SIZE)
      .optional()
      .describe('The maximum number of cards or questions. Flashcards default to every key term.'),
    title: studySetSchema.shape.title.optional().describe("Defaults to the sources' title."),
    topicIds: createIdSetSchema(MAX_TOPIC_COUNT)
      .optional()
      .describe('The topics of a drill. The other types ignore it.'),
  })
  .refine(({ type, topicIds = [] }) => type !== 'drill' || topicIds.length > 0, {
    path: ['topicIds'],
    error: 'Expected at least one topic when type is "drill"',
  })
  .meta({ id: 'NewStudySet' });
export type NewStudySet = z.infer<typeof newStudySetSchema>;

export type StudySetRecord = z.infer<typeof studySetSchema>;

export const studySetDetailSchema = studySetSchema
  .extend({ cards: z.array(cardSchema), questions: z.array(questionSchema) })
  .meta({ id: 'StudySetDetail' });
export type StudySetDetail = z.infer<typeof studySetDetailSchema>;
