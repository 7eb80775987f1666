import { readFile } from 'node:fs/promises';
import { checkState } from './support/checkState';
import { expect, test } from './support/fixtures';

test('acceptance 8: calendar sync creates, moves and removes an event', async ({
  app,
  account,
}) => {
  const listEvents = async () => (await app.getFakeState('deviceCalendar')).events;
  await account.create({ tier: 'premium' });
  await app.signIn(account);
  await app.pressButton('Settings');
  await app.getControl('switch', 'Calendar sync').click();
  await expect(app.getControl('switch', 'Calendar sync')).toBeChecked();
  await app.checkScreen('settings-premium');
  await app.pressButton('Back');

  await app.navigateTo('/item/new?date=2027-02-11');
  await app.fillField('Title', 'Lab report');
  await app.pressButton('Add item');
  await expect
    .poll(listEvents)
    .toMatchObject([{ title: 'Lab report · BIOL 110', start: '2027-02-12T04:59:00.000Z' }]);
  const { calendars, events } = await app.getFakeState('deviceCalendar');
  expect(calendars).toEqual([{ id: events[0].calendarId, title: 'Spring 2027' }]);

  await app.pressButton(/^Lab report · Assignment/);
  await app.pickDateOrTime(/^Due date/, '2027-02-13');
  await app.pressButton('Save');
  await expect
    .poll(listEvents)
    .toMatchObject([{ id: events[0].id, start: '2027-02-14T04:59:00.000Z' }]);

  await app.pressButton(/^Lab report · Assignment/);
  await app.pressButton('Delete item');
  await expect.poll(listEvents).toEqual([]);
});

test('export shares a zip of the account', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.pressButton('Settings');
  const download = app.page.waitForEvent('download');

  await app.pressButton(/^Export everything/);

  const zipText = await readFile(await (await download).path(), 'latin1');
  expect(zipText).toMatch(/^PK/);
  expect(zipText).toContain('calendar.ics');
});

test('deleting the account signs out and ends its sessions', async ({ app, account }) => {
  await account.create();
  await app.signIn(account);
  await app.pressButton('Settings');

  await app.pressButton('Delete account');
  await checkState(app, 'settings-delete-account', 'Delete your account?');
  await app.pressButton('Delete everything');

  await expect(app.getControl('button', 'Email me a code')).toBeVisible();
  await expect(account.sendRequest('GET', '/me')).rejects.toThrow('401');
});
