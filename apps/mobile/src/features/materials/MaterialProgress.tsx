import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { createThemedStyles, useColors } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import type { MaterialEntry } from './materials.endpoints';
import { describeStage, type PendingStatus } from './materialStatus.rules';

const STEP_INDEXES: Record<PendingStatus['stage'], number> = {
  offline: 0,
  queued: 0,
  retrying: 0,
  otherDevice: 0,
  uploading: 0,
  extracting: 1,
  recognizing: 1,
  transcribing: 1,
  parsing_syllabus: 2,
};

function CurrentStep({ status }: { status: PendingStatus }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const label = describeStage(status);
  return (
    <View style={[layout.row, layout.stack]}>
      <View style={styles.marker}>
        {status.stage === 'offline' ? (
          <CloudOff size={22} color={colors.textSecondary} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.primaryText} />
        )}
      </View>
      <View style={[layout.fill, layout.tightStack]}>
        <Typography variant="bodyStrong">{label}</Typography>
        {status.progress !== null && <ProgressBar label={label} value={status.progress} />}
      </View>
    </View>
  );
}

function OtherStep({ label, isDone }: { label: string; isDone: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[layout.row, layout.stack]}>
      <View style={[styles.marker, isDone ? styles.doneMarker : styles.upcomingMarker]}>
        {isDone && <Check size={16} strokeWidth={3} color={colors.successText} />}
      </View>
      <Typography color="textSecondary" style={layout.fill}>
        {label}
      </Typography>
    </View>
  );
}

interface MaterialProgressProps {
  entry: MaterialEntry;
  status: PendingStatus;
}

export function MaterialProgress({ entry, status }: MaterialProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = status.stage === 'offline';
  const currentIndex = STEP_INDEXES[status.stage];
  const stepLabels = [
    t('materials.progress.uploaded'),
    t(entry.kind === 'recording' ? 'materials.progress.transcribe' : 'materials.progress.read'),
    ...(entry.kind === 'syllabus' ? [t('materials.progress.findDeadlines')] : []),
  ];
  return (
    <View style={styles.container}>
      <View>
        <EmptyState
          pose={isOffline ? 'sleeping' : 'thinking'}
          title={t(isOffline ? 'materials.progress.offlineTitle' : 'materials.progress.title')}
          message={t(
            isOffline ? 'materials.progress.offlineMessage' : 'materials.progress.message',
          )}
        />
      </View>
      <Card>
        {stepLabels.map((label, index) =>
          index === currentIndex ? (
            <CurrentStep key={label} status={status} />
          ) : (
            <OtherStep key={label} label={label} isDone={index < currentIndex} />
          ),
        )}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center' },
  marker: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  doneMarker: { backgroundColor: colors.successSoft },
  upcomingMarker: { borderWidth: 2, borderColor: colors.border },
}));
