import { screen } from '@testing-library/react-native';
import { fillField, pressButtons } from '../../../test/interactions';
import { buildSemester } from '../../../test/records';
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
