import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { startDevice } from '../../test/device';
import { buildItem, buildSemester } from '../../test/records';
import { AppProviders } from './AppProviders';
import { prefetchHome } from './prefetchHome';

test('Home shows its items without waiting for another query', async () => {
  const semester = buildSemester();
  const items = [buildItem({ classId: semester.classes[0].id })];
  const device = await startDevice({ records: { ...semester, items } });
  const startTime = device.services.getCurrentTime();
  device.services.getCurrentTime = () => startTime;
  await prefetchHome(device.session);
  const databaseLock = Promise.withResolvers();
  void device.session.database.read(() => databaseLock.promise);

  await renderRouter('./app', {
    wrapper: ({ children }) => <AppProviders {...device}>{children}</AppProviders>,
  });
  const checkbox = screen.queryByRole('checkbox', { name: 'Mark Essay done' });
  await screen.unmount();
  databaseLock.resolve();

  expect(checkbox).not.toBeNull();
});
