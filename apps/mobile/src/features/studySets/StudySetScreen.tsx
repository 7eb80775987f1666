import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useClock } from '../../store/ClockContext';
import { FlashcardSetView } from '../flashcards/FlashcardSetView';
import { getQuizHref } from '../quiz/getQuizHref';
import { QuestionSetView } from '../quiz/QuestionSetView';
import { ReaderView } from './reader/ReaderView';
import { StudySetHeader } from './StudySetHeader';
import { useGetStudySetOverviewQuery } from './studySets.endpoints';
import { UnfinishedSetView } from './UnfinishedSetView';
import { useFocusedQueryOptions } from './useFocusedQueryOptions';

type StudySetParams = {
  studySetId: string;
  /** Set right after generation, when a quiz or a drill starts as soon as it is ready. */
  isNew?: string;
};

export function StudySetScreen(): ReactNode {
  const { studySetId, isNew } = useLocalSearchParams<StudySetParams>();
  const { today, timeZone } = useClock();
  const query = useGetStudySetOverviewQuery(
    { studySetId, today, timeZone },
    useFocusedQueryOptions(),
  );
  const studySet = query.data;
  if (!studySet) return <QueryFallbackScreen query={query} />;

  const { type, status } = studySet;
  if (isNew && status === 'ready' && (type === 'questions' || type === 'drill'))
    return <Redirect href={getQuizHref({ studySetId })} />;
  if (status === 'ready' && (type === 'summary' || type === 'guide'))
    return <ReaderView studySet={studySet} />;

  const ReadyView = type === 'flashcards' ? FlashcardSetView : QuestionSetView;
  const SetView = status === 'ready' ? ReadyView : UnfinishedSetView;
  return (
    <Screen header={<StudySetHeader studySet={studySet} />}>
      <SetView studySet={studySet} />
    </Screen>
  );
}
