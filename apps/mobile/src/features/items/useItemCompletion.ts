import { useState } from 'react';
import type { ItemStatus } from '../../api/generatedApi';
import { useShowToast } from '../../components/ToastProvider';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { Item } from '../../db/records';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/ServicesContext';

interface ItemCompletion {
  /** Follows `setDone` at once, before the write has committed. */
  isDone: boolean;
  setDone: (isDone: boolean) => Promise<void>;
}

export function useItemCompletion(item: Item): ItemCompletion {
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  const writeRecords = useWriteRecords();
  // Applies to one version of one item, so neither a newer version nor a recycled row shows it.
  const [pending, setPending] = useState<{ item: Item; status: ItemStatus } | null>(null);
  const status = pending?.item === item ? pending.status : item.status;

  async function saveStatus(newStatus: ItemStatus): Promise<boolean> {
    setPending({ item, status: newStatus });
    const isSaved = await writeRecords((writer) =>
      writer.updateRecord('items', item.id, { status: newStatus }),
    );
    if (!isSaved) setPending(null);
    return isSaved;
  }

  async function setDone(isDone: boolean): Promise<void> {
    playHaptic(isDone ? 'success' : 'selection');
    const isSaved = await saveStatus(isDone ? 'done' : 'todo');
    if (!isSaved || !isDone) return;
    showToast({
      message: i18n.t('items.markedDone', { title: item.title }),
      action: { label: i18n.t('common.undo'), onPress: () => saveStatus(status) },
    });
  }

  return { isDone: status === 'done', setDone };
}
