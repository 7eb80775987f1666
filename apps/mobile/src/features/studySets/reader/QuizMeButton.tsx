import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { useIsOnline } from '../../../store/SessionContext';
import { getQuizHref } from '../../quiz/getQuizHref';
import { useCountQuestionsQuery } from '../../quiz/quiz.endpoints';
import { useListSetsWithSourcesQuery } from '../sources.endpoints';
import type { StudySetViewProps } from '../StudySetCover';
import { useGenerateStudySet } from '../useGenerateStudySet';

/**
 * Starts the question set that has the same sources, and generates it if there is none. Offline,
 * it draws on other sets' questions that cite those sources.
 */
export function QuizMeButton({
  studySet: { classId, sourceMaterialIds, title },
}: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: existingSets } = useListSetsWithSourcesQuery({ classId, sourceMaterialIds });
  const { openOrGenerateSet, isPending } = useGenerateStudySet();
  const questionSet = existingSets?.find(({ type }) => type === 'questions');
  const citingScope = { classId, materialIds: sourceMaterialIds };
  const { data: citingCount } = useCountQuestionsQuery(citingScope);
  const needsConnection = !isOnline && !questionSet && citingCount === 0;

  function openQuiz(): void {
    if (questionSet?.status === 'ready')
      router.navigate(getQuizHref({ studySetId: questionSet.id }));
    else if (!isOnline && citingCount) router.navigate(getQuizHref(citingScope));
    else void openOrGenerateSet({ classId, sourceMaterialIds, title, type: 'questions' });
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
