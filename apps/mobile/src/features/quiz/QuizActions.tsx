import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { StudySetViewProps } from '../studySets/StudySetCover';
import { getQuizHref } from './getQuizHref';
import { useListSavedAnswersQuery } from './quiz.endpoints';
import { defineSavedAnswers } from './savedAnswers';

export function QuizActions({ studySet: { id: studySetId } }: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const { data: savedAnswers = [] } = useListSavedAnswersQuery(studySetId);
  const openQuiz = (): void => router.navigate(getQuizHref({ studySetId }));

  async function restartQuiz(): Promise<void> {
    if (await writeRecords(({ executor }) => defineSavedAnswers(studySetId).write(executor, [])))
      openQuiz();
  }

  if (savedAnswers.length === 0)
    return <Button label={t('quiz.start')} icon={Play} onPress={openQuiz} />;
  return (
    <ButtonPair
      secondary={{ label: t('quiz.restart'), onPress: restartQuiz }}
      primary={{ label: t('quiz.resume'), onPress: openQuiz }}
    />
  );
}
