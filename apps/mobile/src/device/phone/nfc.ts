import { AppState, Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import type { Nfc, Transceive } from '../nfc.ts';

/** Android checks that the card is there after this much quiet, which can undo its authentication. */
const PRESENCE_CHECK_MS = 5000;

const watchers = new Set<(isOn: boolean) => void>();
let started: Promise<void> | undefined;
let closing = Promise.resolve();

async function readIsOn(): Promise<boolean> {
  if (!(await NfcManager.isSupported())) return false;
  await (started ??= start());
  return NfcManager.isEnabled();
}

async function tellWatchers(): Promise<void> {
  const isOn = await readIsOn().catch(() => false);
  for (const watcher of watchers) watcher(isOn);
}

async function start(): Promise<void> {
  await NfcManager.start();
  // Only Android has a switch, which may be moved while the app is in the background.
  if (Platform.OS !== 'android') return;
  NfcManager.setEventListener(NfcEvents.StateChanged, () => void tellWatchers());
  AppState.addEventListener('change', () => void tellWatchers());
}

const transceive: Transceive = async (command) => {
  const bytes = (command.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
  const response = await NfcManager.isoDepHandler.transceive(bytes);
  return response.map((byte) => byte.toString(16).padStart(2, '0')).join('');
};

export const nfc: Nfc = {
  watch(watcher) {
    watchers.add(watcher);
    void tellWatchers();
    return () => void watchers.delete(watcher);
  },

  async connect(alertMessage) {
    // Android lets go of the reader a second after a scan, which would end one begun meanwhile.
    const earlier = closing;
    await earlier;
    if (closing !== earlier) return undefined;
    try {
      await NfcManager.requestTechnology(NfcTech.IsoDep, {
        alertMessage,
        isReaderModeEnabled: true,
        readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
        readerModeDelay: PRESENCE_CHECK_MS,
      });
      return transceive;
    } catch (error) {
      if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout)
        return undefined;
      throw error;
    }
  },

  close: () => (closing = closing.then(() => NfcManager.cancelTechnologyRequest())),
};
