import { useTranslation } from 'react-i18next';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import type { QueryExecutor } from '../../db/database';
import { outbox } from '../../db/schema/sync';
import { i18n } from '../../i18n/i18n';
import { useSession } from '../../store/SessionContext';
import { useSessionManager } from '../auth/SessionManagerContext';
import { countQueuedUploads } from '../uploads/countQueuedUploads';

/** "2 changes and 1 upload", or null if the server has everything. */
async function describeUnsyncedWork(executor: QueryExecutor): Promise<string | null> {
  const changeCount = await executor.$count(outbox);
  const uploadCount = await countQueuedUploads(executor);
  const changes = i18n.t('settings.signOut.changes', { count: changeCount });
  const uploads = i18n.t('settings.signOut.uploads', { count: uploadCount });
  if (uploadCount === 0) return changeCount === 0 ? null : changes;
  if (changeCount === 0) return uploads;
  return i18n.t('settings.signOut.changesAndUploads', { changes, uploads });
}

export function useConfirmSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { database } = useSession();
  const { signOut } = useSessionManager();
  const askConfirmation = useAskConfirmation();
  return async () => {
    const work = await database.read(describeUnsyncedWork);
    const isConfirmed = await askConfirmation(
      work === null
        ? {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
          }
        : {
            title: t('settings.signOut.unsyncedTitle'),
            message: t('settings.signOut.unsyncedMessage', { work }),
            confirmLabel: t('settings.signOut.confirmUnsynced'),
            isDestructive: true,
          },
    );
    if (isConfirmed) await signOut();
  };
}
