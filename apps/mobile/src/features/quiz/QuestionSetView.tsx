import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { MascotBubble } from '../../components/MascotBubble';
import { QueryFallback } from '../../components/QueryFallback';
import { RowList } from '../../components/RowList';
import { ScreenFooter } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { formatDuration } from '../../i18n/dateFormat';
import { joinDetails } from '../../i18n/joinDetails';
import { SPACING } from '../../theme/tokens';
import { useListTopicMasteryQuery } from '../mastery/mastery.endpoints';
import { sortByMastery } from '../mastery/mastery.rules';
import { TopicMasteryRow } from '../mastery/TopicMasteryRow';
import { describeStudySet } from '../studySets/describeStudySet';
import { StudySetCover, type StudySetViewProps } from '../studySets/StudySetCover';
import { ExamActions } from './ExamActions';
import { getQuizHref } from './getQuizHref';
import { QuestionCard } from './QuestionCard';
import { useListSetQuestionsQuery } from './quiz.endpoints';
import { calculateExamMinutes } from './quiz.rules';

/** Introduces a quiz, a drill or a practice exam. In a read-only class it lists the questions instead. */
export function QuestionSetView({ studySet }: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const query = useListSetQuestionsQuery({ studySetId: studySet.id });
  const { data: allTopics = [] } = useListTopicMasteryQuery();
  if (!query.data) return <QueryFallback query={query} />;

  const { questions } = query.data;
  const isExam = studySet.type === 'practice_exam';
  const details = joinDetails(
    describeStudySet(studySet),
    isExam && formatDuration(calculateExamMinutes(questions.length)),
  );
  const cover = <StudySetCover studySet={studySet} details={details} />;
  if (!studySet.classRecord.isActive) {
    return (
      <FlashList
        data={questions}
        renderItem={({ item }) => <QuestionCard question={item} />}
        ListHeaderComponent={cover}
        ListHeaderComponentStyle={styles.cover}
        contentContainerStyle={layout.listContent}
      />
    );
  }

  const topicIds = new Set(questions.map(({ topicId }) => topicId));
  const header = (
    <View style={layout.tightStack}>
      <View style={layout.stack}>
        {cover}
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
        rows={sortByMastery(allTopics.filter(({ id }) => topicIds.has(id)))}
        renderRow={(topic) => <TopicMasteryRow topic={topic} />}
        ListHeaderComponent={header}
      />
      <ScreenFooter>
        {isExam ? (
          <ExamActions studySet={studySet} />
        ) : (
          <Button
            label={t('quiz.start')}
            icon={Play}
            onPress={() => router.navigate(getQuizHref({ studySetId: studySet.id }))}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ cover: { paddingBottom: SPACING.md } });
