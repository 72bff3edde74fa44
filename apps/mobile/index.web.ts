import { browser } from './src/device/browser/index.ts';
import { start } from './src/start.tsx';

start(browser);
