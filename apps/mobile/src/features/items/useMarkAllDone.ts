import { useCallback } from 'react';
import type { ItemStatus } from '../../api/generatedApi';
import { useShowToast } from '../../components/ToastProvider';
import { useWriteRecords } from '../../components/useWriteRecords';
import { isInList } from '../../db/bulk';
import type { Item } from '../../db/records';
import { items } from '../../db/schema/planner';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/ServicesContext';
import type { RecordWriter } from '../../sync/recordWriter';

/** Reads the items again, so that a pull since they were listed is not overwritten. */
async function saveStatuses(
  writer: RecordWriter,
  statusById: Map<string, ItemStatus>,
): Promise<void> {
  const storedItems = await writer.executor
    .select()
    .from(items)
    .where(isInList(items.id, [...statusById.keys()]));
  await writer.saveRecords(
    'items',
    storedItems.map((item) => ({ ...item, status: statusById.get(item.id) ?? item.status })),
  );
}

/** Returns a function that marks `openItems` done in one transaction, and offers Undo. */
export function useMarkAllDone(): (openItems: Item[]) => Promise<void> {
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  const writeRecords = useWriteRecords();

  return useCallback(
    async (openItems) => {
      const previousStatuses = new Map(openItems.map(({ id, status }) => [id, status]));
      const doneStatuses = new Map(openItems.map(({ id }) => [id, 'done' as const]));
      if (!(await writeRecords((writer) => saveStatuses(writer, doneStatuses)))) return;
      playHaptic('success');
      showToast({
        message: i18n.t('items.markedAllDone', { itemCount: openItems.length }),
        action: {
          label: i18n.t('common.undo'),
          onPress: () => writeRecords((writer) => saveStatuses(writer, previousStatuses)),
        },
      });
    },
    [playHaptic, showToast, writeRecords],
  );
}
