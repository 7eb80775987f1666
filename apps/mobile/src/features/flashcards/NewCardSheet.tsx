import { and, eq } from 'drizzle-orm';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/ToastProvider';
import type { Flashcard } from '../../db/records';
import { studySets } from '../../db/schema/study';
import { useSession } from '../../store/SessionContext';
import type { RecordWriter } from '../../sync/recordWriter';
import { buildBlankSet } from '../studySets/buildBlankSet';
import type { CardFormValues } from './cardForm';
import { CardFormSheet } from './CardFormSheet';
import { addCard } from './cardWrites';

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

  async function findOrCreateSet(writer: RecordWriter): Promise<string> {
    const [studySet] = await writer.executor
      .select({ id: studySets.id })
      .from(studySets)
      .where(
        and(
          eq(studySets.classId, classId),
          eq(studySets.type, 'flashcards'),
          eq(studySets.title, title),
        ),
      );
    if (studySet) return studySet.id;
    const newSet = buildBlankSet(services, classId, title);
    await writer.saveRecords('studySets', [newSet]);
    return newSet.id;
  }

  async function saveCard(values: CardFormValues): Promise<void> {
    const card = await writeRecords(async (writer) =>
      addCard(writer, services, {
        ...values,
        classId,
        citation,
        studySetId: await findOrCreateSet(writer),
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
