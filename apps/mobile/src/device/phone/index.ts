import type { Device } from '../device.ts';
import { network } from '../network.ts';
import { preferredLocale } from '../preferred-locale.ts';
import { keepOutOfBackups } from './backups.ts';
import { externalPages } from './external-pages.ts';
import { files } from './files.ts';
import { NativeMap } from './native-map.tsx';
import { NativePdfView } from './native-pdf-view.tsx';
import { nfc } from './nfc.ts';
import { notifications } from './notifications.ts';
import { pickers } from './pickers.ts';
import { position } from './position.ts';
import { localDatabase, secureStorage } from './stores.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

void keepOutOfBackups();

export const phone: Device = {
  get apiUrl() {
    if (!apiUrl)
      throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the server’s address');
    return apiUrl;
  },
  preferredLocale: preferredLocale(),
  secureStorage,
  localDatabase,
  files,
  network,
  externalPages,
  position,
  nfc,
  notifications,
  pickers,
  Map: NativeMap,
  PdfView: NativePdfView,
};
