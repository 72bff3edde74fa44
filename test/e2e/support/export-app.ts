import { exportApp } from '../../../build/expo.ts';

export const WEB_APP_DIR = '.cache/e2e-web';

export default () => exportApp('dev/mobile', WEB_APP_DIR, ['--platform', 'web']);
