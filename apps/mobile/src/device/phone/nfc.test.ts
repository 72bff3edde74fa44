import { Platform } from 'react-native';
import NfcManager, { NfcError } from 'react-native-nfc-manager';
import { nfc } from './nfc.ts';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  NfcError: jest.requireActual(
    '../../../../../node_modules/react-native-nfc-manager/src/NfcError.ts',
  ),
  NfcAdapter: { FLAG_READER_NFC_A: 0x1, FLAG_READER_SKIP_NDEF_CHECK: 0x80 },
  NfcEvents: { StateChanged: 'NfcManagerStateChanged' },
  NfcTech: { IsoDep: 'IsoDep' },
  default: {
    isSupported: jest.fn(async () => true),
    isEnabled: jest.fn(async () => true),
    start: jest.fn(async () => {}),
    setEventListener: jest.fn(),
    requestTechnology: jest.fn(async () => 'IsoDep'),
    cancelTechnologyRequest: jest.fn(async () => {}),
    isoDepHandler: { transceive: jest.fn() },
  },
}));

const manager = jest.mocked(NfcManager);
const nextState = () => new Promise((resolve) => nfc.watch(resolve));

test('NFC is on only when the phone has it and it is switched on', async () => {
  manager.isSupported.mockResolvedValueOnce(false);
  expect(await nextState()).toBe(false);
  expect(manager.start.mock.calls).toHaveLength(0);
  manager.isEnabled.mockResolvedValueOnce(false);
  expect(await nextState()).toBe(false);
  expect(await nextState()).toBe(true);
  expect(manager.start.mock.calls).toHaveLength(1);
  expect(manager.setEventListener.mock.calls).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('bytes pass both ways unchanged, and a lost card rejects', async () => {
  const { transceive: native } = manager.isoDepHandler;
  const transceive = await nfc.connect('Hold the card');
  native.mockResolvedValueOnce([0x05, 0xff, 0x91, 0x00]);
  expect(await transceive('90c7000000')).toBe('05ff9100');
  expect(native).toHaveBeenCalledWith([0x90, 0xc7, 0, 0, 0]);
  native.mockRejectedValueOnce(new NfcError.TagConnectionLost());
  await expect(transceive('00')).rejects.toBeInstanceOf(NfcError.TagConnectionLost);
});

test('Android’s presence check waits for longer than a round trip to the issuer', async () => {
  await nfc.connect('');
  expect(manager.requestTechnology.mock.lastCall[1].readerModeDelay).toBeGreaterThan(2000);
});

test('a cancelled or lapsed scan is no failure, and a busy reader is one', async () => {
  for (const Ending of [NfcError.UserCancel, NfcError.Timeout]) {
    manager.requestTechnology.mockRejectedValueOnce(new Ending());
    expect(await nfc.connect('')).toBeUndefined();
  }
  manager.requestTechnology.mockRejectedValueOnce(new NfcError.SystemBusy());
  await expect(nfc.connect('')).rejects.toBeInstanceOf(NfcError.SystemBusy);
});

test('a new scan waits until the old one has closed', async () => {
  const events: string[] = [];
  manager.cancelTechnologyRequest.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('closed');
  });
  manager.requestTechnology.mockImplementationOnce(async () => void events.push('opened'));
  await Promise.all([nfc.close(), nfc.connect('')]);
  expect(events).toEqual(['closed', 'opened']);

  const [closedWhileWaiting] = await Promise.all([nfc.connect(''), nfc.close()]);
  expect(closedWhileWaiting).toBeUndefined();
});
