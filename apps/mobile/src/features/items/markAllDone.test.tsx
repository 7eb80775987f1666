import { screen } from '@testing-library/react-native';
import { pressButtons } from '../../../test/interactions';
import { buildItem, buildSemester } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

const semester = buildSemester(2);
const [biology, economics] = semester.classes;
const dueAt = '2027-02-06T04:59:00.000Z';
const ITEMS = [
  buildItem({ classId: biology.id, title: 'Lab 1', dueAt }),
  buildItem({ classId: biology.id, title: 'Lab 2', dueAt, status: 'in_progress' }),
  buildItem({ classId: economics.id, title: 'Graphs', dueAt }),
  buildItem({ classId: biology.id, title: 'Upcoming' }),
];
const OVERDUE_PATH = '/calendar?view=agenda&group=overdue';

async function renderItems(path: string) {
  const { server } = await renderApp(path, { records: { ...semester, items: ITEMS } });
  return {
    listTitles: (expectedStatus: string) =>
      server
        .listRecords('items')
        .filter(({ status }) => status === expectedStatus)
        .map(({ title }) => title)
        .sort(),
  };
}

test('the calendar marks the overdue items of every class done', async () => {
  const { listTitles } = await renderItems(OVERDUE_PATH);

  await pressButtons('Mark all done');

  expect(listTitles('done')).toEqual(['Graphs', 'Lab 1', 'Lab 2']);
});

test('a class marks only its own overdue items done', async () => {
  const { listTitles } = await renderItems(`/class/${biology.id}`);

  await pressButtons('Mark all done');

  expect(listTitles('done')).toEqual(['Lab 1', 'Lab 2']);
});

test('Undo restores the status that each item had', async () => {
  const { listTitles } = await renderItems(OVERDUE_PATH);
  await pressButtons('Mark all done');

  await pressButtons('Undo');

  expect([listTitles('done'), listTitles('in_progress')]).toEqual([[], ['Lab 2']]);
});

test('a read-only class does not offer it', async () => {
  const classes = [{ ...biology, isActive: false }, economics];
  await renderApp(`/class/${biology.id}`, { records: { ...semester, classes, items: ITEMS } });

  expect(screen.getByText('Lab 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark all done' })).toBeNull();
});
