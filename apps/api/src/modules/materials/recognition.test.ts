import { once } from 'node:events';
import sharp from 'sharp';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createAccount, pullRecords } from '../../../test/accounts';
import { buildPdf, buildPhoto } from '../../../test/pageFiles';
import { startTestServer } from '../../../test/testServer';
import {
  getPassages,
  NOTES,
  sendMaterial,
  uploadMaterial,
  waitForMaterial,
} from '../../../test/uploads';

const SCANNED_TEXT = 'Waves carry energy across the ocean.';
const server = await startTestServer();
const { workerPools } = server.dependencies;

afterEach(() => vi.restoreAllMocks());

test('puts the text of a scanned page between the text pages around it', async () => {
  const account = await createAccount(server);
  const pdf = await buildPdf([NOTES, buildPhoto([SCANNED_TEXT]), 'Currents follow the wind.']);

  const material = await uploadMaterial(account, [pdf]);

  expect(await getPassages(account, material.id)).toMatchObject([
    { location: { value: 1 }, text: NOTES },
    { location: { value: 2 }, text: SCANNED_TEXT },
    { location: { value: 3 }, text: 'Currents follow the wind.' },
  ]);
});

test('reads several photos as the pages of one material', async () => {
  const account = await createAccount(server);
  const jpeg = await sharp(buildPhoto([SCANNED_TEXT]))
    .jpeg()
    .toBuffer();

  const material = await uploadMaterial(account, [buildPhoto([NOTES]), jpeg]);

  expect(await getPassages(account, material.id)).toMatchObject([
    { location: { kind: 'page', value: 1 }, text: NOTES },
    { location: { kind: 'page', value: 2 }, text: SCANNED_TEXT },
  ]);
});

/** Starts a scan of four pages, whose last two occupy both recognition processes until the test ends. */
async function startStalledScan() {
  const account = await createAccount(server);
  const stall = new AbortController();
  const runTask = vi
    .spyOn(workerPools.recognition, 'runTask')
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce([])
    .mockReturnValue(once(stall.signal, 'abort').then(() => []));
  const materialId = await sendMaterial(account, Array(4).fill(buildPhoto([])));
  onTestFinished(async () => {
    stall.abort();
    await waitForMaterial(account, materialId);
  });
  await expect.poll(() => runTask.mock.calls.length).toBeGreaterThan(2);
  return { account, runTask };
}

test('reads two pages of one scan at a time', async () => {
  const { runTask } = await startStalledScan();

  expect(runTask).toHaveBeenCalledTimes(4);
});

test('syncs the stage and progress of a scan', async () => {
  const { account } = await startStalledScan();

  const records = await pullRecords(account, 'materials');

  expect(records).toMatchObject([{ status: 'processing', stage: 'recognizing', progress: 0.5 }]);
});

test('makes a syllabus ready while a scan occupies text recognition', async () => {
  await startStalledScan();

  const syllabus = await uploadMaterial(await createAccount(server), ['Essay due March 3'], {
    kind: 'syllabus',
  });

  expect(syllabus).toMatchObject({ status: 'ready', deadlineCount: 1 });
});
