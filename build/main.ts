import { rm } from 'node:fs/promises';
import { runProgram } from '../apps/server/src/platform/operator-error.ts';
import { bundleServer } from './bundle-server.ts';
import { buildConsole } from './console.ts';
import { exportApp } from './expo.ts';
import { checkBundledSources } from './production-only.ts';

const targets = {
  server: bundleServer,
  console: buildConsole,
  web: (folder: string) => exportApp('apps/mobile', folder, ['--platform', 'web', '--source-maps']),
  phones: (folder: string) =>
    exportApp('apps/mobile', folder, [
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
    ]),
};

await runProgram(async () => {
  await rm('dist', { recursive: true, force: true });
  for (const [name, buildInto] of Object.entries(targets)) {
    await buildInto(`dist/${name}`);
    console.log(
      `dist/${name}: ${await checkBundledSources(`dist/${name}`)} source files, none from dev/`,
    );
  }
});
