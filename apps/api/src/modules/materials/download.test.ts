import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAccount } from '../../../test/accounts';
import { buildPdf } from '../../../test/pageFiles';
import { startTestServer } from '../../../test/testServer';
import { downloadPart, NOTES, uploadMaterial } from '../../../test/uploads';

const server = await startTestServer();

test('returns the uploaded bytes as an attachment', async () => {
  const account = await createAccount(server);
  const pdf = await buildPdf([NOTES]);
  const material = await uploadMaterial(account, [pdf]);

  const response = await downloadPart(account, material.id);

  expect(response.body).toEqual(pdf);
  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment',
  });
});

test('returns a file of many chunks unchanged', async () => {
  const account = await createAccount(server);
  const content = Buffer.concat([await buildPdf([NOTES]), randomBytes(900_000)]);
  const material = await uploadMaterial(account, [content]);

  const response = await downloadPart(account, material.id);

  expect(content.equals(response.body)).toBe(true);
});

test('returns a byte range', async () => {
  const account = await createAccount(server);
  const material = await uploadMaterial(account, [NOTES]);

  const response = await downloadPart(account, material.id).set('Range', 'bytes=6-9').expect(206);

  expect(response.body.toString()).toBe('rise');
});
