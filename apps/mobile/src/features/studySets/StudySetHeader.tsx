import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { RenameSheet } from '../../components/RenameSheet';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useWriteRecords } from '../../components/useWriteRecords';
import { goBack } from '../../lib/navigation';
import type { StudySetViewProps } from './StudySetCover';
import { MAX_TITLE_LENGTH } from './studySets.rules';

/** `children` are buttons, which come before Rename and Delete. */
export function StudySetHeader({
  studySet: { id, title, classRecord },
  children,
}: PropsWithChildren<StudySetViewProps>): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useAskConfirmation();
  const writeRecords = useWriteRecords();
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteStudySet(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('studySets.delete.title', { title }),
      message: t('studySets.delete.message'),
      confirmLabel: t('studySets.delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await writeRecords((writer) => writer.deleteRecords('studySets', [id]))) goBack();
  }

  return (
    <>
      <ScreenHeader>
        {children}
        {classRecord.isActive && (
          <IconButton
            icon={Pencil}
            label={t('studySets.rename')}
            onPress={() => setIsRenaming(true)}
          />
        )}
        <IconButton icon={Trash} label={t('studySets.delete.action')} onPress={deleteStudySet} />
      </ScreenHeader>
      <RenameSheet
        isVisible={isRenaming}
        title={t('studySets.rename')}
        label={t('studySets.name')}
        initialName={title}
        maxLength={MAX_TITLE_LENGTH}
        onSave={(name) =>
          writeRecords((writer) => writer.updateRecord('studySets', id, { title: name }))
        }
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
