import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../store/SessionContext';
import { useFindSetWithSourcesQuery } from '../../studySets/sources.endpoints';
import { useGenerateStudySet } from '../../studySets/useGenerateStudySet';
import type { MaterialEntry } from '../materials.endpoints';

/** Opens the material's own flashcard set, and generates it if there is none. */
export function FlashcardsButton({ entry: { id, classId } }: { entry: MaterialEntry }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const request = { classId, sourceMaterialIds: [id], type: 'flashcards' as const };
  const { data: studySet } = useFindSetWithSourcesQuery(request);
  const { generateStudySet, isPending } = useGenerateStudySet();
  if (studySet === undefined) return null;
  if (studySet) {
    return (
      <Button
        icon={Layers}
        label={t('materials.reader.openFlashcards')}
        onPress={() => router.navigate(`/study-set/${studySet.id}`)}
      />
    );
  }
  return (
    <Button
      icon={Layers}
      label={t('materials.reader.makeFlashcards')}
      isDisabled={!isOnline}
      isLoading={isPending}
      onPress={() => generateStudySet(request)}
    />
  );
}
