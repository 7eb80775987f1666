import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/ToastProvider';
import type { Flashcard } from '../../db/records';
import { useSession } from '../../store/SessionContext';
import type { CardFormValues } from './cardForm';
import { CardFormSheet } from './CardFormSheet';
import { addCard, findOrCreateSet } from './cardWrites';

interface NewCardSheetProps extends Pick<Flashcard, 'classId' | 'front' | 'back' | 'citation'> {
  isVisible: boolean;
  onClose: () => void;
}

/** Turns a tutor answer into a card. A class collects these cards in one set. */
export function NewCardSheet({
  isVisible,
  classId,
  front,
  back,
  citation,
  onClose,
}: NewCardSheetProps): ReactNode {
  const { t } = useTranslation();
  const { services, writeRecords } = useSession();
  const showToast = useShowToast();
  const title = t('flashcards.editor.tutorSetTitle');

  async function saveCard(values: CardFormValues): Promise<void> {
    const card = await writeRecords(async (writer) =>
      addCard(writer, services, {
        ...values,
        classId,
        citation,
        studySetId: await findOrCreateSet(writer, services, classId, title),
      }),
    );
    showToast({
      message: t('flashcards.editor.addedTo', { title }),
      action: {
        label: t('flashcards.editor.open'),
        onPress: () => router.navigate(`/study-set/${card.studySetId}`),
      },
    });
  }

  return (
    <CardFormSheet
      isVisible={isVisible}
      initialValues={{ front, back, topicName: '' }}
      onSave={saveCard}
      onClose={onClose}
    />
  );
}
