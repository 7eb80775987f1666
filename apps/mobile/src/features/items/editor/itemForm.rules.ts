import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Meeting } from '../../../api/generatedApi';
import type { Item } from '../../../db/records';
import { i18n } from '../../../i18n/i18n';
import { createNumberSchema } from '../../../i18n/numberSchema';
import {
  addDays,
  countDaysBetween,
  getInstant,
  getLocalDateTime,
  WEEK_DAYS,
} from '../../../lib/time';
import { DEFAULT_EST_HOURS, getDefaultDueTime } from '../itemDefaults';
import { itemTitleSchema, itemWeightSchema } from '../itemFieldSchemas';
import { ITEM_TYPES } from '../itemTypes';
import { getSeriesTitle } from '../seriesTitle';

export const ITEM_STATUSES = ['todo', 'in_progress', 'done'] as const;

const MAX_EST_HOURS = 500;
const MAX_SCORE = 100_000;
/** Leaves room for extra credit. */
const MAX_SCORE_PCT = 150;
const MAX_SERIES_LENGTH = 53;

/** The number of weekly items from `dueDate` through `repeatUntil`. */
export function countSeriesItems({
  dueDate,
  repeatUntil,
}: Record<'dueDate' | 'repeatUntil', string | null>): number {
  if (dueDate === null || repeatUntil === null) return 1;
  return Math.floor(countDaysBetween(dueDate, repeatUntil) / WEEK_DAYS) + 1;
}

const fieldsSchema = z.object({
  title: itemTitleSchema,
  type: z.enum(ITEM_TYPES),
  classId: z.string().min(1, i18n.t('items.fields.classRequired')),
  dueDate: z.string().nullable(),
  /** Null means the default for the type and the day. */
  dueTime: z.string().nullable(),
  repeatUntil: z.string().nullable(),
  weightPct: itemWeightSchema,
  estHours: createNumberSchema(0, MAX_EST_HOURS),
  status: z.enum(ITEM_STATUSES),
  scoreEarned: createNumberSchema(0, MAX_SCORE),
  scorePossible: createNumberSchema(0.01, MAX_SCORE),
  reminderOffsetsMin: z.array(z.number()).nullable(),
});

export const itemFormSchema = fieldsSchema
  .refine((values) => values.repeatUntil === null || countSeriesItems(values) > 1, {
    path: ['repeatUntil'],
    error: i18n.t('items.fields.repeatTooEarly'),
  })
  .refine((values) => countSeriesItems(values) <= MAX_SERIES_LENGTH, {
    path: ['repeatUntil'],
    error: i18n.t('items.fields.repeatTooLate'),
  })
  .refine((values) => values.scorePossible !== null || (values.scoreEarned ?? 0) <= MAX_SCORE_PCT, {
    path: ['scoreEarned'],
    error: i18n.t('items.fields.scoreNeedsTotal'),
  });

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ParsedItemForm = z.output<typeof itemFormSchema>;
export type ItemFormMethods = UseFormReturn<ItemFormValues, unknown, ParsedItemForm>;

/** The fields of an item that the form edits. */
export type ItemFields = Pick<Item, (keyof Item & keyof ItemFormValues) | 'dueAt'>;

function formatNumber(value: number | null): string {
  return value === null ? '' : String(Number(value.toFixed(2)));
}

export function getFormValues(item: ItemFields, timeZone: string): ItemFormValues {
  const due = item.dueAt === null ? null : getLocalDateTime(item.dueAt, timeZone);
  return {
    title: item.title,
    type: item.type,
    classId: item.classId,
    dueDate: due?.date ?? null,
    dueTime: due?.time ?? null,
    repeatUntil: null,
    weightPct: formatNumber(item.weightPct),
    estHours: formatNumber(item.estHours),
    status: item.status,
    scoreEarned: formatNumber(item.scoreEarned),
    scorePossible: formatNumber(item.scorePossible),
    reminderOffsetsMin: item.reminderOffsetsMin,
  };
}

/** An empty `classId` leaves the choice to the student. */
export function getBlankFormValues(classId: string, dueDate: string | null): ItemFormValues {
  return {
    title: '',
    type: 'assignment',
    classId,
    dueDate,
    dueTime: null,
    repeatUntil: null,
    weightPct: '',
    estHours: String(DEFAULT_EST_HOURS.assignment),
    status: 'todo',
    scoreEarned: '',
    scorePossible: '',
    reminderOffsetsMin: null,
  };
}

function getItemFields(
  { dueDate, dueTime, repeatUntil, estHours, ...fields }: ParsedItemForm,
  meetings: Meeting[],
  timeZone: string,
): ItemFields {
  const dueAt =
    dueDate &&
    getInstant(
      { date: dueDate, time: dueTime ?? getDefaultDueTime(fields.type, dueDate, meetings) },
      timeZone,
    );
  return { ...fields, dueAt, estHours: estHours ?? DEFAULT_EST_HOURS[fields.type] };
}

/** Returns the fields that the student changed, so that saving keeps another device's edits to the rest. */
export function getChangedFields(
  initialItem: ItemFields,
  values: ParsedItemForm,
  meetings: Meeting[],
  timeZone: string,
): Partial<ItemFields> {
  // The form rounds numbers and times, which is not a change.
  const initialValues = fieldsSchema.parse(getFormValues(initialItem, timeZone));
  const initialFields = getItemFields(initialValues, meetings, timeZone);
  return Object.fromEntries(
    Object.entries(getItemFields(values, meetings, timeZone)).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof ItemFields]),
    ),
  );
}

/** Returns one item, or a numbered weekly series whose items share their local time. */
export function listNewItemFields(
  values: ParsedItemForm,
  meetings: Meeting[],
  timeZone: string,
): ItemFields[] {
  const { title, dueDate, repeatUntil } = values;
  if (dueDate === null || repeatUntil === null) return [getItemFields(values, meetings, timeZone)];
  // The status and the score describe the first item only.
  const laterValues = {
    ...values,
    status: 'todo' as const,
    scoreEarned: null,
    scorePossible: null,
  };
  return Array.from({ length: countSeriesItems(values) }, (_, index) =>
    getItemFields(
      {
        ...(index === 0 ? values : laterValues),
        title: getSeriesTitle(title, index),
        dueDate: addDays(dueDate, index * WEEK_DAYS),
      },
      meetings,
      timeZone,
    ),
  );
}
