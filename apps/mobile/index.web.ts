import { browser } from './src/device/browser/index.ts';
import { registerServiceWorker } from './src/device/browser/service-worker.ts';
import { start } from './src/start.tsx';

start(browser);
void registerServiceWorker();
