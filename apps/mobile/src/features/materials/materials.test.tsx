import { act, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../test/accounts';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildMaterial } from '../../../test/materials';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { openCitation } from './openCitation';

const SEMESTER = buildSemester();

async function renderMaterial(fields: object, content = { passages: [], parts: [] }) {
  const material = buildMaterial({ classId: SEMESTER.classes[0].id, ...fields });
  const device = await renderApp(`/material/${material.id}`, {
    records: { ...SEMESTER, materials: [material] },
    routes: { [`GET /materials/${material.id}/passages`]: () => content },
  });
  const updateOnServer = (changes: object) =>
    device.server.pushChanges({
      materials: [{ ...material, ...changes, updatedAt: '2027-03-01T00:00:00.000Z' }],
    });
  return { ...device, material, updateOnServer };
}

test('explains an encrypted file', async () => {
  await renderMaterial({ status: 'failed', error: 'file_encrypted' });

  expect(screen.getByText('This file has a password')).toBeOnTheScreen();
});

test('deletes a failed material only once its replacement is queued', async () => {
  const { server } = await renderMaterial({ status: 'failed', error: 'no_text' });
  await pressButtons('Choose another file');
  await pressButtons('Paste text');
  await fillField('Text', 'Osmosis moves water.');
  expect(server.listRecords('materials')).toHaveLength(1);

  await pressButtons('Upload');

  expect(server.listRecords('materials')).toEqual([]);
});

test('Retry resumes a recording that had no transcription endpoint', async () => {
  const { routes, material, updateOnServer } = await renderMaterial({
    kind: 'recording',
    status: 'failed',
    error: 'transcription_unavailable',
  });
  routes[`POST /materials/${material.id}/retry`] = () =>
    updateOnServer({ status: 'processing', stage: 'transcribing', progress: 0.25 });

  await pressButtons('Retry');

  expect(screen.getByText('Transcribing · 25%')).toBeOnTheScreen();
});

test('offers no Retry for a recording while the server cannot transcribe', async () => {
  const material = buildMaterial({
    classId: SEMESTER.classes[0].id,
    kind: 'recording',
    status: 'failed',
    error: 'transcription_unavailable',
  });

  await renderApp(`/material/${material.id}`, {
    account: buildAccount('free', { capabilities: { engine: 'extractive', transcription: false } }),
    records: { ...SEMESTER, materials: [material] },
  });

  expect(screen.getByText('Audio saved, no transcript yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a push shows the result of a job', async () => {
  const { services, updateOnServer } = await renderMaterial({ status: 'uploading' });
  await updateOnServer({ status: 'failed', error: 'no_text' });

  services.push.emitJobDone();
  await advanceTime();

  expect(screen.getByText('No words found')).toBeOnTheScreen();
});

test('plays a transcript line from its position in the part that holds it', async () => {
  const block = {
    type: 'paragraph',
    text: 'After the break',
    boldTerms: [],
    location: { kind: 'time', value: 70 },
  };
  const { services } = await renderMaterial(
    { kind: 'recording', durationSec: 120, partCount: 2 },
    {
      passages: [{ id: 'passage', blocks: [block] }],
      parts: [0, 1].map((partIndex) => ({ partIndex, durationSec: 60, sizeBytes: 1 })),
    },
  );

  await pressButtons(/^1:10/);

  expect(services.player.state.get()).toEqual({
    uri: expect.stringContaining('partIndex=1'),
    startSec: 10,
  });
});

test('renames a material', async () => {
  const { server } = await renderMaterial({});
  await pressButtons('More options');
  await pressButtons('Rename');
  await advanceTime();

  await fillField('Name', 'Week 5');
  await pressButtons('Save');

  expect(server.listRecords('materials')).toMatchObject([{ fileName: 'Week 5' }]);
});

test('a recording can be made into flashcards', async () => {
  await renderMaterial(
    { kind: 'recording', durationSec: 60 },
    { passages: [], parts: [{ partIndex: 0, durationSec: 60, sizeBytes: 1 }] },
  );
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Make flashcards' })).toBeEnabled();
});

test('quotes a citation offline when its material has never been opened', async () => {
  const material = buildMaterial({ classId: SEMESTER.classes[0].id });
  const { services } = await renderApp('/', { records: { ...SEMESTER, materials: [material] } });
  await act(async () => services.connectivity.state.update({ isOnline: false }));

  await act(async () =>
    openCitation({ materialId: material.id, passageId: 'passage', snippet: 'Water moves.' }),
  );
  await advanceTime();

  expect(screen.getByText('“Water moves.”')).toBeVisible();
});
