import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useAsyncAction } from '../../lib/useAsyncAction';
import { useAccount } from '../../store/account';
import { useSession } from '../../store/SessionContext';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { SPACING } from '../../theme/tokens';
import { disableCalendarSync, enableCalendarSync } from './calendarExport';
import { isSyncEnabled, useGetCalendarSyncStatusQuery } from './calendarSync.endpoints';

export function CalendarSyncRow(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { hasCalendarSync } = useAccount().limits;
  const openUpgradeSheet = useOpenUpgradeSheet();
  const { data: storedStatus = 'off' } = useGetCalendarSyncStatusQuery();
  const {
    runAction: setIsOn,
    isRunning,
    error,
  } = useAsyncAction((isEnabled: boolean) =>
    isEnabled ? enableCalendarSync(session) : disableCalendarSync(session),
  );
  const status = hasCalendarSync ? storedStatus : 'off';
  const isOn = isSyncEnabled(status);

  function describeStatus(): string {
    if (!hasCalendarSync) return t('calendarSync.locked');
    if (isRunning) return t('calendarSync.running');
    return t(isOn ? 'calendarSync.on' : 'calendarSync.off');
  }

  return (
    <View>
      <ListRow
        title={t('calendarSync.title')}
        subtitle={describeStatus()}
        leading={<IconTile icon={CalendarSync} />}
        trailingControl={
          <Toggle
            label={t('calendarSync.title')}
            isOn={isOn}
            onChange={hasCalendarSync ? setIsOn : () => openUpgradeSheet('calendarSync')}
          />
        }
      />
      {status === 'denied' && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon={CalendarOff}
            title={t('calendarSync.denied.title')}
            message={t('calendarSync.denied.message')}
            action={{
              label: t('common.openSettings'),
              onPress: session.services.openSystemSettings,
            }}
          />
        </View>
      )}
      {(status === 'failed' || Boolean(error)) && (
        <View style={styles.banner}>
          <Banner
            tone="danger"
            icon={CircleAlert}
            message={t('calendarSync.failed')}
            action={{ label: t('common.retry'), onPress: () => setIsOn(isOn) }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: SPACING.md } });
