import { screen } from '@testing-library/react-native';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildItem, buildSemester } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

async function openScoreSheet() {
  const semester = buildSemester();
  const classId = semester.classes[0].id;
  const device = await renderApp(`/class/${classId}/grades`, {
    records: { ...semester, items: [buildItem({ classId })] },
  });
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
