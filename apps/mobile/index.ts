import Constants from 'expo-constants';
import { readApiUrl } from './src/services/apiUrl';
import { createExpoServices } from './src/services/expoServices';
import { registerApp } from './src/shell/registerApp';

registerApp(() =>
  Promise.resolve(createExpoServices(readApiUrl(Constants.expoConfig?.extra?.apiUrl))),
);
