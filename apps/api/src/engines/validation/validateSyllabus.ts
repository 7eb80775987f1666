import { z } from 'zod';
import { createCitationValidator } from '../citations';
import { SYLLABUS_FLAGS, type SyllabusItem, type SyllabusRequest } from '../studyEngine';
import { assertWithinSyllabusLimit } from './syllabusLimits';

const MAX_TITLE_LENGTH = 200;
/** PostgreSQL cannot store NUL or an unpaired surrogate, which truncation can leave. */
const SPACE_OR_UNSTORABLE = /[\s\0\p{Surrogate}]+/gu;
const NOT_ALPHANUMERIC = /[^\p{L}\p{N}.]+/gu;

const dueDateSchema = z.iso.date().startsWith('2').nullable().catch(null);
const dueTimeSchema = z.iso.time({ precision: -1 }).nullable().catch(null);
const weightSchema = z.number().min(0).max(100).nullable().catch(null);

function normalizeItem(item: SyllabusItem, term: SyllabusRequest['term']): SyllabusItem {
  const dueDate = dueDateSchema.parse(item.dueDate);
  const hasDate = dueDate !== null;
  const isFlagged = {
    needs_date: !hasDate,
    outside_term: hasDate && (dueDate < term.startDate || dueDate > term.endDate),
    weekday_mismatch: hasDate && item.flags.includes('weekday_mismatch'),
    inferred: hasDate && item.flags.includes('inferred'),
  };
  return {
    ...item,
    title: item.title.slice(0, MAX_TITLE_LENGTH).replace(SPACE_OR_UNSTORABLE, ' ').trim(),
    dueDate,
    dueTime: dueTimeSchema.parse(item.dueTime),
    weightPct: weightSchema.parse(item.weightPct),
    flags: SYLLABUS_FLAGS.filter((flag) => isFlagged[flag]),
  };
}

function mergeDuplicates(items: SyllabusItem[]): SyllabusItem[] {
  const itemsByKey = new Map<string, SyllabusItem>();
  for (const item of items) {
    const key = `${item.dueDate ?? ''} ${item.title.toLowerCase().replace(NOT_ALPHANUMERIC, '')}`;
    const original = itemsByKey.get(key) ?? item;
    itemsByKey.set(key, {
      ...original,
      dueTime: original.dueTime ?? item.dueTime,
      weightPct: original.weightPct ?? item.weightPct,
    });
  }
  return [...itemsByKey.values()];
}

function compareByDueDate(first: SyllabusItem, second: SyllabusItem): number {
  if (first.dueDate === second.dueDate) return 0;
  if (first.dueDate === null) return 1;
  return second.dueDate === null || first.dueDate < second.dueDate ? -1 : 1;
}

/**
 * Drops items that the syllabus does not contain, clears invalid fields, sets the date flags and
 * merges duplicates. The result is in date order, with undated items last.
 */
export function validateSyllabus(items: SyllabusItem[], request: SyllabusRequest): SyllabusItem[] {
  const isValidCitation = createCitationValidator(request.passages);
  const validItems = items
    .filter((item) => isValidCitation(item.citation))
    .map((item) => normalizeItem(item, request.term))
    .filter((item) => item.title !== '');
  const uniqueItems = mergeDuplicates(validItems);
  assertWithinSyllabusLimit('itemCount', uniqueItems.length);
  return uniqueItems.sort(compareByDueDate);
}
