import { isInList } from '../../db/bulk';
import type { QueryExecutor } from '../../db/database';
import type { Item } from '../../db/records';
import { items } from '../../db/schema/planner';
import { getLocalDate } from '../../lib/time';
import type { RecordWriter } from '../../sync/recordWriter';
import { createItem } from '../items/itemDefaults';
import { getDueAt, type ReviewContext, type ReviewRow } from './review.rules';
import { normalizeTitle } from './titles.rules';

export interface ConfirmedReview {
  rows: ReviewRow[];
  source: Item['source'];
  /** The new rows that are saved as done. */
  doneRows: ReviewRow[];
}

export function listItemsOfClasses(executor: QueryExecutor, classIds: string[]): Promise<Item[]> {
  return executor
    .select()
    .from(items)
    .where(isInList(items.classId, classIds))
    .orderBy(items.dueAt);
}

/** Skips a row whose class, title and date equal those of an item or of an earlier row. */
async function addNewItems(
  writer: RecordWriter,
  { rows, source, doneRows }: ConfirmedReview,
  context: ReviewContext,
): Promise<void> {
  const newRows = rows.filter((row) => row.change === 'new' && row.isChecked);
  const getDuplicateKey = ({
    classId,
    title,
    dueAt,
  }: Pick<Item, 'classId' | 'title' | 'dueAt'>): string =>
    [classId, normalizeTitle(title), dueAt && getLocalDate(dueAt, context.timeZone)].join('|');
  const existingItems = await listItemsOfClasses(
    writer.executor,
    newRows.map((row) => row.classId),
  );
  const usedKeys = new Set(existingItems.map(getDuplicateKey));

  const newItems = [];
  for (const row of newRows) {
    const { id, classId, title, type, weightPct, sourceTitle, calendarUid } = row;
    const item = createItem({
      id,
      classId,
      title,
      type,
      weightPct,
      sourceTitle,
      calendarUid,
      dueAt: getDueAt(row, context),
      source: sourceTitle === null ? 'manual' : source,
      status: doneRows.includes(row) ? 'done' : 'todo',
    });
    if (!usedKeys.has(getDuplicateKey(item))) newItems.push(item);
    usedKeys.add(getDuplicateKey(item));
  }
  await writer.saveRecords('items', newItems);
}

/** Existing items are updated in place, and keep their status, estimate and reminders. */
export async function applyReview(
  writer: RecordWriter,
  review: ConfirmedReview,
  context: ReviewContext,
): Promise<void> {
  const removedRows = review.rows.filter((row) => row.change === 'removed' && row.isChecked);
  await writer.deleteRecords(
    'items',
    removedRows.map((row) => row.id),
  );

  for (const row of review.rows) {
    const { id, title, type, weightPct, calendarUid, existingItem } = row;
    if (row.change === 'changed' && row.isChecked) {
      await writer.updateRecord('items', id, {
        title,
        type,
        weightPct,
        dueAt: getDueAt(row, context),
      });
    }
    // Linking the item to its event lets a later change to that event find it under any title.
    if (existingItem && calendarUid && calendarUid !== existingItem.calendarUid)
      await writer.updateRecord('items', id, { calendarUid });
  }
  await addNewItems(writer, review, context);
}

/** Undoes what `applyReview` did to the items of `rows`. */
export async function revertReview(writer: RecordWriter, rows: ReviewRow[]): Promise<void> {
  const checkedRows = rows.filter((row) => row.isChecked);
  const addedIds = checkedRows.filter((row) => row.change === 'new').map((row) => row.id);
  await writer.deleteRecords('items', addedIds);

  for (const { change, existingItem } of checkedRows) {
    if (!existingItem) continue;
    const { id, title, type, weightPct, dueAt } = existingItem;
    if (change === 'removed') await writer.saveRecords('items', [existingItem]);
    else await writer.updateRecord('items', id, { title, type, weightPct, dueAt });
  }
}
