import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { layout } from '../../../components/layout';
import { ScreenFooter } from '../../../components/Screen';
import { formatDuration } from '../../../i18n/dateFormat';
import { useStudyTimer } from '../../progress/useStudyTimer';
import { StudySetCover, type StudySetViewProps } from '../StudySetCover';
import { estimateReadingMinutes } from '../studySets.rules';
import { QuizMeButton } from './QuizMeButton';
import { SectionCard } from './SectionCard';

/** A summary or a study guide. */
export function ReaderView({ studySet }: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const recordActivity = useStudyTimer(studySet.classId);
  const sections = studySet.content ?? [];
  const duration = formatDuration(estimateReadingMinutes(sections));
  return (
    <>
      <FlashList
        data={sections}
        renderItem={({ item }) => <SectionCard section={item} />}
        ListHeaderComponent={
          <StudySetCover
            studySet={studySet}
            details={t('studySets.reader.readingTime', { duration })}
          />
        }
        onScroll={recordActivity}
        contentContainerStyle={layout.listContent}
      />
      {studySet.classRecord.isActive && (
        <ScreenFooter>
          <QuizMeButton studySet={studySet} />
        </ScreenFooter>
      )}
    </>
  );
}
