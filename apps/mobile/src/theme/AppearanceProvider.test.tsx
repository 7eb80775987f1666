import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../services/ServicesContext';
import { AppearanceProvider, loadThemePreference } from './AppearanceProvider';
import { useAppearance } from './theme';

const services = { setSystemColorScheme: jest.fn() };

function renderAppearance(themePreference) {
  return renderHook(useAppearance, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <AppearanceProvider themePreference={themePreference}>{children}</AppearanceProvider>
      </ServicesContext>
    ),
  });
}

test('keeps the chosen theme when the root component mounts again', async () => {
  const themePreference = await loadThemePreference();
  const firstMount = await renderAppearance(themePreference);
  await act(() => firstMount.result.current.setPreference('dark'));
  await firstMount.unmount();

  const { result } = await renderAppearance(themePreference);

  expect(result.current.colorScheme).toBe('dark');
});

test('keeps the chosen theme after a restart', async () => {
  (await loadThemePreference()).set('dark');

  expect((await loadThemePreference()).get()).toBe('dark');
});
