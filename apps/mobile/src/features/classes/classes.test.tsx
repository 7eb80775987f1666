import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../../test/renderApp';

test('shows the error beside an empty class name', async () => {
  await renderApp('/class/new');

  await fireEvent.press(screen.getByRole('button', { name: 'Add class' }));

  expect(await screen.findByText('Give your class a name.')).toBeVisible();
});

test('asks before leaving a class form with changes', async () => {
  await renderApp('/class/new');
  await fireEvent.changeText(screen.getByLabelText('Class name'), 'Chemistry');

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
