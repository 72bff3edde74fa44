import '@expo/metro-runtime';
import { browser } from '../../apps/mobile/src/device/browser/index.ts';
import { simulatePush } from './simulated-push.ts';
import { startSimulated } from './start-simulated.tsx';

startSimulated({ ...browser, notifications: simulatePush(browser) });
