import { render } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import { keepOutOfBackups } from './backups.ts';
import { files } from './files.ts';
import { NativePdfView } from './native-pdf-view.tsx';
import { pickers } from './pickers.ts';

// expo-file-system brings its own file system for Jest, in memory.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

test('only iOS is asked to leave the documents folder out of its backups', async () => {
  await keepOutOfBackups();
  const excluded = BlobUtil.ios.excludeFromBackupKey.mock.calls.map(([path]) => `file://${path}`);
  expect(excluded).toEqual(Platform.OS === 'ios' ? [Paths.document.uri] : []);
});

test('a written file is replaced, shown and shared under its name, until its folder is removed', async () => {
  const place = { folder: 'licence', name: 'Licence.pdf' };
  expect(await files.open(place)).toBeUndefined();
  await files.write(place, Uint8Array.of(1));
  await files.write(place, Uint8Array.of(1, 2, 3));
  const { uri, sizeBytes } = await files.open(place);
  expect([sizeBytes, await files.folders()]).toEqual([3, ['licence']]);

  const onError = jest.fn();
  await render(<NativePdfView uri={uri} onError={onError} />);
  expect(Pdf.mock.lastCall[0]).toMatchObject({ source: { uri }, onError });
  await files.share(place, 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Licence\.pdf$/), {
    mimeType: 'application/pdf',
  });

  await files.remove('licence');
  await files.remove('licence');
  expect(await files.open(place)).toBeUndefined();
});

test('a kept photo outlives the cache that it was picked into, and a move of the app’s folder', async () => {
  const cache = new Directory(Paths.cache, 'picker');
  cache.create();
  const photo = new File(cache, 'a.jpg');
  await photo.write('photo');
  const place = { folder: 'report', name: 'a.jpg' };
  await files.keep(place, { uri: photo.uri });

  pickers.forgetUser();
  expect(photo.exists).toBe(false);
  const { uri } = await files.open(place);
  expect(uri).toContain(Paths.document.uri);

  const moved = new Directory(Paths.document, 'after-update');
  moved.create();
  await new Directory(Paths.document, 'kept').move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  expect(await new File((await files.open(place)).uri).text()).toBe('photo');
});
