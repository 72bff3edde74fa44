import { onDemand } from '../device/index.ts';

// Home needs neither, so they stay out of the script that it waits for.
export const flashList = onDemand(() => import('@shopify/flash-list'));
export const qrCodeSvg = onDemand(() => import('react-native-qrcode-svg'));

export function preloadLargeLibraries(): void {
  flashList.preload();
  qrCodeSvg.preload();
}
