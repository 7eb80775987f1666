import { act, screen } from '@testing-library/react-native';
import { pressButtons } from '../../../test/interactions';
import { buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { insertRecording } from './recordingParts';

function renderRecorder() {
  const records = buildSemester();
  return renderApp(`/class/${records.classes[0].id}/record`, { records });
}

test('offers the system settings when the microphone is blocked', async () => {
  const { services } = await renderRecorder();
  services.recorder.state.update({ dialogResult: 'blocked' });

  await pressButtons('Start recording');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('Home states no duration for a capture that is not recovered yet', async () => {
  const records = buildSemester();
  const { session } = await renderApp('/', { records });

  await act(() => insertRecording(session, records.classes[0].id, 'capture.aac'));
  await advanceTime();

  expect(screen.getByText('Getting your audio back…')).toBeVisible();
});

test('signing out releases the microphone', async () => {
  const { services, sessionManager } = await renderRecorder();
  await pressButtons('Start recording');
  expect(services.recorder.state.get().isCapturing).toBe(true);

  await act(() => sessionManager.signOut());
  await advanceTime();

  expect(services.recorder.state.get().isCapturing).toBe(false);
});
