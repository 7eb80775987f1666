import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { useWriteRecords } from '../../components/useWriteRecords';
import { defineDeviceValue } from '../../db/deviceValue';
import { defineLocalQuery, localApi } from '../../db/localApi';
import { deviceValues } from '../../db/schema/deviceValues';
import { getStartOfDay } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { getTimeZoneCity } from '../terms/timeZones.rules';
import { useSaveTimeZone } from './useSaveTimeZone';

const declinedTimeZoneValue = defineDeviceValue<string | null>('declinedTimeZone', null);

const { useGetDeclinedTimeZoneQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getDeclinedTimeZone: build.query(defineLocalQuery([deviceValues], declinedTimeZoneValue.read)),
  }),
});

/** Offers the device's time zone while its clock differs from the account's, until it is declined. */
export function TimeZoneBanner(): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone, deviceTimeZone } = useClock();
  const askConfirmation = useAskConfirmation();
  const saveTimeZone = useSaveTimeZone();
  const writeRecords = useWriteRecords();
  const hasSameOffset = getStartOfDay(today, timeZone) === getStartOfDay(today, deviceTimeZone);
  const { data: declinedTimeZone } = useGetDeclinedTimeZoneQuery(undefined, {
    skip: hasSameOffset,
  });
  if (hasSameOffset || declinedTimeZone === undefined || declinedTimeZone === deviceTimeZone)
    return null;

  const cities = {
    deviceCity: getTimeZoneCity(deviceTimeZone),
    accountCity: getTimeZoneCity(timeZone),
  };

  async function askToSwitch(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('settings.timeZone.question', cities),
      message: t('settings.timeZone.explanation', cities),
      confirmLabel: t('settings.timeZone.switch', cities),
      cancelLabel: t('settings.timeZone.keep', cities),
    });
    if (isConfirmed) await saveTimeZone(deviceTimeZone);
    else
      await writeRecords(({ executor }) => declinedTimeZoneValue.write(executor, deviceTimeZone));
  }

  return (
    <Banner
      tone="primary"
      icon={Globe}
      title={t('settings.timeZone.bannerTitle')}
      message={t('settings.timeZone.bannerMessage', cities)}
      action={{ label: t('settings.timeZone.review'), onPress: askToSwitch }}
    />
  );
}
