import { AppState } from 'react-native';
import { createErrorResponse, startDevice } from '../../../test/device';
import { buildMaterial } from '../../../test/materials';
import { buildClass } from '../../../test/records';
import { uploads } from '../../db/schema/uploads';
import { createObservable } from '../../lib/observable';
import { getAccountPath } from './accountFiles';
import { startUploadQueue } from './uploadQueue';
import { cancelUpload, enqueueUploads, getPartPath, retryUpload } from './uploadStore';

const NOTE = {
  id: 'note',
  kind: 'notes',
  fileName: 'Notes',
  mimeType: 'text/plain',
  content: 'Osmosis',
};
const PUT_ROUTE = 'PUT /materials/note/file';
const advanceTime = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);

afterEach(() => jest.useRealTimers());

async function startQueue() {
  const device = await startDevice();
  const { session, server, services, routes } = device;
  const classId = server.listRecords('classes')[0].id;
  routes['POST /materials'] = jest.fn(({ body }) =>
    server.pushChanges({ materials: [buildMaterial({ ...body, status: 'queued' })] }),
  );
  routes[PUT_ROUTE] = jest.fn(() => ({}));
  jest.useFakeTimers();
  const stopQueue = startUploadQueue(session, createObservable(null));
  return {
    ...device,
    classId,
    stopQueue,
    putFile: routes[PUT_ROUTE] as jest.Mock,
    async addUpload(fields = {}, targetClassId = classId) {
      await enqueueUploads(session, targetClassId, [{ ...NOTE, ...fields }]);
      await advanceTime(0);
    },
    listUploads: () => session.database.read((executor) => executor.select().from(uploads)),
    listFiles: () => services.files.listDirectory(getAccountPath(session, 'uploads')),
  };
}

test('sends a note as UTF-8 with its size in bytes', async () => {
  const { addUpload, putFile, server } = await startQueue();

  await addUpload({ content: 'ΔG < 0' });

  expect(new TextDecoder().decode(putFile.mock.calls[0][0].body)).toBe('ΔG < 0');
  expect(server.listRecords('materials')).toMatchObject([{ sizeBytes: 7 }]);
});

test('deletes the row and the files of a finished upload', async () => {
  const { addUpload, listUploads, listFiles } = await startQueue();

  await addUpload();

  expect([await listUploads(), await listFiles()]).toEqual([[], []]);
});

test('retries after 10 s, 60 s and 5 min, and then fails', async () => {
  const { addUpload, putFile, listUploads } = await startQueue();
  const startMs = Date.now();
  const attemptTimesSec = [];
  putFile.mockImplementation(() => {
    attemptTimesSec.push((Date.now() - startMs) / 1000);
    return createErrorResponse(500, 'internal_error');
  });

  await addUpload();
  await advanceTime(3_600_000);

  expect(attemptTimesSec).toEqual([0, 10, 70, 370]);
  expect(await listUploads()).toMatchObject([{ status: 'failed' }]);
});

test('fails at once on a permanent rejection', async () => {
  const { addUpload, putFile, listUploads } = await startQueue();
  putFile.mockReturnValue(createErrorResponse(422, 'file_encrypted'));

  await addUpload();

  expect(await listUploads()).toMatchObject([{ status: 'failed', error: 'file_encrypted' }]);
});

test('Retry sends a failed upload again', async () => {
  const { addUpload, putFile, listUploads, session } = await startQueue();
  putFile.mockReturnValueOnce(createErrorResponse(403, 'storage_limit_reached'));
  await addUpload();

  await session.database.write((executor) => retryUpload(executor, NOTE.id));
  await advanceTime();

  expect(putFile).toHaveBeenCalledTimes(2);
  expect(await listUploads()).toEqual([]);
});

test('going offline during an upload uses up no retry', async () => {
  const { addUpload, listUploads, services } = await startQueue();
  services.files.state.update({ stalledProgress: 0.5 });
  await addUpload();

  services.connectivity.state.update({ isOnline: false });
  await advanceTime(3_600_000);

  expect(await listUploads()).toMatchObject([{ status: 'queued', failureCount: 0 }]);
});

test('an unreachable server uses up no retry', async () => {
  const { addUpload, listUploads, routes } = await startQueue();
  routes['POST /materials'] = routes['GET /sync'] = () => Promise.reject(new TypeError('Refused'));

  await addUpload();
  await advanceTime(3_600_000);

  expect(await listUploads()).toMatchObject([{ status: 'queued', failureCount: 0 }]);
});

test('an attempt during which the app was suspended uses up no retry', async () => {
  const { addUpload, listUploads, services } = await startQueue();
  services.files.state.update({ stalledProgress: 0.5 });
  await addUpload();

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('background');
  await advanceTime(61_000);

  expect(await listUploads()).toMatchObject([{ failureCount: 0 }]);
});

test('an upload that stalls for a minute counts as a failed attempt', async () => {
  const { addUpload, listUploads, services } = await startQueue();
  services.files.state.update({ stalledProgress: 0.5 });

  await addUpload();
  await advanceTime(61_000);

  expect(await listUploads()).toMatchObject([{ status: 'queued', failureCount: 1 }]);
});

test('resumes at the part that failed', async () => {
  const { addUpload, putFile, services } = await startQueue();
  const photo = { name: 'page.jpg', mimeType: 'image/jpeg', text: 'pixels' };
  services.pickers.state.update({ nextFiles: [photo, photo] });
  putFile.mockReturnValueOnce({}).mockReturnValueOnce(createErrorResponse(500, 'internal_error'));

  await addUpload({ content: await services.pickers.pickPhotos() });
  await advanceTime(10_000);

  expect(putFile.mock.calls.map(([{ url }]) => url.searchParams.get('partIndex'))).toEqual([
    '0',
    '1',
    '1',
  ]);
});

describe('after a restart in the middle of an upload', () => {
  async function restartQueue({ session, services, stopQueue }) {
    stopQueue();
    await advanceTime(0);
    services.files.state.update({ stalledProgress: null });
    startUploadQueue(session, createObservable(null));
    await advanceTime();
  }

  test('sends the whole file', async () => {
    const queue = await startQueue();
    queue.services.files.state.update({ stalledProgress: 0.5 });
    await queue.addUpload();

    await restartQueue(queue);

    expect(new TextDecoder().decode(queue.putFile.mock.lastCall[0].body)).toBe(NOTE.content);
  });

  test('creates no second material', async () => {
    const queue = await startQueue();
    queue.services.files.state.update({ stalledProgress: 0.5 });
    await queue.addUpload();

    await restartQueue(queue);

    expect(queue.server.listRecords('materials')).toHaveLength(1);
  });

  test('does not repeat a part that the server has confirmed', async () => {
    const queue = await startQueue();
    jest.spyOn(queue.session, 'syncNow').mockReturnValueOnce(new Promise(() => {}));
    await queue.addUpload();

    await restartQueue(queue);

    expect(queue.putFile).toHaveBeenCalledTimes(1);
    expect(await queue.listUploads()).toEqual([]);
  });
});

test('waits until its class has synced', async () => {
  const { addUpload, putFile, session } = await startQueue();
  const newClass = buildClass();
  await session.writeRecords((writer) => writer.saveRecords('classes', [newClass]));

  await addUpload({}, newClass.id);
  expect(putFile).not.toHaveBeenCalled();
  await advanceTime();

  expect(putFile).toHaveBeenCalledTimes(1);
});

test('deleting a class offline deletes its queued files', async () => {
  const { addUpload, listUploads, listFiles, classId, session, services } = await startQueue();
  services.connectivity.state.update({ isOnline: false });
  await addUpload();

  await session.writeRecords((writer) => writer.deleteRecords('classes', [classId]));
  await advanceTime();

  expect([await listUploads(), await listFiles()]).toEqual([[], []]);
});

test('cancelling a running upload deletes the material that it created', async () => {
  const { addUpload, session, server, services } = await startQueue();
  services.files.state.update({ stalledProgress: 0.5 });
  await addUpload();
  expect(server.listRecords('materials')).toHaveLength(1);

  await session.database.write((executor) => cancelUpload(executor, NOTE.id));
  await advanceTime();

  expect(server.listRecords('materials')).toEqual([]);
});

test('a 401 keeps the upload for the next sign-in', async () => {
  const { addUpload, putFile, sessionManager, server } = await startQueue();
  putFile.mockReturnValueOnce(createErrorResponse(401, 'unauthorized'));
  await addUpload();

  await sessionManager.signIn({ token: 'new token', user: server.account });
  startUploadQueue(sessionManager.state.get().session, createObservable(null));
  await advanceTime();

  expect(putFile).toHaveBeenCalledTimes(2);
});

test('a deliberate sign-out deletes the queued files', async () => {
  const { addUpload, listFiles, sessionManager, stopQueue } = await startQueue();
  stopQueue();
  await addUpload();

  await sessionManager.signOut();

  expect(await listFiles()).toEqual([]);
});

test('queues nothing if one file cannot be copied', async () => {
  const { session, classId, listUploads, listFiles } = await startQueue();
  const missingFile = {
    ...NOTE,
    id: 'missing',
    content: [{ uri: 'picked:missing', sizeBytes: 1 }],
  };

  await expect(enqueueUploads(session, classId, [NOTE, missingFile])).rejects.toThrow();

  expect([await listUploads(), await listFiles()]).toEqual([[], []]);
});

test('deletes files without a row when it starts', async () => {
  const { session, services, listFiles, stopQueue } = await startQueue();
  stopQueue();
  await services.files.writeText(getPartPath(session, 'orphan', 0), 'Osmosis');

  startUploadQueue(session, createObservable(null));
  await advanceTime();

  expect(await listFiles()).toEqual([]);
});
