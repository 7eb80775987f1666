import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { useWriteRecords } from '../../components/useWriteRecords';
import { useServices } from '../../services/ServicesContext';
import { useClock } from '../../store/ClockContext';
import type { StudySetViewProps } from '../studySets/StudySetCover';
import { startExam } from './examWrites';

export function ExamActions({ studySet }: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const { now } = useClock();
  const { createId, getCurrentTime } = useServices();
  const writeRecords = useWriteRecords();
  const [isStarting, setIsStarting] = useState(false);
  const { id: studySetId, questionCount, examRunId, examEndsAt } = studySet;
  const openLatestRun = (): void => router.navigate(`/practice-exam/${examRunId}`);

  async function startRun(): Promise<void> {
    const run = { id: createId(), studySetId, startedAt: getCurrentTime().toISOString() };
    setIsStarting(true);
    const isSaved = await writeRecords((writer) => startExam(writer.executor, run, questionCount));
    setIsStarting(false);
    if (isSaved) router.navigate(`/practice-exam/${run.id}`);
  }

  if (examEndsAt)
    return (
      <Button
        label={t(now < examEndsAt ? 'quiz.exam.resume' : 'quiz.finish')}
        onPress={openLatestRun}
      />
    );
  if (!examRunId)
    return (
      <Button label={t('quiz.exam.start')} icon={Play} isLoading={isStarting} onPress={startRun} />
    );
  return (
    <ButtonPair
      secondary={{ label: t('quiz.exam.lastResults'), onPress: openLatestRun }}
      primary={{ label: t('quiz.exam.retake'), isLoading: isStarting, onPress: startRun }}
    />
  );
}
