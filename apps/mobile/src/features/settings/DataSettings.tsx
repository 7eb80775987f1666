import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../components/ToastProvider';
import { useAsyncAction } from '../../lib/useAsyncAction';
import { useAccount } from '../../store/account';
import { useSession } from '../../store/SessionContext';
import { syncOrThrow } from '../../store/syncOrThrow';
import { useColors } from '../../theme/theme';
import { useSessionManager } from '../auth/SessionManagerContext';
import { downloadFromApi, getAccountPath } from '../uploads/accountFiles';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { email, tier } = useAccount();
  const { deleteAccount } = useSessionManager();
  const askConfirmation = useAskConfirmation();
  const showToast = useShowToast();
  const spinner = <ActivityIndicator aria-hidden color={useColors().primaryText} />;

  const path = getAccountPath(session, t('settings.export.fileName'));
  // The receiving app may read the zip after the share sheet closes, so the next visit deletes it.
  useEffect(() => void session.services.files.deletePath(path), [path, session]);

  const dataExport = useAsyncAction(async () => {
    await syncOrThrow(session);
    await downloadFromApi(session, '/me/export', path);
    await session.services.sharing.shareFile(path, 'application/zip');
  });

  const deletion = useAsyncAction(async () => {
    await deleteAccount();
    showToast({ message: t('settings.deletion.done') });
  });

  async function confirmDeletion(): Promise<void> {
    const message = t('settings.deletion.message', { email });
    const isConfirmed = await askConfirmation({
      title: t('settings.deletion.title'),
      message:
        tier === 'premium' ? `${message}\n\n${t('settings.deletion.subscription')}` : message,
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.runAction();
  }

  return (
    <View style={layout.stack}>
      <ErrorBanner error={dataExport.error} onRetry={dataExport.runAction} />
      <ErrorBanner error={deletion.error} onRetry={confirmDeletion} />
      <ListGroup>
        <ListRow
          title={t('settings.export.title')}
          subtitle={t(
            dataExport.isRunning ? 'settings.export.running' : 'settings.export.subtitle',
          )}
          leading={<IconTile icon={Download} />}
          trailing={dataExport.isRunning && spinner}
          onPress={dataExport.runAction}
        />
        <ListRow
          title={t(deletion.isRunning ? 'settings.deletion.running' : 'settings.deletion.action')}
          titleColor="dangerText"
          leading={<IconTile icon={Trash} tone="danger" />}
          trailing={deletion.isRunning && spinner}
          onPress={deletion.isRunning ? undefined : confirmDeletion}
        />
      </ListGroup>
    </View>
  );
}
