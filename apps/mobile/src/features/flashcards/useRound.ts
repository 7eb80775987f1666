import { useState, type Dispatch, type SetStateAction } from 'react';
import type { CardGrade } from '../../api/generatedApi';
import { useWriteRecords } from '../../components/useWriteRecords';
import { useServices } from '../../services/ServicesContext';
import { useClock } from '../../store/ClockContext';
import { deleteReview, saveReview } from './cardWrites';
import {
  applyReview,
  createRound,
  revertReview,
  type Round,
  type StudyCard,
  type Turn,
} from './round.rules';
import { isCorrectGrade } from './scheduling.rules';

export interface RoundController {
  round: Round;
  setRound: Dispatch<SetStateAction<Round>>;
  /** Shows the next card at once. If the write then fails, the graded card comes back. */
  gradeTurn: (turn: Turn, grade: CardGrade) => Promise<void>;
  undoReview: () => Promise<void>;
}

export function useRound(cards: StudyCard[], mode: Turn['mode']): RoundController {
  const { createId, getCurrentTime, playHaptic } = useServices();
  const { timeZone } = useClock();
  const writeRecords = useWriteRecords();
  const [round, setRound] = useState(() => createRound(cards, mode));

  async function gradeTurn(turn: Turn, grade: CardGrade): Promise<void> {
    const review = { ...turn, grade, attemptId: createId() };
    const answeredAt = getCurrentTime().toISOString();
    playHaptic(isCorrectGrade(grade) ? 'success' : 'error');
    setRound((current) => applyReview(current, review));
    const isSaved = await writeRecords((writer) =>
      saveReview(writer, review, answeredAt, timeZone),
    );
    if (!isSaved) setRound((current) => revertReview(current, review.attemptId));
  }

  async function undoReview(): Promise<void> {
    const review = round.reviews.at(-1);
    if (!review) return;
    playHaptic('selection');
    const isDeleted = await writeRecords((writer) => deleteReview(writer, review));
    if (isDeleted) setRound((current) => revertReview(current, review.attemptId));
  }

  return { round, setRound, gradeTurn, undoReview };
}
