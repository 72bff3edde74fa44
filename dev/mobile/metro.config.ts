import { metroConfigFor } from '../../apps/mobile/metro.config.ts';

export default metroConfigFor(import.meta.dirname);
