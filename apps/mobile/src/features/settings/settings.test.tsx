import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildAccount } from '../../../test/accounts';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { MINUTE_MS } from '../../lib/time';
import { savePreferences } from './preferences';

async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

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

  await pressControl('Sign out');

  expect(screen.getByText(/only on this phone: 1 change\./)).toBeOnTheScreen();
});

test('calendar sync opens the upgrade sheet on the free tier', async () => {
  await renderApp('/settings');

  await pressControl('Calendar sync', 'switch');

  expect(screen.getByText('One calendar for it all')).toBeOnTheScreen();
});

test('saves the default reminders of exams', async () => {
  const { server } = await renderApp('/settings', { account: buildAccount('premium') });
  await pressControl(/^Exams/);

  await pressControl(/^3 days$/, 'checkbox');

  expect(server.listRecords('preferences')).toMatchObject([
    { reminderOffsetsMin: null, examReminderOffsetsMin: [120, 1440] },
  ]);
});

test('a password that fails to save stays in its field', async () => {
  await renderApp('/settings', {
    routes: { 'PUT /me/password': () => Promise.reject(new Error()) },
  });
  await pressControl(/^Password/);
  await fireEvent.changeText(screen.getByLabelText('New password'), 'correct horse');

  await pressControl('Save');

  expect(screen.getByText(/^Can’t reach Syllacat\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('correct horse');
});

test('renames the term', async () => {
  const { server } = await renderApp('/settings/term');
  await fireEvent.changeText(screen.getByLabelText('Term name'), 'Lent');

  await pressControl('Save');

  expect(server.listRecords('terms')).toMatchObject([{ name: 'Lent' }]);
});

test('a new term can keep the current classes active', async () => {
  const { server } = await renderApp('/settings/new-term');
  await pressControl('Start term');

  await pressControl('Keep them active');

  expect(server.listRecords('terms')).toMatchObject([
    { name: 'Spring 2027' },
    { name: 'Summer 2027' },
  ]);
  expect(server.listRecords('classes')).toMatchObject([{ isActive: true }]);
});

test('Home offers the time zone of the device', async () => {
  const { routes, server } = await renderHomeInTimeZone('America/Chicago');
  routes['PATCH /me'] = ({ body }) => (server.account = { ...server.account, ...body });
  await pressControl('Review');

  await pressControl('Use Chicago time');

  expect(server.account.timeZone).toBe('America/Chicago');
});

test('Home stops offering a time zone that was declined', async () => {
  await renderHomeInTimeZone('America/Chicago');
  await pressControl('Review');

  await pressControl('Keep New York time');

  expect(screen.queryByText('New time zone?')).toBeNull();
});
