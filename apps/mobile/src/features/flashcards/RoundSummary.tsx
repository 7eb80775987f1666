import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenFooter, ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { goBack } from '../../lib/navigation';
import { calculateScore } from '../mastery/scores.rules';
import { ScoreSummary } from '../mastery/ScoreSummary';
import { useSnapshotArgument } from '../studySets/useSnapshotArgument';
import { getFlashcardsHref } from './flashcardRoutes';
import { listFirstOutcomes, type Round } from './round.rules';
import { useDueCount } from './useDueCount';

interface RoundSummaryProps {
  round: Round;
  undoButton: ReactNode;
}

export function RoundSummary({ round, undoButton }: RoundSummaryProps): ReactNode {
  const { t } = useTranslation();
  // A cached count could precede the round's last writes. A new query waits for them.
  const { cardCount } = useDueCount(useSnapshotArgument({}));
  const outcomes = listFirstOutcomes(round);
  const { correctCount, totalCount } = calculateScore(outcomes);
  const footer = (
    <>
      {cardCount > 0 && (
        <Button
          label={t('flashcards.due.action', { count: cardCount })}
          variant="secondary"
          onPress={() => router.replace(getFlashcardsHref({}))}
        />
      )}
      <Button label={t('common.done')} onPress={goBack} />
    </>
  );
  if (totalCount === 0)
    return (
      <ScrollScreen header={<ScreenHeader closeIcon={X} />} footer={footer}>
        <EmptyState
          title={t('flashcards.caughtUp.title')}
          message={t('flashcards.caughtUp.message')}
        />
      </ScrollScreen>
    );

  return (
    <Screen header={<ScreenHeader closeIcon={X}>{undoButton}</ScreenHeader>}>
      <ScoreSummary
        title={t('flashcards.summary.title')}
        scoreText={t('flashcards.summary.score', { correctCount, totalCount })}
        caption={t('flashcards.summary.caption')}
        outcomes={outcomes}
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}
