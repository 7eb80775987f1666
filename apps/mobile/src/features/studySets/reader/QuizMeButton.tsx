import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { useIsOnline } from '../../../store/SessionContext';
import { getQuizHref } from '../../quiz/getQuizHref';
import { useFindSetWithSourcesQuery } from '../sources.endpoints';
import type { StudySetViewProps } from '../StudySetCover';
import { useGenerateStudySet } from '../useGenerateStudySet';

/** Opens the question set that has the same sources, and generates it if there is none. */
export function QuizMeButton({
  studySet: { classId, sourceMaterialIds, title },
}: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const request = { classId, sourceMaterialIds, type: 'questions' as const };
  const { data: questionSet } = useFindSetWithSourcesQuery(request);
  const { generateStudySet, isPending } = useGenerateStudySet();
  const needsConnection = questionSet === null && !isOnline;

  function openQuiz(): void {
    if (!questionSet) void generateStudySet({ ...request, title });
    else if (questionSet.status === 'ready')
      router.navigate(getQuizHref({ studySetId: questionSet.id }));
    else router.push(`/study-set/${questionSet.id}`);
  }

  return (
    <>
      {needsConnection && <OfflineBanner message={t('studySets.reader.offline')} />}
      <Button
        label={t('studySets.reader.quizMe')}
        icon={ListChecks}
        isDisabled={needsConnection}
        isLoading={isPending}
        onPress={openQuiz}
      />
    </>
  );
}
