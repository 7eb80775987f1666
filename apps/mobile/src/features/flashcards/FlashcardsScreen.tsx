import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { useClock } from '../../store/ClockContext';
import { useSnapshotArgument } from '../studySets/useSnapshotArgument';
import { CardPlayer } from './CardPlayer';
import { useCardScope } from './flashcardRoutes';
import { useListRoundCardsQuery } from './flashcards.endpoints';
import type { StudyCard, Turn } from './round.rules';
import { RoundSummary } from './RoundSummary';
import { useRound } from './useRound';

function RoundView({ cards, mode }: { cards: StudyCard[]; mode: Turn['mode'] }): ReactNode {
  const { t } = useTranslation();
  const [round, actions] = useRound(cards, mode);
  const [turn] = round.queue;
  const undoButton = (
    <IconButton
      icon={Undo2}
      label={t('flashcards.undo')}
      isDisabled={round.reviews.length === 0}
      onPress={actions.undoReview}
    />
  );
  if (!turn) return <RoundSummary round={round} undoButton={undoButton} />;
  return (
    <CardPlayer
      round={round}
      actions={actions}
      turn={turn}
      roundMode={mode}
      undoButton={undoButton}
    />
  );
}

export function FlashcardsScreen(): ReactNode {
  const scope = useCardScope();
  const { today, timeZone } = useClock();
  const query = useListRoundCardsQuery(useSnapshotArgument({ ...scope, today, timeZone }));
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <RoundView cards={query.data} mode={scope.isPractice ? 'practice' : 'scheduled'} />;
}
