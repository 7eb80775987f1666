import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { useServices } from '../../services/ServicesContext';
import { formatTimestamp } from '../materials/formatLocation';

const TICK_MS = 250;
const WARNING_SECONDS = 60;

function countSecondsLeft(endsAt: string, currentTime: Date): number {
  return Math.max(0, Math.ceil((Date.parse(endsAt) - currentTime.getTime()) / 1000));
}

/** Reads the clock on each tick, so time in the background counts too. */
export function ExamTimer({
  endsAt,
  onExpire,
}: {
  endsAt: string;
  onExpire: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const [secondsLeft, setSecondsLeft] = useState(() => countSecondsLeft(endsAt, getCurrentTime()));
  const reportExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    const interval = setInterval(() => {
      const seconds = countSecondsLeft(endsAt, getCurrentTime());
      setSecondsLeft(seconds);
      if (seconds > 0) return;
      clearInterval(interval);
      reportExpiry();
    }, TICK_MS);
    return () => clearInterval(interval);
  }, [endsAt, getCurrentTime]);

  const time = formatTimestamp(secondsLeft);
  return (
    <View accessible role="timer" aria-label={t('quiz.exam.timeLeft', { time })}>
      <Badge
        icon={Timer}
        label={time}
        tone={secondsLeft <= WARNING_SECONDS ? 'danger' : 'neutral'}
        style={styles.badge}
      />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 76, justifyContent: 'center' } });
