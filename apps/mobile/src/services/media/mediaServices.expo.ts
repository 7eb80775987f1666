import type { MediaServices } from './mediaServices';

export function createExpoMediaServices(): MediaServices {
  return {};
}
