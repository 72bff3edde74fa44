import { phone } from './src/device/phone/index.ts';
import { start } from './src/start.tsx';

start(phone);
