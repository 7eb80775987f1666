import { act, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../test/accounts';
import { fillField, pressButtons, pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { MINUTE_MS } from '../../lib/time';
import { savePreferences } from './preferences';

async function renderHomeInTimeZone(timeZone: string) {
  const device = await renderApp('/');
  device.services.system.state.update({ timeZone });
  await advanceTime(MINUTE_MS);
  await advanceTime();
  return device;
}

test('signing out warns about unsynced changes', async () => {
  const { session, services } = await renderApp('/settings');
  await act(async () => {
    services.connectivity.state.update({ isOnline: false });
    await session.writeRecords((writer) => savePreferences(writer, session.userId, {}));
  });

  await pressButtons('Sign out');

  expect(screen.getByText(/only on this phone: 1 change\./)).toBeOnTheScreen();
});

test('calendar sync opens the upgrade sheet on the free tier', async () => {
  await renderApp('/settings');

  await pressControl('switch', 'Calendar sync');

  expect(screen.getByText('One calendar for it all')).toBeOnTheScreen();
});

test('saves the default reminders of exams', async () => {
  const { server } = await renderApp('/settings', { account: buildAccount('premium') });
  await pressButtons(/^Exams/);

  await pressControl('checkbox', /^3 days$/);

  expect(server.listRecords('preferences')).toMatchObject([
    { reminderOffsetsMin: null, examReminderOffsetsMin: [120, 1440] },
  ]);
});

test('a password that fails to save stays in its field', async () => {
  await renderApp('/settings', {
    routes: { 'PUT /me/password': () => Promise.reject(new Error()) },
  });
  await pressButtons(/^Password/);
  await fillField('New password', 'correct horse');

  await pressButtons('Save');

  expect(screen.getByText(/^Can’t reach Syllacat\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('correct horse');
});

test('Home offers the time zone of the device', async () => {
  const { routes, server } = await renderHomeInTimeZone('America/Chicago');
  routes['PATCH /me'] = ({ body }) => (server.account = { ...server.account, ...body });
  await pressButtons('Review');

  await pressButtons('Use Chicago time');

  expect(server.account.timeZone).toBe('America/Chicago');
});

test('Home stops offering a time zone that was declined', async () => {
  await renderHomeInTimeZone('America/Chicago');
  await pressButtons('Review');

  await pressButtons('Keep New York time');

  expect(screen.queryByText('New time zone?')).toBeNull();
});

test('the reminder settings offer to turn notifications on', async () => {
  const { services } = await renderApp('/settings');

  await pressButtons('Turn on');

  expect(services.notifications.state.get().permission).toBe('granted');
});
