import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/DateTimeField';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { useWriteRecords } from '../../components/useWriteRecords';
import { formatDuration } from '../../i18n/dateFormat';
import { sumBy } from '../../lib/collections';
import { goBack } from '../../lib/navigation';
import { DAY_MINUTES, getMinuteOfDay, listWeekdays } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { useSession } from '../../store/SessionContext';
import { SPACING } from '../../theme/tokens';
import {
  savePreferences,
  useGetPreferencesQuery,
  type PreferenceValues,
} from '../settings/preferences';
import { OverloadBanner } from './OverloadBanner';
import { OverloadList } from './OverloadList';
import { useStudyPlan } from './StudyPlanProvider';
import { WeekdaySlider } from './WeekdaySlider';

/** Saves each change at once, so that the overload follows the sliders. */
function AvailabilityForm({ preferences }: { preferences: PreferenceValues }): ReactNode {
  const { t } = useTranslation();
  const { userId, services } = useSession();
  const { firstWeekday } = useClock();
  const writeRecords = useWriteRecords();
  // The stored value lags behind a moving slider, and would pull its thumb back.
  const [availableMinutes, setAvailableMinutes] = useState(preferences.availableMinutes);
  const weeklyMinutes = sumBy(availableMinutes, (minutes) => minutes);
  const reachesMidnight =
    getMinuteOfDay(preferences.preferredStartTime) + Math.max(...availableMinutes) >= DAY_MINUTES;

  function saveChanges(changes: Partial<PreferenceValues>): void {
    void writeRecords((writer) => savePreferences(writer, userId, changes));
  }

  function setWeekdayMinutes(weekday: number, newMinutes: number): void {
    if (newMinutes === availableMinutes[weekday]) return;
    const newValues = availableMinutes.map((minutes, index) =>
      index === weekday ? newMinutes : minutes,
    );
    services.playHaptic('selection');
    setAvailableMinutes(newValues);
    saveChanges({ availableMinutes: newValues });
  }

  return (
    <>
      <Card style={styles.card}>
        <Typography variant="caption" color="textSecondary">
          {t('studyPlan.availability.question')}
        </Typography>
        <Typography variant="title" style={styles.total}>
          {t('studyPlan.availability.weeklyTotal', { duration: formatDuration(weeklyMinutes) })}
        </Typography>
        {listWeekdays(firstWeekday).map((weekday) => (
          <WeekdaySlider
            key={weekday}
            weekday={weekday}
            minutes={availableMinutes[weekday] ?? 0}
            onChange={(minutes) => setWeekdayMinutes(weekday, minutes)}
          />
        ))}
      </Card>
      <DateTimeField
        mode="time"
        label={t('studyPlan.availability.startTime')}
        hint={reachesMidnight ? t('studyPlan.availability.startEarlier') : undefined}
        value={preferences.preferredStartTime}
        onChange={(preferredStartTime) => saveChanges({ preferredStartTime })}
      />
    </>
  );
}

export function AvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const { blocks, overloads } = useStudyPlan();
  const query = useGetPreferencesQuery();
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const footer = (
    <>
      <OverloadBanner />
      {blocks.length > 0 && overloads.length === 0 && (
        <Banner tone="success" icon={CircleCheck} title={t('studyPlan.overload.resolved')} />
      )}
      <Button label={t('common.done')} onPress={goBack} />
    </>
  );
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('studyPlan.availability.title')} />}
      footer={footer}
    >
      <AvailabilityForm preferences={query.data} />
      <OverloadList />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  total: { marginBottom: SPACING.xs },
});
