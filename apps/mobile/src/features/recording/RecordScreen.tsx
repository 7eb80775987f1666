import { Redirect, router, Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Upload } from '../../db/schema/uploads';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/tokens';
import { useGetClassQuery } from '../classes/classes.endpoints';
import { useLiveValue } from './RecorderContext';
import { RecorderPanel, type RecorderState } from './RecorderPanel';
import { useGetUnsavedRecordingQuery } from './recording.endpoints';
import { useRecorderControls } from './useRecorderControls';

function useRecorderState(recording: Upload | null): RecorderState {
  const isInterrupted = useLiveValue((status) => status.isInterrupted);
  if (isInterrupted === undefined) return recording ? 'paused' : 'idle';
  return isInterrupted ? 'interrupted' : 'recording';
}

function Recorder({
  classId,
  recording,
}: {
  classId: string;
  recording: Upload | null;
}): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const controls = useRecorderControls(classId);
  const state = useRecorderState(recording);
  const classQuery = useGetClassQuery(classId);
  if (!classQuery.data) return <QueryFallbackScreen query={classQuery} />;
  if (!classQuery.data.isActive && !recording)
    return <Redirect href={`/class/${classId}?tab=materials`} />;

  function renderButtons(): ReactNode {
    const startLabel = t(recording ? 'recording.resume' : 'recording.start');
    const startButton =
      controls.deniedPermission === 'blocked'
        ? { label: t('common.openSettings'), onPress: openSystemSettings }
        : { label: startLabel, icon: Mic, onPress: controls.startRecording };
    const pauseButton = {
      label: t('recording.pause'),
      icon: Pause,
      onPress: controls.pauseRecording,
    };
    if (state === 'idle') return <Button {...startButton} />;
    return (
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          {...(state === 'recording' ? pauseButton : startButton)}
          style={styles.button}
        />
        <Button
          icon={Square}
          label={t('recording.stop')}
          onPress={controls.saveRecording}
          style={styles.button}
        />
      </View>
    );
  }

  const header = (
    <ScreenHeader title={t('recording.title')} closeIcon={ChevronDown}>
      {recording && state !== 'recording' && (
        <IconButton
          icon={Trash}
          label={t('recording.discard.action')}
          onPress={controls.discardRecording}
        />
      )}
    </ScreenHeader>
  );
  return (
    <ScrollScreen header={header} footer={renderButtons()}>
      {controls.deniedPermission ? (
        <EmptyState
          pose="worried"
          title={t('recording.denied.title')}
          message={t('recording.denied.message')}
        />
      ) : (
        <RecorderPanel
          state={state}
          className={classQuery.data.name}
          storedSec={recording?.durationSec ?? 0}
        />
      )}
    </ScrollScreen>
  );
}

/** An unsaved recording takes precedence over the class in the route. */
export function RecordScreen(): ReactNode {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const isFocused = useIsFocused();
  const query = useGetUnsavedRecordingQuery();
  // Keeps the last state on screen while the screen closes.
  const [recording, setRecording] = useState<Upload | null>(null);
  if (query.data && query.data !== recording) setRecording(query.data);

  const finishedClassId = isFocused && query.data === null ? recording?.classId : undefined;
  useEffect(() => {
    if (finishedClassId) router.dismissTo(`/class/${finishedClassId}?tab=materials`);
  }, [finishedClassId]);

  return (
    <>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      {query.data === undefined ? (
        <QueryFallbackScreen query={query} />
      ) : (
        <Recorder classId={recording?.classId ?? classId} recording={recording} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: 150 },
});
