import { screen } from '@testing-library/react-native';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildItem, buildSemester } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

test('shows the error beside an empty class name', async () => {
  await renderApp('/class/new');

  await pressButtons('Add class');

  expect(screen.getByText('Give your class a name.')).toBeVisible();
});

test('asks before leaving a class form with changes', async () => {
  await renderApp('/class/new');
  await fillField('Class name', 'Chemistry');

  await pressButtons('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps asking for the active classes after the lapse prompt is dismissed', async () => {
  await renderApp('/classes', { records: buildSemester(3) });
  await pressButtons('Not now');

  await pressButtons('Choose');

  expect(screen.getByText('Your plan covers 2 classes. Uncheck 1.')).toBeOnTheScreen();
});

test('reports an invalid meeting time, which may be off the screen', async () => {
  await renderApp('/class/new');

  await pressButtons('Add meeting time', 'Add class');

  expect(screen.getByText('Check your meeting times.')).toBeOnTheScreen();
});

test("a class's card counts its overdue and upcoming items", async () => {
  const semester = buildSemester();
  const classId = semester.classes[0].id;
  const dueAt = '2027-02-06T04:59:00.000Z';
  const items = [{}, { dueAt }, { dueAt, status: 'done' }].map((fields) =>
    buildItem({ classId, ...fields }),
  );

  await renderApp('/classes', { records: { ...semester, items } });

  expect(screen.getByText('1 overdue · 1 upcoming')).toBeOnTheScreen();
});
