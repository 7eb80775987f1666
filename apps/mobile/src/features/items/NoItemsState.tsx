import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFooter } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { SPACING } from '../../theme/tokens';
import type { ClassTabProps } from '../classes/classTab';
import { useSyllabusStep } from './useSyllabusStep';

/** The Items tab of a class without items, which leads to its syllabus. */
export function NoItemsState({ classRecord, listHeader }: ClassTabProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const step = useSyllabusStep(classRecord.id);

  return (
    <>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        {listHeader}
        {!classRecord.isActive && <EmptyState isInline title={t('items.empty.readOnlyTitle')} />}
        {classRecord.isActive && step && (
          <EmptyState
            isInline
            pose={step.pose}
            title={t(`items.syllabusSteps.${step.name}.title`)}
            message={t(`items.syllabusSteps.${step.name}.message`)}
          />
        )}
      </ScrollView>
      {classRecord.isActive && step && (
        <ScreenFooter>
          <View>
            <Button {...step.action} />
            <View style={styles.alternatives}>
              <TextButton
                label={t('items.empty.addItem')}
                onPress={() => router.navigate(`/item/new?classId=${classRecord.id}`)}
              />
              <TextButton
                label={t('items.empty.importCalendar')}
                onPress={() => router.navigate('/course-calendar')}
              />
            </View>
          </View>
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.lg,
  },
});
