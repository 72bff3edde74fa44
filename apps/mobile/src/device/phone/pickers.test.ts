import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { pickers } from './pickers.ts';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

test('a picked document is sent from its place on disk', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.pdf', name: 'Lease.pdf', size: 9 }],
  });
  const [file] = await pickers.pick('files', 5);
  const append = jest.fn();
  file.appendTo({ append });
  expect(append).toHaveBeenCalledWith(
    'file',
    expect.objectContaining({ uri: 'file:///a.pdf', name: 'Lease.pdf', type: expect.any(String) }),
  );
});

test('backing out gives no files', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.pick('gallery', 3)).toEqual([]);
});

test('the camera does not open without permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  expect(await pickers.pick('camera', 1)).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///a.jpg', fileName: null }] }, ['photo.jpg']],
  [{ code: 'ERR_FAILED', message: 'Failed' }, []],
  [null, []],
])('what the camera left behind a killed app is recovered (%#)', async (pending, names) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(pending);
  expect((await pickers.recover()).map(({ name }) => name)).toEqual(names);
});

test('a photo is shrunk as it is decoded, and its memory is given back', async () => {
  const saved = { uri: 'file:///cache/small.jpg', width: 2048, height: 1536 };
  const image = { ...saved, saveAsync: async () => saved, release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  const manipulate = jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);

  expect(await pickers.shrink({ uri: 'file:///a.heic' })).toMatchObject({ uri: saved.uri });
  expect(manipulate).toHaveBeenCalledWith('file:///a.heic', { maxWidth: 2048, maxHeight: 2048 });
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('a long screenshot is decoded again at a legible width, and keeps its transparency', async () => {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/long.png' }));
  const manipulate = jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue({
    renderAsync: async () => ({ width: 256, height: 2048, saveAsync, release() {} }),
    release() {},
  });
  await pickers.shrink({ uri: 'file:///a.png' });
  expect(manipulate).toHaveBeenLastCalledWith('file:///a.png', { maxWidth: 8640, maxHeight: 8640 });
  expect(saveAsync.mock.calls).toMatchObject([[{ format: 'png' }]]);
});
