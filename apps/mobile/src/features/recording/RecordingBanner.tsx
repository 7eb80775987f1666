import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Banner } from '../../components/Banner';
import { formatTimestamp } from '../materials/formatLocation';
import { useIsCapturing } from './RecorderContext';
import { useGetUnsavedRecordingQuery } from './recording.endpoints';

interface RecordingBannerProps extends Pick<ViewProps, 'style'> {
  /** Hides the recording of any other class. */
  classId?: string;
}

/** Offers a paused or recovered recording. Renders nothing without one. */
export function RecordingBanner({ classId, style }: RecordingBannerProps): ReactNode {
  const { t } = useTranslation();
  const { data: recording } = useGetUnsavedRecordingQuery();
  const isCapturing = useIsCapturing();
  if (!recording || isCapturing || (classId && classId !== recording.classId)) return null;

  // Until a killed app's capture is recovered, `durationSec` leaves it out.
  const message = recording.capturePath
    ? t('recording.unsaved.recovering')
    : t('recording.unsaved.message', { duration: formatTimestamp(recording.durationSec ?? 0) });
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon={Mic}
        title={t('recording.unsaved.title')}
        message={message}
        action={{
          label: t('recording.unsaved.action'),
          onPress: () => router.navigate(`/class/${recording.classId}/record`),
        }}
      />
    </View>
  );
}
