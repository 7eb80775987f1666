import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { getFile } from './files.expo';
import type { Sharing } from './sharing';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const expoSharing: Sharing = {
  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
  async openFile(path, mimeType) {
    // iOS lists the apps that can show a file in its share sheet.
    if (Platform.OS === 'ios') return expoSharing.shareFile(path, mimeType);
    await startActivityAsync('android.intent.action.VIEW', {
      data: getFile(path).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
