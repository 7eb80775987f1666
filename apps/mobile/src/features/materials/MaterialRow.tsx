import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { formatDate, formatDuration } from '../../i18n/dateFormat';
import { joinDetails } from '../../i18n/joinDetails';
import { getLocalDate } from '../../lib/time';
import { useClock } from '../../store/ClockContext';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import { getMaterialIcon } from './materialIcons';
import type { MaterialEntry } from './materials.endpoints';
import { describeStage, needsReview } from './materialStatus.rules';
import { useMaterialStatus } from './useMaterialStatus';
import { useRetryMaterial } from './useRetryMaterial';

interface MaterialRowProps {
  entry: MaterialEntry;
  /** For a list that mixes classes. */
  showsClass?: boolean;
}

function RetryChip({ entry }: MaterialRowProps): ReactNode {
  const { t } = useTranslation();
  const retryMaterial = useRetryMaterial(entry);
  return (
    <Chip
      tone="danger"
      icon={RotateCw}
      label={t('common.retry')}
      onPress={retryMaterial}
      style={styles.chip}
    />
  );
}

export const MaterialRow = memo(function MaterialRow({
  entry,
  showsClass = false,
}: MaterialRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { timeZone } = useClock();
  const status = useMaterialStatus(entry);
  const { id, classRecord, durationSec } = entry;
  const isFailed = status.state === 'failed';
  const isError = isFailed && status.failure !== 'transcription_unavailable';
  const canRetry = isFailed && status.canRetry && classRecord.isActive;
  const duration = durationSec ? formatDuration(Math.max(1, durationSec / 60)) : null;

  function describeStatus(): string {
    if (status.state === 'failed') return t(`materials.failures.${status.failure}.summary`);
    if (status.state === 'pending')
      return joinDetails(!showsClass && duration, describeStage(status));
    if (entry.source === 'server' && entry.deadlineCount !== null)
      return t('materials.status.deadlines', { count: entry.deadlineCount });
    const date = formatDate(getLocalDate(entry.createdAt, timeZone), 'MMM d');
    return joinDetails(duration ?? t(`materials.kinds.${entry.kind}`), date);
  }

  function renderControl(): ReactNode {
    if (canRetry) return <RetryChip entry={entry} />;
    if (!needsReview(entry)) return null;
    return (
      <Chip
        tone="primary"
        label={t('materials.review')}
        onPress={() => router.navigate(`/material/${id}/review`)}
        style={styles.chip}
      />
    );
  }

  function renderIndicator(): ReactNode {
    if (needsReview(entry)) return null;
    if (status.state === 'ready') return <Badge tone="success" label={t('materials.ready')} />;
    if (status.state === 'failed' || status.progress !== null) return null;
    if (status.stage === 'offline') return <CloudOff size={20} color={colors.textSecondary} />;
    return <ActivityIndicator aria-hidden color={colors.primaryText} />;
  }

  const subtitle = joinDetails(showsClass && getClassLabel(classRecord), describeStatus());
  return (
    <ListRow
      title={entry.fileName}
      label={joinDetails(entry.fileName, subtitle)}
      leading={
        <IconTile {...getMaterialIcon(entry)} color={showsClass ? classRecord.color : undefined} />
      }
      trailing={renderIndicator()}
      trailingControl={renderControl()}
      hasChevron={isFailed && !canRetry}
      onPress={() => router.navigate(`/material/${id}`)}
    >
      <Typography variant="caption" color={isError ? 'dangerText' : 'textSecondary'}>
        {subtitle}
      </Typography>
      {status.state === 'pending' && status.progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label={t(`materials.status.${status.stage}`)} value={status.progress} />
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  chip: { minHeight: 28, paddingHorizontal: 11 },
  progress: { marginTop: SPACING.xs },
});
