import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { MascotBubble } from '../../components/MascotBubble';
import { QueryFallback } from '../../components/QueryFallback';
import { RowList } from '../../components/RowList';
import { ScreenFooter } from '../../components/Screen';
import { ScrollFrame } from '../../components/ScrollFrame';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { formatDuration } from '../../i18n/dateFormat';
import { joinDetails } from '../../i18n/joinDetails';
import { SPACING } from '../../theme/tokens';
import { TopicMasteryRow } from '../mastery/TopicMasteryRow';
import { describeStudySet } from '../studySets/describeStudySet';
import { StudySetCover, type StudySetViewProps } from '../studySets/StudySetCover';
import { useFocusedQueryOptions } from '../studySets/useFocusedQueryOptions';
import { ExamActions } from './ExamActions';
import { QuestionCard } from './QuestionCard';
import { QuizActions } from './QuizActions';
import { useListQuestionsQuery, useListSetTopicsQuery } from './quiz.endpoints';
import { calculateExamMinutes } from './quiz.rules';

function QuestionSetCover({ studySet }: StudySetViewProps): ReactNode {
  const { type, questionCount } = studySet;
  const details = joinDetails(
    describeStudySet(studySet),
    type === 'practice_exam' && formatDuration(calculateExamMinutes(questionCount)),
  );
  return <StudySetCover studySet={studySet} details={details} />;
}

function QuestionList({ studySet }: StudySetViewProps): ReactNode {
  const query = useListQuestionsQuery({ studySetId: studySet.id });
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <ScrollFrame>
      {(scrollProps) => (
        <FlashList
          {...scrollProps}
          data={query.data}
          renderItem={({ item }) => <QuestionCard question={item} />}
          ListHeaderComponent={<QuestionSetCover studySet={studySet} />}
          ListHeaderComponentStyle={styles.cover}
          contentContainerStyle={layout.listContent}
        />
      )}
    </ScrollFrame>
  );
}

function QuestionSetIntro({ studySet }: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const query = useListSetTopicsQuery(studySet.id, useFocusedQueryOptions());
  if (!query.data) return <QueryFallback query={query} />;

  const isExam = studySet.type === 'practice_exam';
  const header = (
    <View style={layout.tightStack}>
      <View style={layout.stack}>
        <QuestionSetCover studySet={studySet} />
        {isExam && (
          <MascotBubble>
            <Typography>{t('quiz.exam.rules')}</Typography>
          </MascotBubble>
        )}
      </View>
      <SectionHeader title={t('quiz.topics')} />
    </View>
  );
  return (
    <>
      <RowList
        rows={query.data}
        renderRow={(topic) => <TopicMasteryRow topic={topic} />}
        ListHeaderComponent={header}
      />
      <ScreenFooter>
        {isExam ? <ExamActions studySet={studySet} /> : <QuizActions studySet={studySet} />}
      </ScreenFooter>
    </>
  );
}

/** A quiz, a drill or a practice exam. A read-only class can only read its questions. */
export function QuestionSetView({ studySet }: StudySetViewProps): ReactNode {
  const SetView = studySet.classRecord.isActive ? QuestionSetIntro : QuestionList;
  return <SetView studySet={studySet} />;
}

const styles = StyleSheet.create({ cover: { paddingBottom: SPACING.md } });
