import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { useShowToast } from '../../components/ToastProvider';
import type { ExamRun } from '../../db/schema/examRuns';
import { formatDuration } from '../../i18n/dateFormat';
import { joinDetails } from '../../i18n/joinDetails';
import { countMinutesBetween } from '../../lib/time';
import { useSession } from '../../store/SessionContext';
import type { RecordWriter } from '../../sync/recordWriter';
import { useSnapshotArgument } from '../studySets/useSnapshotArgument';
import { ExamPlayer } from './ExamPlayer';
import { overrideExamAnswer, saveExamProgress, submitExam, type ExamProgress } from './examWrites';
import { useLoadPracticeExamQuery, type Exam } from './quiz.endpoints';
import { pairAnswers } from './quiz.rules';
import { ResultsView } from './ResultsView';

function ExamView({ initialExam }: { initialExam: Exam }): ReactNode {
  const { t } = useTranslation();
  const { database, services, writeRecords } = useSession();
  const showToast = useShowToast();
  const [run, setRun] = useState(initialExam.run);
  const exam = { ...initialExam, run };

  function reportFailure(): void {
    showToast({ message: t('common.saveFailed') });
  }

  function changeProgress(changes: Partial<ExamProgress>): void {
    setRun((current) => ({ ...current, ...changes }));
    database
      .write((executor) => saveExamProgress(executor, { ...run, ...changes }))
      .catch(reportFailure);
  }

  function changeResult(writeResult: (writer: RecordWriter) => Promise<ExamRun['result']>): void {
    writeRecords(writeResult).then(
      (result) => setRun((current) => ({ ...current, result })),
      reportFailure,
    );
  }

  if (!run.result) {
    const question = exam.questions[run.questionIndex];
    return (
      question && (
        <ExamPlayer
          exam={exam}
          question={question}
          onChange={changeProgress}
          onSubmit={() => changeResult((writer) => submitExam(writer, services, exam))}
        />
      )
    );
  }

  const { answers, submittedAt } = run.result;
  const duration =
    submittedAt < run.endsAt
      ? formatDuration(Math.max(1, countMinutesBetween(run.startedAt, submittedAt)))
      : t('quiz.exam.timeUp');
  return (
    <ResultsView
      entries={pairAnswers(exam.questions, answers)}
      caption={joinDetails(exam.studySet?.title, duration)}
      onOverride={(entry) =>
        changeResult((writer) => overrideExamAnswer(writer, services, exam, entry))
      }
    />
  );
}

export function PracticeExamScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const query = useLoadPracticeExamQuery(useSnapshotArgument({ runId }));
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <ExamView initialExam={query.data} />;
}
