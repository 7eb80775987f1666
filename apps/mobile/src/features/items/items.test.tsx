import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../test/accounts';
import { fillField, pressButtons, pressControl } from '../../../test/interactions';
import { buildItem, buildRecord, buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { items, studyBlocks } from '../../db/schema/planner';

/** Renders Home with one item, "Essay". */
async function renderHome({ tier = 'free', itemFields = {} } = {}) {
  const semester = buildSemester(2);
  const item = buildItem({ classId: semester.classes[0].id, ...itemFields });
  const device = await renderApp('/', {
    account: buildAccount(tier),
    records: { ...semester, items: [item] },
  });
  const listRows = (table = items) =>
    device.session.database.read((executor) => executor.select().from(table));
  return { ...device, semester, item, listRows };
}

async function renderEditor(options?: Parameters<typeof renderHome>[0]) {
  const context = await renderHome(options);
  await pressButtons(/^Essay/);
  return context;
}

test('a checked item shows its check, and then leaves Home', async () => {
  await renderHome();

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Mark Essay done' }));
  await advanceTime(100);
  expect(screen.getByRole('checkbox', { name: 'Mark Essay done' })).toBeChecked();

  await advanceTime();
  expect(screen.queryByRole('checkbox', { name: 'Mark Essay done' })).toBeNull();
});

test('Undo restores the status that a done item had', async () => {
  const { listRows } = await renderHome({ itemFields: { status: 'in_progress' } });
  await pressControl('checkbox', 'Mark Essay done');

  await pressButtons('Undo');

  expect(await listRows()).toMatchObject([{ status: 'in_progress' }]);
});

test('Undo restores a deleted item', async () => {
  const { item, listRows } = await renderEditor();
  await pressButtons('Delete item');
  expect(await listRows()).toEqual([]);

  await pressButtons('Undo');

  expect(await listRows()).toMatchObject([{ id: item.id, title: 'Essay' }]);
});

test('saving keeps a field that another device changed while the editor was open', async () => {
  const { item, server, session, listRows } = await renderEditor();
  await fillField('Title', 'Final essay');
  await server.pushChanges({
    items: [{ ...item, weightPct: 15, updatedAt: '2027-02-09T15:00:01.000Z' }],
  });
  await act(session.syncNow);
  await advanceTime();

  await pressButtons('Save');

  expect(await listRows()).toMatchObject([{ title: 'Final essay', weightPct: 15 }]);
});

test('a done item takes a score in points', async () => {
  const { listRows } = await renderEditor();

  await pressControl('tab', 'Done');
  await fillField('Your score', '18,5');
  await fillField('Out of', '20');
  await pressButtons('Save');

  expect(await listRows()).toMatchObject([
    { status: 'done', scoreEarned: 18.5, scorePossible: 20 },
  ]);
});

test('an invalid score does not block saving once its field is hidden', async () => {
  const { listRows } = await renderEditor();
  await pressControl('tab', 'Done');
  await fillField('Your score', 'A+');

  await pressControl('tab', 'In progress');
  await pressButtons('Save');

  expect(await listRows()).toMatchObject([{ status: 'in_progress', scoreEarned: null }]);
});

test.each([
  [3, 6],
  [4, 4],
])('an assignment of %d hours becomes an exam of %d hours', async (estHours, expectedHours) => {
  const { listRows } = await renderEditor({ itemFields: { estHours } });

  await pressControl('radio', 'Exam');
  await pressButtons('Save');

  expect(await listRows()).toMatchObject([{ type: 'exam', estHours: expectedHours }]);
});

test('an item that moves to another class takes its study blocks along', async () => {
  const { item, semester, session, listRows } = await renderEditor();
  const block = buildRecord({
    classId: item.classId,
    itemId: item.id,
    start: '2027-02-08T21:00:00.000Z',
    end: '2027-02-08T22:00:00.000Z',
    topicIds: [],
    status: 'done',
  });
  await act(() => session.writeRecords((writer) => writer.saveRecords('studyBlocks', [block])));

  await pressControl('checkbox', 'ECON 201');
  await pressButtons('Save');

  expect(await listRows(studyBlocks)).toMatchObject([{ classId: semester.classes[1].id }]);
});

test('the reminders field opens the upgrade sheet on the free tier', async () => {
  const { session } = await renderEditor();

  await pressButtons('Reminders, 1 day before');

  expect(session.store.getState().upgrade.reason).toBe('reminders');
});

test('a premium student adds a reminder to the defaults', async () => {
  const { listRows } = await renderHome({ tier: 'premium' });
  await pressButtons(/^Essay · Assignment/);

  await pressButtons('Reminders, 3 days and 1 day before');
  await pressControl('checkbox', '2 hours');
  await pressButtons('Done', 'Save');

  expect(await listRows()).toMatchObject([{ reminderOffsetsMin: [120, 1440, 4320] }]);
});

test('granting the permission from the banner schedules the reminders', async () => {
  const { services } = await renderHome();

  await pressButtons('Turn on');

  expect(services.notifications.state.get().scheduled).toMatchObject([{ title: 'Essay' }]);
});

test('tapping a reminder opens its item', async () => {
  const { item, services } = await renderHome();

  await act(() => services.notifications.tapReminder(item.id));
  await advanceTime();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
});

test('Undo removes an item that was just added', async () => {
  const { server } = await renderApp('/item/new');
  await fillField('Title', 'Essay');
  await pressButtons('Add item');

  await pressButtons('Undo');

  expect(server.listRecords('items')).toEqual([]);
});
