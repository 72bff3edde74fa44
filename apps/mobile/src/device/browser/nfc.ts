import type { Nfc } from '../nfc.ts';

/** Web NFC reads only NDEF messages, and cannot exchange commands with a fare card. */
export const nfc: Nfc = {
  watch(watcher) {
    watcher(false);
    return () => {};
  },
  connect: async () => undefined,
  close: async () => {},
};
