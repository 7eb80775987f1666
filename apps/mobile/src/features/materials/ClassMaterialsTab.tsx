import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { RowList } from '../../components/RowList';
import { ScreenFooter } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SPACING } from '../../theme/tokens';
import type { ClassTabProps } from '../classes/classTab';
import { RecordingBanner } from '../recording/RecordingBanner';
import { AddMaterialButton } from '../uploads/AddMaterialButton';
import { MaterialRow } from './MaterialRow';
import { useListMaterialEntriesQuery } from './materials.endpoints';

export function ClassMaterialsTab({ classRecord, listHeader }: ClassTabProps): ReactNode {
  const { t } = useTranslation();
  const query = useListMaterialEntriesQuery(classRecord.id);

  function renderEmptyState(): ReactNode {
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.data) return <Skeleton />;
    return (
      <EmptyState
        isInline
        title={t('materials.empty.title')}
        message={classRecord.isActive ? t('materials.empty.message') : undefined}
      />
    );
  }

  return (
    <>
      <RowList
        rows={query.data ?? []}
        renderRow={(entry) => <MaterialRow entry={entry} />}
        ListHeaderComponent={
          <>
            {listHeader}
            <RecordingBanner classId={classRecord.id} style={styles.banner} />
          </>
        }
        ListEmptyComponent={<>{renderEmptyState()}</>}
      />
      <ScreenFooter>
        {classRecord.isActive && <AddMaterialButton classId={classRecord.id} />}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });
