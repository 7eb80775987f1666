import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/ToastProvider';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { Flashcard } from '../../db/records';
import { useSession } from '../../store/SessionContext';
import type { CardFormValues } from './cardForm';
import { CardFormSheet } from './CardFormSheet';
import { addCard, editCard } from './cardWrites';
import type { StudyCard } from './round.rules';

/** A card to edit, or the set and the suggested topic of a card to add. */
export type CardEditorTarget = StudyCard | Pick<StudyCard, 'classId' | 'studySetId' | 'topicName'>;

interface CardEditorProps {
  /** Null hides the editor. */
  target: CardEditorTarget | null;
  onClose: () => void;
  onAdded?: (card: StudyCard) => void;
  onEdited?: (card: StudyCard) => void;
  onDeleted?: (card: StudyCard) => void;
  onRestored?: () => void;
}

export function CardEditor({
  target,
  onClose,
  onAdded,
  onEdited,
  onDeleted,
  onRestored,
}: CardEditorProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const writeRecords = useWriteRecords();
  const showToast = useShowToast();
  const storedCard = target && 'id' in target ? target : undefined;

  async function saveCard(values: CardFormValues): Promise<void> {
    const { services } = session;
    if (storedCard) {
      const card = await session.writeRecords((writer) =>
        editCard(writer, services, storedCard, values),
      );
      onEdited?.(card);
    } else if (target) {
      const fields = { ...target, ...values, citation: null };
      const card = await session.writeRecords((writer) => addCard(writer, services, fields));
      onAdded?.(card);
    }
  }

  async function restoreCards(records: Flashcard[]): Promise<void> {
    if (await writeRecords((writer) => writer.saveRecords('cards', records))) onRestored?.();
  }

  async function deleteCard(card: StudyCard): Promise<void> {
    onClose();
    let deletedRecords: Flashcard[] = [];
    const isDeleted = await writeRecords(async (writer) => {
      deletedRecords = await writer.deleteRecords('cards', [card.id]);
    });
    if (!isDeleted) return;
    onDeleted?.(card);
    showToast({
      message: t('flashcards.editor.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreCards(deletedRecords) },
    });
  }

  return (
    <CardFormSheet
      isVisible={target !== null}
      initialValues={{
        front: storedCard?.front ?? '',
        back: storedCard?.back ?? '',
        topicName: target?.topicName ?? '',
      }}
      onSave={saveCard}
      onDelete={storedCard && (() => deleteCard(storedCard))}
      onClose={onClose}
    />
  );
}
