import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { expoFiles, getFile } from './files.expo';
import { expoSharing } from './sharing.expo';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URL = 'https://api.example.com/file';

afterEach(() => expoFiles.deletePath('account'));

test('copies a picked file into directories that do not exist yet', async () => {
  await expoFiles.writeText('account/picked', 'Osmosis');

  await expoFiles.copyPickedFile(getFile('account/picked').uri, 'account/uploads/note/0');

  expect(await expoFiles.readText(getFile('account/uploads/note/0').uri)).toBe('Osmosis');
});

test('deletes a file or a whole directory', async () => {
  for (const path of ['file', 'directory/0', 'other/0'])
    await expoFiles.writeText(`account/${path}`, 'Osmosis');

  await expoFiles.deletePath('account/file');
  await expoFiles.deletePath('account/directory');

  expect(await expoFiles.listDirectory('account')).toEqual(['other']);
});

test('a download that is cut off leaves nothing at its path', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('Osm');
    throw new Error('The connection closed');
  });

  await expect(expoFiles.downloadFile(FILE_URL, 'account/notes.txt', {})).rejects.toThrow('closed');

  expect(await expoFiles.getSizeBytes('account/notes.txt')).toBe(0);
});

test('uploads with PUT and reports the sent share', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200 });
  const onProgress = jest.fn();

  await expoFiles.uploadFile('account/0', FILE_URL, { headers: {}, onProgress });
  const [, options] = upload.mock.lastCall;
  options.onProgress({ bytesSent: 16, totalBytes: 64 });

  expect(options.httpMethod).toBe('PUT');
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('opens a file with the share sheet on iOS and a VIEW intent on Android', async () => {
  await expoFiles.writeText('account/notes.txt', 'Osmosis');

  await expoSharing.openFile('account/notes.txt', 'text/plain');

  expect(Platform.OS === 'ios' ? shareAsync : startActivityAsync).toHaveBeenCalledTimes(1);
});
