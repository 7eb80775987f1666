import { AudioModule, requestNotificationPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { expoRecorder } from './recorder.expo';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: {},
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  requestNotificationPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-keep-awake');

beforeEach(() => jest.clearAllMocks());

async function startCapture({ allowsNotifications = true } = {}) {
  const recorder = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    release: jest.fn(),
    uri: 'file:///container/Documents/ExpoAudio/recording-1.aac',
    isRecording: true,
    currentTime: 12,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn().mockResolvedValue(undefined),
    getStatus: () => ({ metering: -15 }),
  };
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => recorder);
  jest
    .mocked(requestNotificationPermissionsAsync)
    .mockResolvedValue({ granted: allowsNotifications });
  const onFinished = jest.fn();
  return { recorder, onFinished, capture: await expoRecorder.startCapture(600, onFinished) };
}

test('records mono ADTS at 32 kbit/s into the document directory', async () => {
  await startCapture();

  expect(jest.mocked(AudioModule.AudioRecorder).mock.lastCall[0]).toMatchObject({
    directory: 'document',
    extension: '.aac',
    numberOfChannels: 1,
    bitRate: 32_000,
    outputFormat: Platform.OS === 'ios' ? 'aac ' : 'aac_adts',
  });
});

test('sets the duration limit natively', async () => {
  expect((await startCapture()).recorder.record).toHaveBeenCalledWith({ forDuration: 600 });
});

test('gives the path relative to the document directory', async () => {
  expect((await startCapture()).capture.path).toBe('ExpoAudio/recording-1.aac');
});

test('only Android needs the notification permission to record in the background', async () => {
  await startCapture({ allowsNotifications: false });

  expect(jest.mocked(setAudioModeAsync).mock.lastCall[0].allowsBackgroundRecording).toBe(
    Platform.OS === 'ios',
  );
});

test('keeps the screen on while it cannot record in the background', async () => {
  await startCapture({ allowsNotifications: false });

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('converts decibels to a level', async () => {
  expect((await startCapture()).capture.getStatus().level).toBe(0.75);
});

test('reports a recorder error as an interruption and not as the end', async () => {
  const { recorder, capture, onFinished } = await startCapture();
  const [, emitStatus] = recorder.addListener.mock.lastCall;

  emitStatus({ isFinished: true, hasError: true });

  expect(capture.getStatus().isRecording).toBe(false);
  expect(onFinished).not.toHaveBeenCalled();
});

test('releases the recorder when it stops', async () => {
  const { recorder, capture } = await startCapture();

  await capture.stop();

  expect(recorder.release).toHaveBeenCalled();
});
