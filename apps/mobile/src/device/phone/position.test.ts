import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { position } from './position.ts';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

test('a fix comes with its accuracy and its age', async () => {
  const point = { latitude: 25.2, longitude: 55.3 };
  jest
    .mocked(getCurrentPositionAsync)
    .mockResolvedValue({ coords: { ...point, accuracy: 12 }, timestamp: Date.now() - 3000 });
  expect(await position.read()).toEqual({
    status: 'found',
    point,
    accuracyMetres: 12,
    ageMs: 3000,
  });
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a refused permission is told apart from location being switched off', async () => {
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });
  expect(await position.read()).toEqual({ status: 'denied' });
  jest
    .mocked(getCurrentPositionAsync)
    .mockRejectedValue(new Error('Location services are disabled'));
  expect(await position.read()).toEqual({ status: 'unavailable' });
});

test('reading only if allowed asks neither for permission nor to switch location on', async () => {
  jest.clearAllMocks();
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });
  expect(await position.readIfAllowed()).toEqual({ status: 'denied' });
  await position.readIfAllowed();
  expect(jest.mocked(getCurrentPositionAsync).mock.calls).toEqual([
    [{ accuracy: 4, mayShowUserSettingsDialog: false }],
  ]);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a fix that never comes is given up after ten seconds', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
  const reading = position.read();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await reading).toEqual({ status: 'unavailable' });
});
