import type { MapProps } from '@city/client';
import type { Locale } from '@city/domain';
import { createContext, use, type ComponentType } from 'react';
import type { ExternalPages } from './external-pages.ts';
import type { Files } from './files.ts';
import type { Network } from './network.ts';
import type { Nfc } from './nfc.ts';
import type { Notifications } from './notifications.ts';
import type { PdfViewProps } from './pdf-view.ts';
import type { Pickers } from './pickers.ts';
import type { Position } from './position.ts';
import type { LocalDatabase, SecureStorage } from './stores.ts';

/** All that differs between a phone, a browser and a test. */
export interface Device {
  apiUrl: string;
  preferredLocale: Locale;
  /** The user's text size, where React Native neither reports nor applies it. */
  textScale?: number;
  secureStorage: SecureStorage;
  localDatabase: LocalDatabase;
  files: Files;
  network: Network;
  externalPages: ExternalPages;
  position: Position;
  nfc: Nfc;
  notifications: Notifications;
  pickers: Pickers;
  Map: ComponentType<MapProps>;
  PdfView: ComponentType<PdfViewProps>;
}

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('The app was started without a device');
  return device;
}
