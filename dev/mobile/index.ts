import { phone } from '../../apps/mobile/src/device/phone/index.ts';
import { start } from '../../apps/mobile/src/start.tsx';

start(phone);
