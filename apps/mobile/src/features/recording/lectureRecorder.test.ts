import { startDevice } from '../../../test/device';
import { uploads } from '../../db/schema/uploads';
import { deleteUploadsOfDeletedClasses, getPartPath } from '../uploads/uploadStore';
import { createLectureRecorder } from './lectureRecorder';

afterEach(() => jest.useRealTimers());

async function startRecording() {
  const device = await startDevice();
  const { session, server } = device;
  const classId = server.listRecords('classes')[0].id;
  const onSaved = jest.fn();
  jest.useFakeTimers();
  const recorder = createLectureRecorder(session, onSaved);
  recorder.activateRecorder();
  await recorder.startRecording(classId);
  const listUploads = () => session.database.read((executor) => executor.select().from(uploads));
  return { ...device, classId, recorder, onSaved, listUploads };
}

test('queues the parts around a pause as one recording, without the paused time', async () => {
  const { recorder, classId, listUploads } = await startRecording();
  await jest.advanceTimersByTimeAsync(5000);
  await recorder.pauseRecording();
  await jest.advanceTimersByTimeAsync(60_000);
  await recorder.startRecording(classId);
  await jest.advanceTimersByTimeAsync(3000);

  await recorder.saveRecording();

  expect(await listUploads()).toMatchObject([
    { status: 'queued', fileName: 'Lecture, Feb 9', partCount: 2, durationSec: expect.closeTo(8) },
  ]);
});

test('stops and saves by itself at 3 hours', async () => {
  const { listUploads, onSaved } = await startRecording();

  jest.setSystemTime(Date.now() + 4 * 3_600_000);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await listUploads()).toMatchObject([{ status: 'queued', durationSec: 10_800 }]);
  expect(onSaved.mock.calls).toEqual([['savedAutomatically']]);
});

describe('after the app is killed', () => {
  async function killAfterTenSeconds() {
    const device = await startRecording();
    await jest.advanceTimersByTimeAsync(10_500);
    jest.clearAllTimers();
    return device;
  }

  async function restartRecorder(session) {
    createLectureRecorder(session, jest.fn()).activateRecorder();
    await jest.advanceTimersByTimeAsync(0);
  }

  const RECOVERED_UPLOAD = {
    status: 'recording',
    partCount: 1,
    durationSec: expect.closeTo(10, 0),
  };

  test('recovers the audio without uploading it', async () => {
    const { session, listUploads } = await killAfterTenSeconds();

    await restartRecorder(session);

    expect(await listUploads()).toMatchObject([RECOVERED_UPLOAD]);
  });

  test('recovers a part that was moved but not yet counted', async () => {
    const { session, services, listUploads } = await killAfterTenSeconds();
    const [{ id, capturePath }] = await listUploads();
    await services.files.moveFile(capturePath, getPartPath(session, id, 0));

    await restartRecorder(session);

    expect(await listUploads()).toMatchObject([RECOVERED_UPLOAD]);
  });

  test('a second restart adds no second part', async () => {
    const { session, listUploads } = await killAfterTenSeconds();
    await restartRecorder(session);

    await restartRecorder(session);

    expect(await listUploads()).toMatchObject([RECOVERED_UPLOAD]);
  });
});

test('reports an interruption with the time recorded before it', async () => {
  const { recorder, services } = await startRecording();
  await jest.advanceTimersByTimeAsync(6000);

  services.recorder.state.update({ isInterrupted: true });
  await jest.advanceTimersByTimeAsync(5000);

  expect(recorder.liveStatus.get()).toMatchObject({
    isInterrupted: true,
    elapsedSec: expect.closeTo(6),
  });
});

test('does not queue a recording without audio', async () => {
  const { recorder, listUploads, onSaved } = await startRecording();

  await recorder.saveRecording();

  expect(await listUploads()).toEqual([]);
  expect(onSaved).toHaveBeenCalledWith('tooShort');
});

test('discarding deletes the audio', async () => {
  const { recorder, services } = await startRecording();
  await jest.advanceTimersByTimeAsync(5000);

  await recorder.discardRecording();

  expect(await services.files.listDirectory('accounts')).toEqual([]);
});

test('deleting the class releases the microphone', async () => {
  const { session, services, classId } = await startRecording();

  await session.writeRecords((writer) => writer.deleteRecords('classes', [classId]));
  await deleteUploadsOfDeletedClasses(session);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.recorder.state.get().isCapturing).toBe(false);
});
