import '@expo/metro-runtime';
import { browser } from '../../apps/mobile/src/device/browser/index.ts';
import { start } from '../../apps/mobile/src/start.tsx';
import { simulatePush } from './simulated-push.ts';

start({ ...browser, notifications: simulatePush(browser) });
