import { readApiUrl } from './src/services/apiUrl';
import { createExpoServices } from './src/services/expoServices';
import { registerApp } from './src/shell/registerApp';

registerApp(() => Promise.resolve(createExpoServices(readApiUrl(process.env.EXPO_PUBLIC_API_URL))));
