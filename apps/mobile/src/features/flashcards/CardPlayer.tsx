import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useStudyTimer } from '../progress/useStudyTimer';
import { PlayerHeader } from '../studySets/PlayerHeader';
import { CardDeck } from './CardDeck';
import { CardEditor } from './CardEditor';
import type { EditorMode } from './CardFace';
import { PlayerFooter } from './PlayerFooter';
import {
  appendTurn,
  prependTurn,
  removeCard,
  replaceCard,
  type Round,
  type Turn,
} from './round.rules';
import type { RoundActions } from './useRound';

interface CardPlayerProps {
  round: Round;
  actions: RoundActions;
  turn: Turn;
  /** The mode of a card that is added during the round. */
  roundMode: Turn['mode'];
  undoButton: ReactNode;
}

interface EditorState {
  /** Null once the editor is closed. */
  mode: EditorMode | null;
  turn: Turn;
}

export function CardPlayer({
  round,
  actions,
  turn,
  roundMode,
  undoButton,
}: CardPlayerProps): ReactNode {
  const { queue, reviews, flippedTo } = round;
  const { getCurrentTurn, updateRound, flipCard } = actions;
  const { t } = useTranslation();
  const [editor, setEditor] = useState<EditorState>();

  const recordActivity = useEffectEvent(useStudyTimer(turn.card.classId));
  useEffect(() => {
    if (flippedTo || reviews.length > 0) recordActivity();
  }, [flippedTo, reviews.length]);

  const openEditor = useCallback(
    (mode: EditorMode) => {
      const currentTurn = getCurrentTurn();
      if (currentTurn) setEditor({ mode, turn: currentTurn });
    },
    [getCurrentTurn],
  );

  function renderEditor({ mode, turn: editedTurn }: EditorState): ReactNode {
    const { classId, studySetId, topicName } = editedTurn.card;
    const targets = { add: { classId, studySetId, topicName }, edit: editedTurn.card };
    return (
      <CardEditor
        target={mode && targets[mode]}
        onClose={() => setEditor({ mode: null, turn: editedTurn })}
        onAdded={(card) => updateRound((current) => appendTurn(current, { card, mode: roundMode }))}
        onEdited={(card) => updateRound((current) => replaceCard(current, card))}
        onDeleted={(card) => updateRound((current) => removeCard(current, card.id))}
        onRestored={() => updateRound((current) => prependTurn(current, editedTurn))}
      />
    );
  }

  const header = (
    <PlayerHeader
      label={t('flashcards.roundProgress')}
      index={reviews.length}
      totalCount={reviews.length + queue.length}
    >
      {undoButton}
    </PlayerHeader>
  );
  return (
    <Screen header={header}>
      <CardDeck round={round} onFlip={flipCard} onOpenEditor={openEditor} />
      <PlayerFooter turn={turn} actions={actions} />
      {editor && renderEditor(editor)}
    </Screen>
  );
}
