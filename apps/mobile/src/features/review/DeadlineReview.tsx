import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen, ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useShowToast } from '../../components/ToastProvider';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useWriteRecords } from '../../components/useWriteRecords';
import type { Item } from '../../db/records';
import { goBack } from '../../lib/navigation';
import { useServices } from '../../services/ServicesContext';
import { useClock } from '../../store/ClockContext';
import type { RecordWriter } from '../../sync/recordWriter';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { applyReview, revertReview } from './applyReview';
import type { Deadline } from './deadline';
import { ExtendTermBanner } from './ExtendTermBanner';
import { useGetReviewRecordsQuery, type ReviewRecords } from './review.endpoints';
import {
  buildReviewRows,
  listBlockingRows,
  listPastRows,
  uncheckChanges,
  type ReviewRow,
} from './review.rules';
import { ReviewFooter } from './ReviewFooter';
import { ReviewList } from './ReviewList';
import { ReviewSummary } from './ReviewSummary';

interface DeadlineReviewProps {
  source: Item['source'];
  sourceName: string;
  classIds: string[];
  deadlines: Deadline[];
  wasReviewed?: boolean;
  /** Whether a row is shown. Every deadline still takes part in the matching. */
  isOffered?: (row: ReviewRow) => boolean;
  /** Whether an item that matches no deadline is offered for removal. */
  isRemovable: (item: Item) => boolean;
  /** Runs in the transaction that saves the items. */
  markReviewed: (writer: RecordWriter) => Promise<void>;
  /** Restores what `markReviewed` changed, in the transaction that undoes the review. */
  unmarkReviewed: (writer: RecordWriter) => Promise<void>;
}

/** Opens the month of the next deadline among `rows`, or of the last one if all have passed. */
function showRowsInCalendar(rows: ReviewRow[], today: string): void {
  const dates = rows.flatMap((row) => row.dueDate ?? []).sort();
  router.dismissTo({
    pathname: '/calendar',
    params: { view: 'month', date: dates.find((date) => date >= today) ?? dates.at(-1) ?? today },
  });
}

function ReviewForm({
  source,
  sourceName,
  deadlines,
  wasReviewed = false,
  isOffered = () => true,
  isRemovable,
  markReviewed,
  unmarkReviewed,
  records,
}: DeadlineReviewProps & { records: ReviewRecords }): ReactNode {
  const { t } = useTranslation();
  const { createId, playHaptic } = useServices();
  const { now, today, timeZone } = useClock();
  const writeRecords = useWriteRecords();
  const showToast = useShowToast();
  const context = { ...records, timeZone };
  const [initialRows] = useState(() => {
    const input = { deadlines, items: records.items, isRemovable, createId };
    const offeredRows = buildReviewRows(input, context).filter(isOffered);
    return wasReviewed ? uncheckChanges(offeredRows) : offeredRows;
  });
  const [rows, setRows] = useState(initialRows);
  const [shouldMarkPastDone, setShouldMarkPastDone] = useState(false);
  const allowLeaving = useDiscardGuard(rows !== initialRows);

  const checkedRows = rows.filter((row) => row.isChecked);
  const pastRows = listPastRows(rows, context, now);
  const isReadOnly = records.classes.some(({ isActive }) => !isActive);

  async function undoReview(writer: RecordWriter): Promise<void> {
    await revertReview(writer, rows);
    await unmarkReviewed(writer);
  }

  async function confirmReview(): Promise<void> {
    const isSaved = await writeRecords(async (writer) => {
      await applyReview(
        writer,
        { rows, source, doneRows: shouldMarkPastDone ? pastRows : [] },
        context,
      );
      await markReviewed(writer);
    });
    if (!isSaved) return;
    allowLeaving();
    if (checkedRows.length === 0) return goBack();
    playHaptic('success');
    showToast({
      message: t('review.confirmed'),
      action: { label: t('common.undo'), onPress: () => writeRecords(undoReview) },
    });
    showRowsInCalendar(checkedRows, today);
  }

  const header = <ScreenHeader title={t('review.title')} />;
  if (rows.every((row) => row.change === 'unchanged')) {
    return (
      <ScrollScreen
        header={header}
        footer={<Button label={t('common.done')} onPress={confirmReview} />}
      >
        <EmptyState
          pose="celebrating"
          title={t('review.upToDate.title')}
          message={t('review.upToDate.message', { sourceName })}
        />
      </ScrollScreen>
    );
  }

  const listHeader = (
    <View style={layout.stack}>
      <ReviewSummary
        initialRows={initialRows}
        sourceName={sourceName}
        blockingCount={listBlockingRows(rows).length}
      />
      {isReadOnly ? <ReadOnlyBanner /> : <ExtendTermBanner rows={rows} context={context} />}
      {pastRows.length > 0 && (
        <ListGroup>
          <ListRow
            title={t('review.markPastDone')}
            subtitle={t('review.pastCount', { count: pastRows.length })}
            leading={<IconTile icon={CheckCheck} tone="success" />}
            isChecked={shouldMarkPastDone}
            onPress={() => setShouldMarkPastDone(!shouldMarkPastDone)}
          />
        </ListGroup>
      )}
    </View>
  );
  return (
    <Screen header={header}>
      <ReviewList
        header={listHeader}
        rows={rows}
        initialRows={initialRows}
        context={context}
        onChange={setRows}
      />
      <ReviewFooter
        rows={rows}
        isReadOnly={isReadOnly}
        onChange={setRows}
        onConfirm={confirmReview}
      />
    </Screen>
  );
}

/** The screen that compares a source's deadlines with the existing items, and saves the student's choice. */
export function DeadlineReview(props: DeadlineReviewProps): ReactNode {
  const query = useGetReviewRecordsQuery(props.classIds);
  return query.data ? (
    <ReviewForm {...props} records={query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}
