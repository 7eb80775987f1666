import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Deferred } from '../../lib/Deferred';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { useStudyTimer } from '../progress/useStudyTimer';
import { PlayerHeader } from '../studySets/PlayerHeader';
import { CardEditor } from './CardEditor';
import { CardFace, type EditorMode } from './CardFace';
import { FlipCard } from './FlipCard';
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
  const { data: classRecords } = useListClassesQuery();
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

  const isFlipped = flippedTo === 'back';
  const faceProps = {
    card: turn.card,
    classRecord: classRecords?.find(({ id }) => id === turn.card.classId),
    onFlip: flipCard,
    onOpenEditor: openEditor,
  };
  const header = (
    <Deferred>
      <PlayerHeader
        label={t('flashcards.roundProgress')}
        index={reviews.length}
        totalCount={reviews.length + queue.length}
      >
        {undoButton}
      </PlayerHeader>
    </Deferred>
  );
  return (
    <Screen header={header}>
      <FlipCard
        flippedTo={flippedTo}
        front={<CardFace {...faceProps} side="front" isInteractive={!isFlipped} />}
        back={
          <Deferred>
            {/* A hidden view cannot be scrolled to its top, so each turn mounts a new one. */}
            <CardFace
              key={`${reviews.length}/${turn.card.id}`}
              {...faceProps}
              side="back"
              isInteractive={flippedTo !== 'front'}
            />
          </Deferred>
        }
      />
      <PlayerFooter turn={turn} isRevealed={flippedTo !== undefined} actions={actions} />
      {editor && renderEditor(editor)}
    </Screen>
  );
}
