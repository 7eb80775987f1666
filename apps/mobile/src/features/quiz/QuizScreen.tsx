import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { parseScope, type ScopeParams } from '../studySets/studyScope';
import { useSnapshotArgument } from '../studySets/useSnapshotArgument';
import { useLoadQuizQuery, type Quiz } from './quiz.endpoints';
import { QuizPlayer } from './QuizPlayer';
import { ResultsView } from './ResultsView';
import { useQuiz } from './useQuiz';

function QuizView({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation();
  const controller = useQuiz(quiz);
  const [index, setIndex] = useState(controller.entries.length);
  const question = quiz.questions[index];
  if (!question) {
    return (
      <ResultsView
        entries={controller.entries}
        caption={quiz.studySet?.title ?? t('quiz.results.practice')}
        onOverride={controller.overrideAnswer}
      />
    );
  }
  return (
    <QuizPlayer
      controller={controller}
      question={question}
      index={index}
      totalCount={quiz.questions.length}
      onNext={() => setIndex(index + 1)}
    />
  );
}

export function QuizScreen(): ReactNode {
  const scope = parseScope(useLocalSearchParams<ScopeParams>());
  const query = useLoadQuizQuery(useSnapshotArgument(scope));
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return <QuizView quiz={query.data} />;
}
