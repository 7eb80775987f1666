import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/device';
import { buildMaterial } from '../../../test/materials';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';

const SEMESTER = buildSemester();
const CLASS_PATH = `/class/${SEMESTER.classes[0].id}`;

async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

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

async function pasteNote(text: string) {
  await pressButton('Paste text');
  await fireEvent.changeText(screen.getAllByLabelText('Text').at(-1), text);
}

test('keeps a typed note when the disk is full', async () => {
  const { services } = await renderApp(`${CLASS_PATH}/upload`, { records: SEMESTER });
  services.files.state.update({ isDiskFull: true });
  await pasteNote('Osmosis moves water.');

  await pressButton('Upload');

  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Osmosis moves water.')).toBeOnTheScreen();
});

test('uploads the remaining note after an earlier draft is removed', async () => {
  const createMaterial = jest.fn(() => createErrorResponse(403, 'storage_limit_reached'));
  await renderApp(`${CLASS_PATH}/upload`, {
    records: SEMESTER,
    routes: { 'POST /materials': createMaterial },
  });
  await pasteNote('First');
  await pasteNote('The second');

  await fireEvent.press(screen.getAllByRole('button', { name: 'Remove Pasted text' })[0]);
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('The second');
  await pressButton('Upload');

  expect(createMaterial.mock.calls).toMatchObject([[{ body: { sizeBytes: 10 } }]]);
});

test('explains an encrypted file', async () => {
  await renderMaterial({ status: 'failed', error: 'file_encrypted' });

  expect(screen.getByText('This file has a password')).toBeOnTheScreen();
});

test('deletes a failed material only once its replacement is queued', async () => {
  const { server } = await renderMaterial({ status: 'failed', error: 'no_text' });
  await pressButton('Choose another file');
  await pasteNote('Osmosis moves water.');
  expect(server.listRecords('materials')).toHaveLength(1);

  await pressButton('Upload');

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

  await pressButton('Retry');

  expect(screen.getByText('Transcribing · 25%')).toBeOnTheScreen();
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

  await pressButton(/^1:10/);

  expect(services.player.state.get()).toEqual({
    uri: expect.stringContaining('partIndex=1'),
    startSec: 10,
  });
});

test('renames a material', async () => {
  const { server } = await renderMaterial({});
  await pressButton('More options');
  await pressButton('Rename');
  await advanceTime();

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Week 5');
  await pressButton('Save');

  expect(server.listRecords('materials')).toMatchObject([{ fileName: 'Week 5' }]);
});

test('signing out releases the microphone', async () => {
  const { services, sessionManager } = await renderApp(`${CLASS_PATH}/record`, {
    records: SEMESTER,
  });
  await pressButton('Start recording');
  expect(services.recorder.state.get().isCapturing).toBe(true);

  await act(() => sessionManager.signOut());
  await advanceTime();

  expect(services.recorder.state.get().isCapturing).toBe(false);
});
