import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenFooter } from '../../components/Screen';
import { useIsOnline } from '../../store/SessionContext';
import { SPACING } from '../../theme/tokens';
import { AddMaterialButton } from '../uploads/AddMaterialButton';
import { GeneratingBar } from './GeneratingBar';
import { StudySetCover, type StudySetViewProps } from './StudySetCover';
import { useRetryStudySet } from './useRetryStudySet';

/** A set that is generating or has failed. */
export function UnfinishedSetView({ studySet }: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, type, status, error, classRecord } = studySet;
  const { retryGeneration, isPending } = useRetryStudySet(id);
  const hasFailed = status === 'failed';
  const failure = error ?? 'generation_failed';
  const needsMaterial = failure === 'insufficient_material';
  const footer = hasFailed && classRecord.isActive && (
    <ScreenFooter>
      {needsMaterial && <AddMaterialButton classId={classRecord.id} />}
      <Button
        label={t('common.retry')}
        icon={RotateCw}
        isDisabled={!isOnline}
        isLoading={isPending}
        variant={needsMaterial ? 'secondary' : 'primary'}
        onPress={retryGeneration}
      />
    </ScreenFooter>
  );
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, layout.screenPadding]}>
        <StudySetCover studySet={studySet} />
        <OfflineBanner
          message={t(hasFailed ? 'studySets.offline' : 'studySets.generatingOffline')}
        />
        {hasFailed ? (
          <EmptyState
            pose="worried"
            title={t(`studySets.failures.${failure}.title`)}
            message={t(`studySets.failures.${failure}.message`)}
          />
        ) : (
          <View style={styles.generating}>
            <View>
              <EmptyState
                pose="thinking"
                title={t(`studySets.generating.${type}`)}
                message={t('studySets.generatingMessage')}
              />
              <GeneratingBar />
            </View>
          </View>
        )}
      </ScrollView>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  generating: { flexGrow: 1, justifyContent: 'center' },
});
