import { useMemo, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { CardGrade } from '../../api/generatedApi';
import { useWriteRecords } from '../../components/useWriteRecords';
import { createObservable } from '../../lib/observable';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '../../store/SessionContext';
import { deleteReview, saveReview } from './cardWrites';
import {
  applyReview,
  createRound,
  flipCurrentCard,
  revertReview,
  type Round,
  type StudyCard,
  type Turn,
} from './round.rules';
import { isCorrectGrade } from './scheduling.rules';

/** Each action reads the current round, so it keeps its identity and the controls need not render again. */
export interface RoundActions {
  getCurrentTurn: () => Turn | undefined;
  updateRound: (update: (round: Round) => Round) => void;
  flipCard: () => void;
  /** Shows the next card at once. If the write then fails, the graded card comes back. */
  gradeCard: (grade: CardGrade) => Promise<void>;
  undoReview: () => Promise<void>;
}

export function useRound(cards: StudyCard[], mode: Turn['mode']): [Round, RoundActions] {
  const { createId, getCurrentTime, playHaptic } = useServices();
  const timeZone = useStoreSelector(({ account }) => account.timeZone);
  const writeRecords = useWriteRecords();
  const [state] = useState(() => createObservable(createRound(cards, mode)));

  const actions = useMemo(() => {
    const getCurrentTurn = (): Turn | undefined => state.get().queue[0];
    const updateRound: RoundActions['updateRound'] = (update) => state.set(update(state.get()));

    function flipCard(): void {
      updateRound(flipCurrentCard);
      playHaptic('selection');
      const text = getCurrentTurn()?.card[state.get().flippedTo ?? 'front'];
      if (text) AccessibilityInfo.announceForAccessibility(text);
    }

    async function gradeCard(grade: CardGrade): Promise<void> {
      const turn = getCurrentTurn();
      // A double press must not grade the next card unseen.
      if (!turn || !state.get().flippedTo) return;
      const review = { ...turn, grade, attemptId: createId() };
      const answeredAt = getCurrentTime().toISOString();
      playHaptic(isCorrectGrade(grade) ? 'success' : 'error');
      updateRound((round) => applyReview(round, review));
      const isSaved = await writeRecords((writer) =>
        saveReview(writer, review, answeredAt, timeZone),
      );
      if (!isSaved) updateRound((round) => revertReview(round, review.attemptId));
    }

    async function undoReview(): Promise<void> {
      const review = state.get().reviews.at(-1);
      if (!review) return;
      playHaptic('selection');
      const isDeleted = await writeRecords((writer) => deleteReview(writer, review));
      if (isDeleted) updateRound((round) => revertReview(round, review.attemptId));
    }

    return { getCurrentTurn, updateRound, flipCard, gradeCard, undoReview };
  }, [createId, getCurrentTime, playHaptic, state, timeZone, writeRecords]);

  return [useSyncExternalStore(state.subscribe, state.get), actions];
}
