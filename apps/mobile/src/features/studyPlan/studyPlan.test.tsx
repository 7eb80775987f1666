import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../test/accounts';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildItem, buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { MINUTE_MS } from '../../lib/time';

/** Today's block runs from 4:00 to 5:00 PM, which is 21:00 to 22:00 in UTC. */
async function renderPlan(tier = 'premium') {
  const semester = buildSemester();
  const essay = buildItem({ classId: semester.classes[0].id });
  const device = await renderApp('/study-plan', {
    account: buildAccount(tier),
    records: { ...semester, items: [essay] },
  });
  return { ...device, essay };
}

async function setTime({ services }, time: string) {
  services.system.state.update({ clockOffsetMs: Date.parse(time) - Date.now() });
  await advanceTime(MINUTE_MS);
}

test('is locked on the free tier', async () => {
  await renderPlan('free');

  expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
});

test('a block stays in place while its time is running', async () => {
  await setTime(await renderPlan(), '2027-02-09T21:40:00.000Z');

  expect(screen.getByText(/^4:00 – 5:00 PM/)).toBeOnTheScreen();
});

test('a missed block is planned again', async () => {
  await setTime(await renderPlan(), '2027-02-09T22:05:00.000Z');

  expect(screen.getByText(/^5:15 – 6:15 PM/)).toBeOnTheScreen();
});

test('Rebuild plans from the current time', async () => {
  await setTime(await renderPlan(), '2027-02-09T21:40:00.000Z');

  await pressButtons('Rebuild');

  expect(screen.getByText(/^4:45 – 5:45 PM/)).toBeOnTheScreen();
});

test('the plan follows a change to an item', async () => {
  const { session, essay } = await renderPlan();

  void session.writeRecords((writer) => writer.updateRecord('items', essay.id, { estHours: 5 }));
  await advanceTime();

  expect(screen.getByText('5 h scheduled')).toBeOnTheScreen();
});

test('a skipped block syncs', async () => {
  const { server, essay } = await renderPlan();
  await pressButtons(/^Essay · 4:00/);

  await pressButtons('Skip this block');

  expect(server.listRecords('studyBlocks')).toMatchObject([
    { itemId: essay.id, status: 'skipped' },
  ]);
});

test('Undo returns a done block to the plan', async () => {
  const { server } = await renderPlan();
  await pressButtons(/^Essay · 4:00/, 'Mark done');

  await pressButtons('Undo');

  expect(screen.getByText(/^4:00 – 5:00 PM/)).toBeOnTheScreen();
  expect(server.listRecords('studyBlocks')).toEqual([]);
});

test('moving a block to another day through its menu leaves today empty', async () => {
  const { server } = await renderPlan();
  await pressButtons(/^Essay · 4:00/, 'Move to another time');
  await advanceTime();
  await pressButtons(/^Day/);
  await fillField('YYYY-MM-DD', '2027-02-12');
  await pressButtons('Set date');

  await pressButtons('Move block');

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  expect(server.listRecords('studyBlocks')).toMatchObject([{ start: '2027-02-12T21:00:00.000Z' }]);
});

test('an item that does not fit opens from the study hours', async () => {
  const { session, essay } = await renderPlan();
  void session.writeRecords((writer) => writer.updateRecord('items', essay.id, { estHours: 40 }));
  await advanceTime();
  await pressButtons('Add hours');

  await pressButtons(/^Essay, Due/);

  expect(screen.getByLabelText('Estimated hours')).toHaveDisplayValue('40');
});

test('Undo restores the logged time of a block that was marked not done', async () => {
  const { server } = await renderPlan();
  await pressButtons(/^Essay · 4:00/, 'Mark done', /^Essay · Done/, 'Mark not done');

  await pressButtons('Undo');

  expect(server.listRecords('studyBlocks')).toMatchObject([{ status: 'done' }]);
});

test('a block whose timer is running cannot also be marked done', async () => {
  await renderPlan();
  await pressButtons(/^Essay · 4:00/, 'Start', 'Close');

  await pressButtons(/^Essay · 4:00/);

  expect(screen.getByRole('button', { name: 'Open timer' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
});

test('VoiceOver treats the day strip as a tab bar', async () => {
  await renderPlan();

  const [dayStrip] = screen.container.queryAll(({ props }) => props.horizontal);

  expect(dayStrip).toHaveProp('accessibilityRole', 'tabbar');
});
