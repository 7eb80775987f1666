import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { createAccount, pullRecords } from '../../../test/accounts';
import { buildM4a } from '../../../test/audioFiles';
import { buildContentTypes, buildDocx, buildPptx } from '../../../test/officeFiles';
import { buildPdf, buildPhoto } from '../../../test/pageFiles';
import { createEndlessFile } from '../../../test/temporaryPaths';
import { startTestServer } from '../../../test/testServer';
import {
  getMaterial,
  getPassages,
  sendMaterial,
  uploadMaterial,
  waitForMaterial,
} from '../../../test/uploads';
import { createZipStream } from '../export/zipStream';

const NOTES = 'Tides rise twice a day.';
const SCANNED_TEXT = 'Waves carry energy across the ocean.';
const server = await startTestServer({}, { RECOGNITION_PROCESS_COUNT: '1' });
const { fileStore, workerPools } = server.dependencies;

const workerProcesses: ChildProcess[] = [];
subscribe('child_process', (message) =>
  workerProcesses.push((message as { process: ChildProcess }).process),
);

afterEach(() => vi.restoreAllMocks());

function buildOversizedDocx() {
  const megabytes = Array(501).fill(Buffer.alloc(1024 ** 2, ' '));
  const entries = [
    {
      path: '[Content_Types].xml',
      readContent: () => buildContentTypes('wordprocessingml.document'),
    },
    { path: 'word/document.xml', readContent: () => Readable.from(megabytes) },
  ];
  return buffer(createZipStream(entries, new Date()));
}

function buildOversizedPptx() {
  const shapesXml = '<p:sp><p:txBody><a:p><a:r><a:t>Tides</a:t></a:r></a:p></p:txBody></p:sp>';
  return buildPptx(Array(2001).fill({ shapesXml }));
}

function buildOversizedPhoto() {
  return sharp({ create: { width: 10_001, height: 10_000, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

test.each([
  ['a cut-off PDF', 'file_corrupt', async () => (await buildPdf([NOTES])).subarray(0, 100)],
  ['a cut-off DOCX', 'file_corrupt', () => buildDocx('<w:p/>').subarray(0, 400)],
  ['a cut-off photo', 'file_corrupt', () => buildPhoto([NOTES]).subarray(0, 2000)],
  ['a cut-off .m4a', 'file_corrupt', async () => (await buildM4a(60)).subarray(0, 2000)],
  ['blank notes', 'no_text', () => ' \n\n '],
  ['a blank PDF', 'no_text', () => buildPdf([''])],
  ['a photo without text', 'no_text', () => buildPhoto([])],
  ['2,001 pages', 'too_many_pages', () => buildPdf(Array(2001).fill(''))],
  ['2,001 slides', 'too_many_pages', buildOversizedPptx],
  ['text longer than 2,000 pages', 'too_many_pages', () => NOTES.repeat(600_000)],
  ['201 scanned pages', 'too_many_scanned_pages', () => buildPdf(Array(201).fill(buildPhoto([])))],
  ['a table of a million cells', 'too_complex', () => 'a\t'.repeat(1000) + '\na\tb'.repeat(1000)],
  ['over 100 megapixels', 'image_too_large', buildOversizedPhoto],
  ['over 500 MB unpacked', 'unpacked_too_large', buildOversizedDocx],
])('fails %s with %s, without a retry', async (_name, error, buildFile) => {
  const account = await createAccount(server);
  const runTask = vi.spyOn(workerPools.extraction, 'runTask');

  const material = await uploadMaterial(account, [await buildFile()]);

  expect(material).toMatchObject({ status: 'failed', stage: null, error });
  expect(runTask).toHaveBeenCalledOnce();
});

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

/** Starts a scan of two pages, whose second page stays in recognition until `finishScan`. */
async function startStalledScan() {
  const account = await createAccount(server);
  let finishPage = () => {};
  const runTask = vi
    .spyOn(workerPools.recognition, 'runTask')
    .mockResolvedValueOnce([])
    .mockReturnValueOnce(new Promise((resolve) => (finishPage = () => resolve([]))));
  const materialId = await sendMaterial(account, [buildPhoto([]), buildPhoto([])]);
  await expect.poll(() => runTask.mock.calls).toHaveLength(2);
  async function finishScan() {
    finishPage();
    await waitForMaterial(account, materialId);
  }
  return { account, materialId, finishScan };
}

test('syncs the stage and progress of a scan', async () => {
  const { account, finishScan } = await startStalledScan();

  const records = await pullRecords(account, 'materials');

  expect(records).toMatchObject([{ status: 'processing', stage: 'recognizing', progress: 0.5 }]);
  await finishScan();
});

test('makes a syllabus ready while a scan occupies text recognition', async () => {
  const { account, materialId, finishScan } = await startStalledScan();

  const syllabus = await uploadMaterial(await createAccount(server), ['Essay due March 3'], {
    kind: 'syllabus',
  });

  expect(syllabus).toMatchObject({ status: 'ready', deadlineCount: 1 });
  expect((await getMaterial(account, materialId)).status).toBe('processing');
  await finishScan();
});

test('retries a job whose parser process is killed', async () => {
  const account = await createAccount(server);
  const endlessFile = createEndlessFile();
  vi.spyOn(fileStore, 'withLocalFile').mockImplementationOnce((_key, readFile) =>
    readFile(endlessFile),
  );
  const materialId = await sendMaterial(account, [NOTES]);

  // Opening a named pipe for writing waits until the parser has opened it for reading.
  const pipe = await open(endlessFile, 'w');
  for (const workerProcess of workerProcesses) workerProcess.kill('SIGKILL');
  await waitForMaterial(account, materialId);
  await pipe.close();

  expect(await getPassages(account, materialId)).toMatchObject([{ text: NOTES }]);
});

test('fails with processing_failed after one run and three retries', async () => {
  const withLocalFile = vi.spyOn(fileStore, 'withLocalFile').mockRejectedValue(new Error('EIO'));

  const material = await uploadMaterial(await createAccount(server), [NOTES]);

  expect(material.error).toBe('processing_failed');
  expect(withLocalFile).toHaveBeenCalledTimes(4);
});

test('makes a failed material ready on retry', async () => {
  const account = await createAccount(server);
  vi.spyOn(fileStore, 'withLocalFile').mockRejectedValue(new Error('EIO'));
  const material = await uploadMaterial(account, [NOTES]);
  vi.restoreAllMocks();

  await account.request.post(`/materials/${material.id}/retry`).expect(200);

  expect(await waitForMaterial(account, material.id)).toMatchObject({
    status: 'ready',
    error: null,
  });
});
