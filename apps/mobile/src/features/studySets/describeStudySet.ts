import { formatPercentage } from '../../i18n/formatPercentage';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import type { StudySetSummary } from './studySets.endpoints';

/** "32 cards" or "10 questions · Best 90%". Empty for a summary or a guide. */
export function describeStudySet({
  type,
  cardCount,
  questionCount,
  bestScorePct,
}: StudySetSummary): string {
  return joinDetails(
    type === 'flashcards' && i18n.t('flashcards.count', { count: cardCount }),
    questionCount > 0 && i18n.t('quiz.count', { count: questionCount }),
    bestScorePct !== null &&
      i18n.t('studySets.bestScore', { score: formatPercentage(bestScorePct / 100) }),
  );
}
