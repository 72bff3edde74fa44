import { buildConsole } from '../../../build/console.ts';
import { exportApp } from '../../../build/expo.ts';
import { WORKERS } from '../../support/workers.ts';

export const WEB_APP_DIR = '.cache/e2e-web';
export const CONSOLE_DIR = '.cache/e2e-console';

export default async () => {
  await Promise.all([
    exportApp('dev/mobile', WEB_APP_DIR, ['--platform', 'web', '--max-workers', String(WORKERS)]),
    buildConsole(CONSOLE_DIR),
  ]);
};
