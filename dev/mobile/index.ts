import { phone } from '../../apps/mobile/src/device/phone/index.ts';
import { startSimulated } from './start-simulated.tsx';

startSimulated(phone);
