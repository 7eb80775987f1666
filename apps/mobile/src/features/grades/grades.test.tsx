import { act, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildItem, buildSemester } from '../../../test/records';
import { advanceTime, renderApp } from '../../../test/renderApp';

const semester = buildSemester();
const classId = semester.classes[0].id;

function renderGrades(itemFields = {}) {
  return renderApp(`/class/${classId}/grades`, {
    records: { ...semester, items: [buildItem({ classId, ...itemFields })] },
  });
}

async function openScoreSheet() {
  const device = await renderGrades();
  await pressButtons(/^Essay/);
  return device;
}

test('a score marks its item done', async () => {
  const { server } = await openScoreSheet();

  await fillField('Your score', '88');
  await pressButtons('Save');

  expect(server.listRecords('items')).toMatchObject([{ scoreEarned: 88, status: 'done' }]);
});

test('a weight alone leaves its item open', async () => {
  const { server } = await openScoreSheet();

  await fillField('Weight (% of grade)', '25');
  await pressButtons('Save');

  expect(server.listRecords('items')).toMatchObject([{ weightPct: 25, status: 'todo' }]);
});

test('a score without a weight gives an average instead of a grade', async () => {
  await openScoreSheet();

  await fillField('Your score', '88');
  await pressButtons('Save');

  expect(screen.getByText('BIOL 110 · Average score')).toBeOnTheScreen();
});

test('the target grade follows a change from another device', async () => {
  const { server, session } = await renderGrades({ weightPct: 100 });
  await pressButtons('Raise the target');
  const updatedAt = '2027-02-09T16:00:00.000Z';
  await server.pushChanges({
    classes: [{ ...semester.classes[0], targetGradePct: 75, updatedAt }],
  });

  await act(session.syncNow);
  await advanceTime();

  expect(screen.getByText('You need 75%')).toBeOnTheScreen();
});

test('a failed write restores the stored target grade', async () => {
  const { session } = await renderGrades({ weightPct: 100 });
  await session.database.read((executor) => executor.run(sql`pragma query_only = on`));

  await pressButtons('Raise the target');

  expect(screen.getByText('You need 90%')).toBeOnTheScreen();
});
