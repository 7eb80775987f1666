import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { GroupedList } from '../../components/GroupedList';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen, ScreenFooter, ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { toggleValue } from '../../lib/collections';
import { goBack } from '../../lib/navigation';
import { useAsyncAction } from '../../lib/useAsyncAction';
import { useAccount } from '../../store/account';
import { useIsOnline, useSession } from '../../store/SessionContext';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { SPACING } from '../../theme/tokens';
import { NoClassesState } from '../classes/NoClassesState';
import { useListTermsQuery } from '../terms/terms.endpoints';
import { saveActiveClasses } from './activeClasses';
import { ClassCheckRow } from './ClassCheckRow';
import { useListAcceptedClassesQuery } from './upgrade.endpoints';

export function ActiveClassesScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { tier, limits } = useAccount();
  const maxClassCount = limits.maxActiveClasses;
  const openUpgradeSheet = useOpenUpgradeSheet();
  const query = useListAcceptedClassesQuery();
  const { data: terms = [] } = useListTermsQuery();
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const allowLeaving = useDiscardGuard(toggledIds.length > 0);
  const { runAction, isRunning, error } = useAsyncAction(async (classIds: string[]) => {
    await saveActiveClasses(session, classIds);
    setToggledIds([]);
    allowLeaving();
    goBack();
  });
  const classRecords = query.data;
  if (!classRecords) return <QueryFallbackScreen query={query} />;

  const header = <ScreenHeader title={t('upgrade.activeClasses.title')} />;
  if (classRecords.length === 0)
    return (
      <ScrollScreen header={header}>
        <NoClassesState />
      </ScrollScreen>
    );

  const selectedIds = classRecords
    .filter(({ id, isActive }) => isActive !== toggledIds.includes(id))
    .map(({ id }) => id);
  const excessCount = selectedIds.length - maxClassCount;
  const footer = (
    <>
      <OfflineBanner message={t('upgrade.activeClasses.offline')} />
      {isOnline && <ErrorBanner error={error} />}
      <Typography
        variant="caption"
        color={excessCount > 0 ? 'dangerText' : 'textSecondary'}
        isCentered
      >
        {excessCount > 0
          ? t('upgrade.activeClasses.excess', { maxClassCount, excessCount })
          : t('classes.usage', { classCount: selectedIds.length, maxClassCount })}
      </Typography>
      <Button
        label={t('common.save')}
        isDisabled={toggledIds.length === 0 || excessCount > 0 || !isOnline}
        isLoading={isRunning}
        onPress={() => runAction(selectedIds)}
      />
      {excessCount > 0 && tier === 'free' && (
        <TextButton
          label={t('upgrade.activeClasses.upgrade')}
          onPress={() => openUpgradeSheet('general')}
        />
      )}
    </>
  );
  return (
    <Screen header={header}>
      <GroupedList
        ListHeaderComponent={
          <Typography color="textSecondary" style={styles.intro}>
            {t('upgrade.activeClasses.message')}
          </Typography>
        }
        sections={terms.map(({ id, name }) => ({
          key: id,
          title: name,
          rows: classRecords.filter(({ termId }) => termId === id),
        }))}
        renderRow={(classRecord) => (
          <ClassCheckRow
            classRecord={classRecord}
            isChecked={selectedIds.includes(classRecord.id)}
            onPress={() => setToggledIds(toggleValue(toggledIds, classRecord.id))}
          />
        )}
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { paddingBottom: SPACING.md } });
