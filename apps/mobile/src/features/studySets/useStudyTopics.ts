import { router } from 'expo-router';
import { useSession } from '../../store/SessionContext';
import { openFlashcards } from '../flashcards/flashcardRoutes';
import { countCards } from '../flashcards/flashcards.endpoints';
import { getQuizHref } from '../quiz/getQuizHref';
import { countQuestions } from '../quiz/quiz.endpoints';
import { MAX_TOPIC_COUNT } from './studySets.rules';
import { useGenerateStudySet } from './useGenerateStudySet';

interface TopicSelection {
  classId: string;
  /** If empty, `openTopics` opens whatever cites `sourceMaterialIds`. */
  topicIds: string[];
  sourceMaterialIds?: string[];
}

interface TopicActions {
  /** Opens the topics' cards as practice, or else their questions, or else generates a first flashcard set. */
  openTopics: (selection: TopicSelection) => Promise<void>;
  /** Generates a drill, or opens the upgrade sheet on the free tier. */
  startDrill: (selection: TopicSelection) => Promise<void>;
  isPending: boolean;
}

export function useStudyTopics(): TopicActions {
  const { database } = useSession();
  const { generateStudySet, openOrGenerateSet, isPending } = useGenerateStudySet();

  async function openTopics({
    classId,
    topicIds,
    sourceMaterialIds = [],
  }: TopicSelection): Promise<void> {
    const scope = topicIds.length > 0 ? { topicIds } : { classId, materialIds: sourceMaterialIds };
    const { cardCount, questionCount } = await database.read(async (executor) => ({
      cardCount: await countCards(executor, scope),
      questionCount: await countQuestions(executor, scope),
    }));
    if (cardCount > 0) openFlashcards({ ...scope, isPractice: true });
    else if (questionCount > 0) router.navigate(getQuizHref(scope));
    else if (sourceMaterialIds.length === 0) router.navigate(`/class/${classId}?tab=study`);
    else await openOrGenerateSet({ classId, sourceMaterialIds, type: 'flashcards' });
  }

  async function startDrill({ topicIds, ...selection }: TopicSelection): Promise<void> {
    await generateStudySet({
      ...selection,
      type: 'drill',
      topicIds: topicIds.slice(0, MAX_TOPIC_COUNT),
    });
  }

  return { openTopics, startDrill, isPending };
}
