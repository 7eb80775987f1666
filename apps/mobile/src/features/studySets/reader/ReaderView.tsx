import List from 'lucide-react-native/icons/list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnchoredList, type ListAnchor } from '../../../components/AnchoredList';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { formatDuration } from '../../../i18n/dateFormat';
import { joinDetails } from '../../../i18n/joinDetails';
import { ContentsSheet } from '../../materials/reader/ContentsSheet';
import { useStudyTimer } from '../../progress/useStudyTimer';
import { StudySetCover, type StudySetViewProps } from '../StudySetCover';
import { StudySetHeader } from '../StudySetHeader';
import { estimateReadingMinutes, listContentRows } from './contentRows.rules';
import { ContentRowView } from './ContentRowView';
import { QuizMeButton } from './QuizMeButton';

/** The whole screen of a summary or a study guide. */
export function ReaderView({ studySet }: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const { content, classRecord } = studySet;
  const recordActivity = useStudyTimer(classRecord.id);
  const [anchor, setAnchor] = useState<ListAnchor>();
  const [isContentsVisible, setIsContentsVisible] = useState(false);
  const rows = useMemo(() => listContentRows(content ?? []), [content]);
  const headings = rows.filter((row) => row.type === 'heading');
  const details = joinDetails(
    t('studySets.reader.sectionCount', { count: headings.length }),
    t('studySets.reader.readingTime', {
      duration: formatDuration(estimateReadingMinutes(content ?? [])),
    }),
  );

  const header = (
    <StudySetHeader studySet={studySet}>
      {headings.length > 1 && (
        <IconButton
          icon={List}
          label={t('materials.reader.contents')}
          onPress={() => setIsContentsVisible(true)}
        />
      )}
    </StudySetHeader>
  );
  return (
    <Screen header={header}>
      <AnchoredList
        data={rows}
        anchor={anchor}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <ContentRowView row={item} classColor={classRecord.color} />}
        ListHeaderComponent={<StudySetCover studySet={studySet} details={details} />}
        onScroll={recordActivity}
        contentContainerStyle={layout.listContent}
      />
      {classRecord.isActive && (
        <ScreenFooter>
          <QuizMeButton studySet={studySet} />
        </ScreenFooter>
      )}
      <ContentsSheet
        isVisible={isContentsVisible}
        entries={headings}
        onSelect={({ index }) => setAnchor({ index })}
        onClose={() => setIsContentsVisible(false)}
      />
    </Screen>
  );
}
