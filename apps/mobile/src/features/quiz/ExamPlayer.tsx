import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ButtonPair } from '../../components/ButtonPair';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Question } from '../../db/records';
import { useStudyTimer } from '../progress/useStudyTimer';
import { ExamTimer } from './ExamTimer';
import type { ExamProgress } from './examWrites';
import { QuestionGridSheet } from './QuestionGridSheet';
import { QuestionView } from './QuestionView';
import type { Exam } from './quiz.endpoints';
import { getExamResponse } from './quiz.rules';

interface ExamPlayerProps {
  exam: Exam;
  question: Question;
  onChange: (changes: Partial<ExamProgress>) => void;
  onSubmit: () => void;
}

export function ExamPlayer({
  exam: { run, questions },
  question,
  onChange,
  onSubmit,
}: ExamPlayerProps): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useAskConfirmation();
  const recordActivity = useStudyTimer(question.classId);
  const [isGridVisible, setIsGridVisible] = useState(false);
  const { questionIndex, responses } = run;
  const answeredFlags = questions.map(({ id }) => getExamResponse(run, id) !== '');
  const unansweredCount = answeredFlags.filter((isAnswered) => !isAnswered).length;

  function setResponse(response: string): void {
    onChange({ responses: { ...responses, [question.id]: response } });
    recordActivity();
  }

  function showQuestion(index: number): void {
    setIsGridVisible(false);
    onChange({ questionIndex: index });
    recordActivity();
  }

  function showGrid(): void {
    Keyboard.dismiss();
    setIsGridVisible(true);
  }

  async function confirmSubmission(): Promise<void> {
    setIsGridVisible(false);
    const isConfirmed = await askConfirmation({
      title: t('quiz.exam.submitTitle'),
      message:
        unansweredCount === 0
          ? t('quiz.exam.submitMessage')
          : t('quiz.exam.submitIncomplete', { count: unansweredCount }),
      confirmLabel: t('quiz.exam.submit'),
      cancelLabel: t('quiz.exam.keepWorking'),
    });
    if (isConfirmed) onSubmit();
  }

  const nextAction =
    questionIndex === questions.length - 1
      ? { label: t('quiz.exam.finish'), onPress: confirmSubmission }
      : { label: t('quiz.exam.next'), onPress: () => showQuestion(questionIndex + 1) };
  const header = (
    <ScreenHeader
      closeIcon={X}
      center={
        <ProgressBar
          label={t('quiz.exam.answeredProgress')}
          value={1 - unansweredCount / questions.length}
        />
      }
    >
      <ExamTimer endsAt={run.endsAt} onExpire={onSubmit} />
      <IconButton icon={LayoutGrid} label={t('quiz.exam.allQuestions')} onPress={showGrid} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <QuestionView
        key={question.id}
        question={question}
        badgeLabel={t('quiz.exam.position', {
          number: questionIndex + 1,
          totalCount: questions.length,
        })}
        response={responses[question.id] ?? ''}
        onChoose={setResponse}
        onType={setResponse}
        onSubmitText={nextAction.onPress}
      />
      <ScreenFooter>
        <ButtonPair
          secondary={{
            label: t('quiz.exam.previous'),
            isDisabled: questionIndex === 0,
            onPress: () => showQuestion(questionIndex - 1),
          }}
          primary={nextAction}
        />
      </ScreenFooter>
      <QuestionGridSheet
        isVisible={isGridVisible}
        answeredFlags={answeredFlags}
        currentIndex={questionIndex}
        onSelect={showQuestion}
        onSubmit={confirmSubmission}
        onClose={() => setIsGridVisible(false)}
      />
    </Screen>
  );
}
