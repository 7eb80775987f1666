import { z } from 'zod';
import {
  CARD_GRADES,
  QUESTION_KINDS,
  STUDY_SET_ERRORS,
  STUDY_SET_STATUSES,
} from '../../../db/schema/study';
import { STUDY_SET_TYPES } from '../../../engines/studyEngine';
import { citationSchema, createTextSchema, idSchema, instantSchema } from '../../../http/schemas';
import { classChildSchema } from './base.schemas';

export const studySetTypeSchema = z.enum(STUDY_SET_TYPES).meta({ id: 'StudySetType' });

const contentSectionSchema = z
  .object({
    heading: z.string(),
    points: z.array(z.object({ text: z.string(), citation: citationSchema })),
    keyTerms: z.array(
      z.object({ term: z.string(), definition: z.string(), citation: citationSchema }),
    ),
    selfChecks: z.array(
      z.object({ question: z.string(), answer: z.string(), citation: citationSchema }),
    ),
  })
  .meta({ id: 'ContentSection' });

export const topicSchema = classChildSchema
  .extend({ name: createTextSchema(1, 120) })
  .meta({ id: 'TopicRecord' });

export const studySetSchema = classChildSchema
  .extend({
    type: studySetTypeSchema,
    title: createTextSchema(1, 120),
    sourceMaterialIds: z.array(idSchema),
    status: z.enum(STUDY_SET_STATUSES),
    error: z.enum(STUDY_SET_ERRORS).meta({ id: 'StudySetError' }).nullable(),
    content: z.array(contentSectionSchema).nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'StudySetRecord' });

const studySetChildSchema = classChildSchema.extend({
  studySetId: idSchema,
  topicId: idSchema.nullable(),
  sortIndex: z.int32().min(0),
  citation: citationSchema.nullable(),
});

export const cardSchema = studySetChildSchema
  .extend({
    front: createTextSchema(1, 1000),
    back: createTextSchema(1, 4000),
    ease: z.number().min(1).max(10),
    intervalDays: z.int().min(1).max(3650),
    dueAt: instantSchema,
    firstReviewedAt: instantSchema.nullable().describe('Null while the card is new.'),
  })
  .meta({ id: 'CardRecord' });

export const questionSchema = studySetChildSchema
  .extend({
    kind: z.enum(QUESTION_KINDS),
    prompt: z.string(),
    choices: z.array(z.string()).nullable(),
    answer: z.string(),
    explanation: z.string(),
  })
  .meta({ id: 'QuestionRecord' });

export const attemptSchema = classChildSchema
  .extend({
    topicId: idSchema.nullable(),
    questionId: idSchema.nullable(),
    cardId: idSchema.nullable(),
    correct: z.boolean(),
    grade: z.enum(CARD_GRADES).meta({ id: 'CardGrade' }).nullable(),
    answeredAt: instantSchema,
  })
  .meta({ id: 'AttemptRecord' });

export const studySessionSchema = classChildSchema
  .extend({
    studySetId: idSchema.nullable(),
    startedAt: instantSchema,
    durationSec: z.int().min(0).max(86_400),
    scorePct: z.number().min(0).max(100).nullable().describe('Set for a completed quiz or exam.'),
  })
  .meta({ id: 'StudySessionRecord' });
