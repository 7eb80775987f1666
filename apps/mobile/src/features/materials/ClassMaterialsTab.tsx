import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { layout } from '../../components/layout';
import { ListGroupCell } from '../../components/ListGroup';
import { ScreenFooter } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { SPACING } from '../../theme/tokens';
import type { ClassTabProps } from '../classes/classTab';
import { RecordingBanner } from '../recording/RecordingBanner';
import { AddMaterialButton } from '../uploads/AddMaterialButton';
import { MaterialRow } from './MaterialRow';
import { useListMaterialEntriesQuery } from './materials.endpoints';

export function ClassMaterialsTab({ classRecord, listHeader }: ClassTabProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const query = useListMaterialEntriesQuery(classRecord.id);
  const entries = query.data ?? [];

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
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === entries.length - 1}>
            <MaterialRow entry={item} />
          </ListGroupCell>
        )}
        ListHeaderComponent={
          <>
            {listHeader}
            <RecordingBanner classId={classRecord.id} style={styles.banner} />
          </>
        }
        ListEmptyComponent={<>{renderEmptyState()}</>}
        // A new material is inserted at the top, where it must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={layout.listContent}
      />
      <ScreenFooter>
        {classRecord.isActive && <AddMaterialButton classId={classRecord.id} />}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });
