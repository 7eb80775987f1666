import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { goBack } from '../../lib/navigation';
import { getScoreTone } from '../mastery/mastery.rules';
import { calculateScore } from '../mastery/scores.rules';
import { ScoreSummary } from '../mastery/ScoreSummary';
import { AnswerReview } from './AnswerReview';
import { getQuizHref } from './getQuizHref';
import type { AnsweredQuestion } from './quiz.rules';

function getVerdict(fraction: number): 'perfect' | 'passed' | 'failed' {
  if (fraction === 1) return 'perfect';
  return getScoreTone(fraction) === 'success' ? 'passed' : 'failed';
}

interface ResultsViewProps {
  entries: AnsweredQuestion[];
  caption: string;
  onOverride: (entry: AnsweredQuestion) => void;
}

export function ResultsView({ entries, caption, onOverride }: ResultsViewProps): ReactNode {
  const { t } = useTranslation();
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing)
    return (
      <AnswerReview
        entries={entries}
        onOverride={onOverride}
        onClose={() => setIsReviewing(false)}
      />
    );

  const outcomes = entries.map(({ question, answer }) => ({
    topicName: question.topicName,
    isCorrect: answer.isCorrect,
  }));
  const { correctCount, totalCount, fraction } = calculateScore(outcomes);
  const missedIds = entries
    .filter(({ answer }) => !answer.isCorrect)
    .map(({ question }) => question.id);
  const footer = (
    <>
      {missedIds.length > 0 ? (
        <Button
          label={t('quiz.results.retryMissed')}
          onPress={() => router.replace(getQuizHref({ ids: missedIds }))}
        />
      ) : (
        <Button label={t('common.done')} onPress={goBack} />
      )}
      <Button
        label={t('quiz.results.review')}
        variant="secondary"
        onPress={() => setIsReviewing(true)}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader closeIcon={X} />}>
      <ScoreSummary
        title={t(`quiz.results.${getVerdict(fraction)}`)}
        scoreText={t('quiz.results.score', { correctCount, totalCount })}
        caption={caption}
        outcomes={outcomes}
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}
