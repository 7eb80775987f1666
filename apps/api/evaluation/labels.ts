import { z } from 'zod';

const textSchema = z.string().trim().min(1);

const syllabusItemLabelSchema = z.object({
  title: textSchema,
  type: z.enum(['assignment', 'exam', 'quiz', 'reading', 'other']),
  dueDate: z.iso.date().nullable(),
  dueTime: z.iso.time({ precision: -1 }).nullable().default(null),
  weightPct: z.number().nullable().default(null),
  required: z.boolean().default(true),
});
export type SyllabusItemLabel = z.infer<typeof syllabusItemLabelSchema>;

export const syllabusLabelsSchema = z.object({
  term: z.object({ startDate: z.iso.date(), endDate: z.iso.date() }),
  items: z
    .array(syllabusItemLabelSchema)
    .refine((items) => items.some((item) => item.required), 'Expected at least one required item'),
});
export type SyllabusLabels = z.infer<typeof syllabusLabelsSchema>;

const keyTermLabelSchema = z.object({ term: textSchema, definition: textSchema });
export type KeyTermLabel = z.infer<typeof keyTermLabelSchema>;

const questionLabelSchema = z.discriminatedUnion('answerable', [
  z.object({
    question: textSchema,
    answerable: z.literal(true),
    answers: z.array(textSchema).min(1),
  }),
  z.object({ question: textSchema, answerable: z.literal(false) }),
]);
export type QuestionLabel = z.infer<typeof questionLabelSchema>;

export const courseLabelsSchema = z.object({
  sources: z.array(z.object({ fileName: textSchema })).min(1),
  keyTerms: z.array(keyTermLabelSchema),
  questions: z.array(questionLabelSchema),
});
export type CourseLabels = z.infer<typeof courseLabelsSchema>;
