import { AFTER_FIRST_UNLOCK, setItemAsync } from 'expo-secure-store';
import { expoSecureStore } from './secureStore.expo';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

test('stores an item so that it stays readable while the phone is locked', async () => {
  await expoSecureStore.setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: AFTER_FIRST_UNLOCK,
  });
});
