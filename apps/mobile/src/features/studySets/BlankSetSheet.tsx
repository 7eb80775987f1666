import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameSheet } from '../../components/RenameSheet';
import { useWriteRecords } from '../../components/useWriteRecords';
import { useServices } from '../../services/ServicesContext';
import { buildBlankSet } from './buildBlankSet';
import { MAX_TITLE_LENGTH } from './studySets.rules';

interface BlankSetSheetProps {
  isVisible: boolean;
  classId: string;
  onClose: () => void;
}

/** Asks for a title, then creates and opens an empty flashcard set. */
export function BlankSetSheet({ classId, ...sheetProps }: BlankSetSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const writeRecords = useWriteRecords();

  async function createBlankSet(title: string): Promise<boolean> {
    const studySet = buildBlankSet(services, classId, title);
    const isSaved = await writeRecords((writer) => writer.saveRecords('studySets', [studySet]));
    if (isSaved) router.push(`/study-set/${studySet.id}`);
    return isSaved;
  }

  return (
    <RenameSheet
      {...sheetProps}
      title={t('studySets.blank.title')}
      label={t('studySets.name')}
      initialName=""
      maxLength={MAX_TITLE_LENGTH}
      onSave={createBlankSet}
    />
  );
}
