import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { QueryFallback } from '../../components/QueryFallback';
import { RowList } from '../../components/RowList';
import { ScreenFooter } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { useClock } from '../../store/ClockContext';
import { useIsOnline } from '../../store/SessionContext';
import { SPACING } from '../../theme/tokens';
import type { ClassTabProps } from '../classes/classTab';
import { openFlashcards } from '../flashcards/flashcardRoutes';
import { useDueCount } from '../flashcards/useDueCount';
import { useListMaterialEntriesQuery } from '../materials/materials.endpoints';
import { AddMaterialButton } from '../uploads/AddMaterialButton';
import { BlankSetSheet } from './BlankSetSheet';
import { GenerateSection } from './GenerateSection';
import { StudySetRow } from './StudySetRow';
import { useListStudySetSummariesQuery } from './studySets.endpoints';
import { useFocusedQueryOptions } from './useFocusedQueryOptions';

export function ClassStudyTab({
  classRecord: { id: classId, isActive },
  listHeader,
}: ClassTabProps): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone } = useClock();
  const isOnline = useIsOnline();
  const setsQuery = useListStudySetSummariesQuery(
    { classId, today, timeZone },
    useFocusedQueryOptions(),
  );
  const materialsQuery = useListMaterialEntriesQuery(classId);
  const { cardCount: dueCount } = useDueCount({ classId });
  const [isNamingSet, setIsNamingSet] = useState(false);

  if (!setsQuery.data || !materialsQuery.data) {
    return (
      <>
        <View style={layout.screenPadding}>{listHeader}</View>
        <QueryFallback query={setsQuery.data ? materialsQuery : setsQuery} />
      </>
    );
  }

  const materials = materialsQuery.data.filter(({ status }) => status !== 'failed');
  const needsMaterial = isActive && materials.every(({ kind }) => kind === 'syllabus');
  const header = (
    <>
      {listHeader}
      <View style={styles.sections}>
        {isActive && <GenerateSection classId={classId} materials={materials} />}
        <SectionHeader
          title={t('studySets.listTitle')}
          action={
            isActive
              ? { label: t('studySets.blank.action'), onPress: () => setIsNamingSet(true) }
              : undefined
          }
        />
      </View>
    </>
  );
  const emptyState = (
    <Card>
      <Typography color="textSecondary" isCentered>
        {t(isActive ? 'studySets.noSets' : 'studySets.noSetsReadOnly')}
      </Typography>
    </Card>
  );
  return (
    <>
      <RowList
        rows={setsQuery.data}
        renderRow={(studySet) => (
          <StudySetRow studySet={studySet} isClassActive={isActive} isOnline={isOnline} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      {dueCount > 0 && (
        <ScreenFooter>
          <Button
            label={t('flashcards.due.action', { count: dueCount })}
            icon={Play}
            onPress={() => openFlashcards({ classId })}
          />
        </ScreenFooter>
      )}
      {dueCount === 0 && needsMaterial && (
        <ScreenFooter>
          <AddMaterialButton classId={classId} />
        </ScreenFooter>
      )}
      <BlankSetSheet
        isVisible={isNamingSet}
        classId={classId}
        onClose={() => setIsNamingSet(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.sm, marginTop: -SPACING.xs } });
