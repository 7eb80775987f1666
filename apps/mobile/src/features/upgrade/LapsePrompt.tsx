import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListGroup } from '../../components/ListGroup';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { toggleValue } from '../../lib/collections';
import { useAsyncAction } from '../../lib/useAsyncAction';
import { useAccount } from '../../store/account';
import { useIsOnline, useSession } from '../../store/SessionContext';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { saveActiveClasses } from './activeClasses';
import { ClassCheckRow } from './ClassCheckRow';
import { LinkRow } from './LinkRow';
import { useListAcceptedClassesQuery } from './upgrade.endpoints';

interface LapsePromptProps {
  isEnabled: boolean;
  onDismiss: () => void;
}

/** Asks which classes stay active, while the server holds more than the tier allows. */
export function LapsePrompt({ isEnabled, onDismiss }: LapsePromptProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const openUpgradeSheet = useOpenUpgradeSheet();
  const classCount = useAccount().limits.maxActiveClasses;
  const { data: classRecords = [] } = useListAcceptedClassesQuery(undefined, { skip: !isEnabled });
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const activeClasses = classRecords.filter(({ isActive }) => isActive);
  const selectedIds = checkedIds.filter((classId) =>
    activeClasses.some(({ id }) => id === classId),
  );
  const { runAction, isRunning, error } = useAsyncAction(() =>
    saveActiveClasses(session, selectedIds),
  );
  const missingCount = classCount - selectedIds.length;

  /** At the limit, a new choice replaces the oldest one. */
  function toggleClass(classId: string): void {
    setCheckedIds(toggleValue(selectedIds, classId).slice(-classCount));
  }

  const footer = (
    <>
      <OfflineBanner message={t('upgrade.activeClasses.offline')} />
      {isOnline && <ErrorBanner error={error} />}
      <Button
        label={
          missingCount > 0
            ? t('upgrade.lapse.pickMore', { missingCount })
            : t('upgrade.lapse.confirm', { classCount })
        }
        isDisabled={missingCount > 0 || !isOnline}
        isLoading={isRunning}
        onPress={runAction}
      />
      <LinkRow>
        <TextButton label={t('upgrade.lapse.renew')} onPress={() => openUpgradeSheet('general')} />
        <TextButton label={t('common.notNow')} onPress={onDismiss} />
      </LinkRow>
    </>
  );
  return (
    <Sheet
      isVisible={isEnabled && activeClasses.length > classCount}
      title={t('upgrade.lapse.title', { classCount })}
      onClose={onDismiss}
      footer={footer}
    >
      <Typography color="textSecondary">{t('upgrade.lapse.message')}</Typography>
      <ListGroup>
        {activeClasses.map((classRecord) => (
          <ClassCheckRow
            key={classRecord.id}
            classRecord={classRecord}
            isChecked={selectedIds.includes(classRecord.id)}
            onPress={() => toggleClass(classRecord.id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
