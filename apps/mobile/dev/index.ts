import { Platform } from 'react-native';
import { registerApp } from '../src/shell/registerApp';
import { DevMenu } from './menu/DevMenu';
import { createPreviewServices } from './previewServices';

registerApp(async () => {
  if (Platform.OS === 'web') return createPreviewServices();
  // Imported on demand, because native modules throw when a browser loads them.
  const { createPhoneServices } = await import('./phoneServices');
  return createPhoneServices();
}, DevMenu);
