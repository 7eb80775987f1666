import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useClock } from '../../store/ClockContext';
import { FlashcardSetView } from '../flashcards/FlashcardSetView';
import { QuestionSetView } from '../quiz/QuestionSetView';
import { ReaderView } from './reader/ReaderView';
import { StudySetHeader } from './StudySetHeader';
import { useGetStudySetOverviewQuery } from './studySets.endpoints';
import { UnfinishedSetView } from './UnfinishedSetView';

const VIEWS_BY_TYPE = {
  flashcards: FlashcardSetView,
  questions: QuestionSetView,
  practice_exam: QuestionSetView,
  drill: QuestionSetView,
  summary: ReaderView,
  guide: ReaderView,
};

export function StudySetScreen(): ReactNode {
  const { studySetId } = useLocalSearchParams<{ studySetId: string }>();
  const { today, timeZone } = useClock();
  const query = useGetStudySetOverviewQuery({ studySetId, today, timeZone });
  const studySet = query.data;
  if (!studySet) return <QueryFallbackScreen query={query} />;

  const SetView = studySet.status === 'ready' ? VIEWS_BY_TYPE[studySet.type] : UnfinishedSetView;
  return (
    <Screen header={<StudySetHeader studySet={studySet} />}>
      <SetView studySet={studySet} />
    </Screen>
  );
}
