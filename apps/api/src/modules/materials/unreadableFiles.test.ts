import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { createAccount } from '../../../test/accounts';
import { buildM4a } from '../../../test/audioFiles';
import { buildContentTypes, buildDocx, buildPptx } from '../../../test/officeFiles';
import { buildPdf, buildPhoto } from '../../../test/pageFiles';
import { startTestServer } from '../../../test/testServer';
import { NOTES, uploadMaterial } from '../../../test/uploads';
import { createZipStream } from '../export/zipStream';

const server = await startTestServer();
const { workerPools } = server.dependencies;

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
