import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { CardGrade } from '../../api/generatedApi';
import { Button } from '../../components/Button';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useServices } from '../../services/ServicesContext';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { useStudyTimer } from '../progress/useStudyTimer';
import { PlayerHeader } from '../studySets/PlayerHeader';
import { CardEditor, type CardEditorTarget } from './CardEditor';
import { CardFace } from './CardFace';
import { FlipCard } from './FlipCard';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './GradeButtons';
import { appendTurn, prependTurn, removeCard, replaceCard, type Turn } from './round.rules';
import type { RoundController } from './useRound';

interface CardPlayerProps {
  controller: RoundController;
  turn: Turn;
  /** The mode of a card that is added during the round. */
  roundMode: Turn['mode'];
  undoButton: ReactNode;
}

export function CardPlayer({
  controller,
  turn,
  roundMode,
  undoButton,
}: CardPlayerProps): ReactNode {
  const { round, setRound, gradeTurn } = controller;
  const { classId, studySetId, topicName } = turn.card;
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { data: classRecords } = useListClassesQuery();
  const recordActivity = useStudyTimer(classId);
  const [editorTarget, setEditorTarget] = useState<CardEditorTarget | null>(null);
  const [reveal, setReveal] = useState<{ turnKey: string; isFlipped: boolean } | null>(null);
  const turnKey = `${round.reviews.length}/${turn.card.id}`;
  const isRevealed = reveal?.turnKey === turnKey;
  const isFlipped = isRevealed && reveal.isFlipped;

  function flipCard(): void {
    setReveal({ turnKey, isFlipped: !isFlipped });
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(isFlipped ? turn.card.front : turn.card.back);
    recordActivity();
  }

  function gradeCard(grade: CardGrade): void {
    setReveal(null);
    void gradeTurn(turn, grade);
    recordActivity();
  }

  const faceProps = {
    card: turn.card,
    classRecord: classRecords?.find(({ id }) => id === classId),
    onFlip: flipCard,
    onAdd: () => setEditorTarget({ classId, studySetId, topicName }),
    onEdit: () => setEditorTarget(turn.card),
  };
  const gradeHint = t(
    turn.mode === 'scheduled' ? 'flashcards.gradeHint' : 'flashcards.practiceHint',
  );
  const header = (
    <PlayerHeader
      label={t('flashcards.roundProgress')}
      index={round.reviews.length}
      totalCount={round.reviews.length + round.queue.length}
    >
      {undoButton}
    </PlayerHeader>
  );
  return (
    <Screen header={header}>
      <FlipCard
        key={turnKey}
        isFlipped={isFlipped}
        front={<CardFace {...faceProps} side="front" isInteractive={!isFlipped} />}
        back={isRevealed && <CardFace {...faceProps} side="back" isInteractive={isFlipped} />}
      />
      <ScreenFooter>
        <Typography variant="caption" color="textSecondary" isCentered>
          {isRevealed ? gradeHint : t('flashcards.recallHint')}
        </Typography>
        {isRevealed ? (
          <GradeButtons turn={turn} onGrade={gradeCard} />
        ) : (
          <Button
            label={t('flashcards.showAnswer')}
            onPress={flipCard}
            style={styles.revealButton}
          />
        )}
      </ScreenFooter>
      <CardEditor
        target={editorTarget}
        onClose={() => setEditorTarget(null)}
        onAdded={(card) => setRound((current) => appendTurn(current, { card, mode: roundMode }))}
        onEdited={(card) => setRound((current) => replaceCard(current, card))}
        onDeleted={(card) => setRound((current) => removeCard(current, card.id))}
        onRestored={() => setRound((current) => prependTurn(current, turn))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ revealButton: { minHeight: GRADE_BUTTON_HEIGHT } });
