import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { getPermissionStatus } from '../permission';
import type { Recorder } from './recorder';

const KEEP_AWAKE_TAG = 'recorder';
const SILENCE_DB = -60;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** ADTS has no index at its end, so unlike an .m4a, a file that was cut off is still readable. */
const { ios, android, ...commonOptions } = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
} satisfies Partial<RecordingOptions>;

async function requestBackgroundPermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL)
    return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

export const expoRecorder: Recorder = {
  getPermission: () => getRecordingPermissionsAsync().then(getPermissionStatus),
  requestPermission: () => requestRecordingPermissionsAsync().then(getPermissionStatus),
  async startCapture(maxDurationSec, onFinished) {
    const canRunInBackground = await requestBackgroundPermission();
    await setAudioModeAsync({
      allowsRecording: true,
      allowsBackgroundRecording: canRunInBackground,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    // The native constructor takes the platform's options at the top level.
    const recorder = new AudioModule.AudioRecorder({
      ...commonOptions,
      ...(Platform.OS === 'ios' ? ios : android),
    });
    try {
      await recorder.prepareToRecordAsync();
      // Android runs no JavaScript timer in the background, so the limit is set natively.
      recorder.record({ forDuration: maxDurationSec });
    } catch (error) {
      recorder.release();
      throw error;
    }
    // The screen's timeout would move the app to the background, and pause the recording.
    if (!canRunInBackground) void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    let hasFailed = false;
    const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.hasError || status.mediaServicesDidReset) hasFailed = true;
      else if (status.isFinished) onFinished();
    });

    return {
      // Both platforms record into a direct subdirectory of the document directory.
      path: String(recorder.uri).split('/').slice(-2).join('/'),
      canRunInBackground,
      getStatus() {
        const { metering = SILENCE_DB } = recorder.getStatus();
        return {
          isRecording: recorder.isRecording && !hasFailed,
          durationSec: recorder.currentTime,
          level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DB)),
        };
      },
      async stop() {
        subscription.remove();
        if (!canRunInBackground) void deactivateKeepAwake(KEEP_AWAKE_TAG);
        await recorder.stop().finally(() => recorder.release());
        await setAudioModeAsync({ allowsRecording: false, allowsBackgroundRecording: false });
      },
    };
  },
};
