import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/apiError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { useWriteRecords } from '../../components/useWriteRecords';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { outbox, type OutboxEntry } from '../../db/schema/sync';
import { joinDetails } from '../../i18n/joinDetails';
import { useClock } from '../../store/ClockContext';
import {
  countRejectedEntries,
  discardRejectedEntries,
  listRejectedEntries,
  retryRejectedEntries,
} from '../../sync/outbox';

const MAX_LISTED_COUNT = 30;
/** Retrying fixes these only after the active classes have changed. */
const CLASS_REJECTION_CODES = ['class_limit_reached', 'class_read_only'];

const { useCountRejectedEntriesQuery, useListRejectedEntriesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    countRejectedEntries: build.query(defineLocalQuery([outbox], countRejectedEntries)),
    listRejectedEntries: build.query(defineLocalQuery([outbox], listRejectedEntries)),
  }),
});

/** Returns an empty string for a record that the student never named, such as an attempt. */
function getRecordName({ record }: OutboxEntry): string {
  return joinDetails(
    ...[record.title, record.name, record.fileName, record.front, record.back].filter(
      (value) => typeof value === 'string',
    ),
  );
}

export function RejectedChangesBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useClock();
  const writeRecords = useWriteRecords();
  const askConfirmation = useAskConfirmation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: entryCount = 0 } = useCountRejectedEntriesQuery();
  const { data: entries = [], isLoading } = useListRejectedEntriesQuery(undefined, {
    skip: !isSheetVisible,
  });
  const listedEntries = entries
    .filter((entry) => getRecordName(entry) !== '')
    .slice(0, MAX_LISTED_COUNT);
  const otherEntries = entries.filter((entry) => !listedEntries.includes(entry));
  const title = t('syncProblems.title', { count: entryCount });

  function describeCause({ rejectionCode: code }: OutboxEntry): string {
    return code === 'not_found' ? t('syncProblems.waitingForParent') : getErrorMessage({ code });
  }

  function describeRecord(entry: OutboxEntry): string {
    const { dueAt } = entry.record;
    return joinDetails(
      getRecordName(entry),
      entry.tableName === 'items' && typeof dueAt === 'string' && formatInstant(dueAt),
    );
  }

  function retryChanges(): void {
    setIsSheetVisible(false);
    void writeRecords(({ executor }) => retryRejectedEntries(executor));
  }

  async function discardChanges(): Promise<void> {
    setIsSheetVisible(false);
    const isConfirmed = await askConfirmation({
      title: t('syncProblems.discard.title'),
      message: t('syncProblems.discard.message'),
      confirmLabel: t('syncProblems.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) await writeRecords(({ executor }) => discardRejectedEntries(executor));
  }

  function openActiveClasses(): void {
    setIsSheetVisible(false);
    router.navigate('/settings/active-classes');
  }

  const needsClassChoice = entries.some(({ rejectionCode }) =>
    CLASS_REJECTION_CODES.includes(rejectionCode ?? ''),
  );
  const footer = (
    <>
      {needsClassChoice && (
        <Button label={t('upgrade.activeClasses.manage')} onPress={openActiveClasses} />
      )}
      <Button
        variant={needsClassChoice ? 'secondary' : 'primary'}
        label={t('syncProblems.retry')}
        onPress={retryChanges}
      />
      <TextButton
        label={t('syncProblems.discard.action')}
        color="dangerText"
        onPress={discardChanges}
      />
    </>
  );
  return (
    <>
      {entryCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={title}
          message={t('syncProblems.message')}
          action={{ label: t('syncProblems.show'), onPress: () => setIsSheetVisible(true) }}
        />
      )}
      <Sheet
        isVisible={isSheetVisible && !isLoading}
        title={title}
        onClose={() => setIsSheetVisible(false)}
        footer={footer}
      >
        <ListGroup>
          {listedEntries.map((entry) => (
            <ListRow
              key={entry.recordId}
              title={describeRecord(entry)}
              subtitle={describeCause(entry)}
            />
          ))}
          {otherEntries[0] && (
            <ListRow
              title={t('syncProblems.otherRecords', { count: otherEntries.length })}
              subtitle={describeCause(otherEntries[0])}
            />
          )}
        </ListGroup>
      </Sheet>
    </>
  );
}
