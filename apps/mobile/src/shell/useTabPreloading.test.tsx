import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../test/renderApp';

jest.unmock('./useTabPreloading');

test('renders the other tabs behind Home', async () => {
  await renderApp('/');

  await advanceTime(5000);

  expect(
    screen.getByRole('heading', { name: 'Progress', includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
