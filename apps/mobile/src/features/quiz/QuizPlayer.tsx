import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ButtonPair } from '../../components/ButtonPair';
import { Screen, ScreenFooter } from '../../components/Screen';
import { useStudyTimer } from '../progress/useStudyTimer';
import { PlayerHeader } from '../studySets/PlayerHeader';
import { getTopicHint } from '../studySets/studySets.rules';
import { FeedbackPanel } from './FeedbackPanel';
import { QuestionView } from './QuestionView';
import type { QuizQuestion } from './quiz.rules';
import type { QuizController } from './useQuiz';

interface QuizPlayerProps {
  controller: QuizController;
  question: QuizQuestion;
  index: number;
  totalCount: number;
  onNext: () => void;
}

export function QuizPlayer({
  controller,
  question,
  index,
  totalCount,
  onNext,
}: QuizPlayerProps): ReactNode {
  const { t } = useTranslation();
  const recordActivity = useStudyTimer(question.classId);
  const [typedText, setTypedText] = useState('');
  const entry = controller.entries[index];
  const topicName = entry ? question.topicName : getTopicHint(question.topicName, question.answer);
  const typedResponse = typedText.trim();

  function submitResponse(response: string): void {
    Keyboard.dismiss();
    controller.answerQuestion(question, response);
    recordActivity();
  }

  function submitTypedResponse(): void {
    if (typedResponse !== '' && !entry) submitResponse(typedResponse);
  }

  function showNextQuestion(): void {
    setTypedText('');
    recordActivity();
    onNext();
  }

  return (
    <Screen
      header={<PlayerHeader label={t('quiz.progress')} index={index} totalCount={totalCount} />}
    >
      <QuestionView
        key={question.id}
        question={question}
        badgeLabel={topicName ?? t(`quiz.kinds.${question.kind}`)}
        response={entry?.answer.response ?? typedText}
        isCorrect={entry?.answer.isCorrect}
        onChoose={submitResponse}
        onType={setTypedText}
        onSubmitText={submitTypedResponse}
      />
      {entry && (
        <FeedbackPanel
          entry={entry}
          nextAction={{
            label: t(index === totalCount - 1 ? 'quiz.finish' : 'quiz.next'),
            onPress: showNextQuestion,
          }}
          onOverride={() => controller.overrideAnswer(entry)}
        />
      )}
      {!entry && question.kind === 'short' && (
        <ScreenFooter>
          <ButtonPair
            secondary={{ label: t('quiz.skip'), onPress: () => submitResponse('') }}
            primary={{
              label: t('quiz.check'),
              isDisabled: typedResponse === '',
              onPress: submitTypedResponse,
            }}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
