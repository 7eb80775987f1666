import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { ClassRecord } from '../../db/records';

interface DeleteClassButtonProps {
  classRecord: ClassRecord;
  /** Called before the class's screens close. */
  onDeleted?: () => void;
}

export function DeleteClassButton({ classRecord, onDeleted }: DeleteClassButtonProps): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useAskConfirmation();
  const writeRecords = useWriteRecords();

  async function deleteClass(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('classes.delete.title', { name: classRecord.name }),
      message: t('classes.delete.message'),
      confirmLabel: t('classes.delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await writeRecords((writer) =>
      writer.deleteRecords('classes', [classRecord.id]),
    );
    if (!isDeleted) return;
    onDeleted?.();
    router.dismissTo('/classes');
  }

  return <IconButton icon={Trash} label={t('classes.delete.action')} onPress={deleteClass} />;
}
