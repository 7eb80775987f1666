import type { ReactNode } from 'react';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Deferred } from '../../lib/Deferred';
import { useClock } from '../../store/ClockContext';
import { useSnapshotArgument } from '../studySets/useSnapshotArgument';
import { CardPlayer } from './CardPlayer';
import { useCardScope } from './flashcardRoutes';
import { useListRoundCardsQuery } from './flashcards.endpoints';
import { LatestRoundContext } from './LatestRoundContext';
import type { StudyCard, Turn } from './round.rules';
import { RoundSummary } from './RoundSummary';
import { UndoButton } from './UndoButton';
import { useRound } from './useRound';

function RoundView({ cards, mode }: { cards: StudyCard[]; mode: Turn['mode'] }): ReactNode {
  const [round, actions] = useRound(cards, mode);
  const [turn] = round.queue;
  const undoButton = <UndoButton round={round} onPress={actions.undoReview} />;
  if (!turn) return <RoundSummary round={round} undoButton={undoButton} />;
  return (
    <LatestRoundContext value={round}>
      <Deferred>
        <CardPlayer
          round={round}
          actions={actions}
          turn={turn}
          roundMode={mode}
          undoButton={undoButton}
        />
      </Deferred>
    </LatestRoundContext>
  );
}

export function FlashcardsScreen(): ReactNode {
  const scope = useCardScope();
  const { today, timeZone } = useClock();
  const query = useListRoundCardsQuery(useSnapshotArgument({ ...scope, today, timeZone }));
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <RoundView cards={query.data} mode={scope.isPractice ? 'practice' : 'scheduled'} />;
}
