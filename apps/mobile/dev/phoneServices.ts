import Constants from 'expo-constants';
import { createExpoServices } from '../src/services/expoServices';
import type { Services } from '../src/services/services';
import { createFakeBilling } from './billing.fake';
import { DEV_API_PORT } from './devApi';
import { createMemoryStorage } from './fakeState';
import { createFakePush } from './push.fake';

export function createPhoneServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const services = createExpoServices(`http://${hostname}:${DEV_API_PORT}`);
  return {
    ...services,
    billing: createFakeBilling(createMemoryStorage(), services.getCurrentTime),
    push: createFakePush(),
  };
}
