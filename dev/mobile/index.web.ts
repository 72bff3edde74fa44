import '@expo/metro-runtime';
import { browser } from '../../apps/mobile/src/device/browser/index.ts';
import { registerServiceWorker } from '../../apps/mobile/src/device/browser/service-worker.ts';
import { simulatePush } from './simulated-push.ts';
import { startSimulated } from './start-simulated.tsx';

startSimulated({ ...browser, notifications: simulatePush(browser) });
// Only an exported build has a service worker. Without one, the map must load while it still can.
if (__DEV__) void import('@city/client/maplibre').then(({ prewarm }) => prewarm());
else void registerServiceWorker();
