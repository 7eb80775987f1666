import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/device';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';

const SEMESTER = buildSemester();
const CLASS_PATH = `/class/${SEMESTER.classes[0].id}`;

async function pasteNote(text: string) {
  await pressButtons(/^Paste/);
  await fillField('Text', text);
}

test('keeps a typed note when the disk is full', async () => {
  const { services } = await renderApp(`${CLASS_PATH}/upload`, { records: SEMESTER });
  services.files.state.update({ isDiskFull: true });
  await pasteNote('Osmosis moves water.');

  await pressButtons('Upload');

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
  await pressButtons('Upload');

  expect(createMaterial.mock.calls).toMatchObject([[{ body: { sizeBytes: 10 } }]]);
});

test('renders only the first of 200 photos', async () => {
  const { services } = await renderApp(`${CLASS_PATH}/upload`, { records: SEMESTER });
  const photo = { name: 'Board.png', mimeType: 'image/png', text: 'pixels' };
  services.pickers.state.update({ nextFiles: Array(200).fill(photo) });

  await pressButtons(/photos/i);

  expect(screen.getByText('200 photos')).toBeVisible();
  expect(screen.getAllByLabelText(/^Remove photo/).length).toBeLessThan(50);
});

test("Home's shortcut skips the choice of class when only one is active", async () => {
  await renderApp('/', { records: SEMESTER });
  await advanceTime();

  await pressButtons('Add material');

  expect(screen.getByRole('button', { name: 'Choose files' })).toBeVisible();
});

test('shows the progress of a single material', async () => {
  const { services } = await renderApp(`${CLASS_PATH}/upload`, {
    records: SEMESTER,
    routes: { 'POST /materials': () => ({}) },
  });
  services.files.state.update({ stalledProgress: 0.5 });
  await pasteNote('Osmosis moves water.');

  await pressButtons('Upload');
  await advanceTime();

  expect(screen.getByText('The Cat is on it')).toBeVisible();
});
