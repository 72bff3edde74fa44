import type { Device } from '../device.ts';
import { network } from '../network.ts';
import { preferredLocale } from '../preferred-locale.ts';
import { externalPages } from './external-pages.ts';
import { files } from './files.ts';
import { LazyMap } from './lazy-map.tsx';
import { LazyPdfView } from './lazy-pdf-view.tsx';
import { nfc } from './nfc.ts';
import { notifications } from './notifications.ts';
import { pickers } from './pickers.ts';
import { position } from './position.ts';
import { localDatabase, secureStorage } from './stores.ts';

const USUAL_FONT_SIZE = 16;
const chosenFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);

export const browser: Device = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? location.origin,
  preferredLocale: preferredLocale(),
  textScale: Math.max(1, chosenFontSize / USUAL_FONT_SIZE),
  secureStorage,
  localDatabase,
  files,
  network,
  externalPages,
  position,
  nfc,
  notifications,
  pickers,
  Map: LazyMap,
  PdfView: LazyPdfView,
};
