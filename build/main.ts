import { rm } from 'node:fs/promises';
import { runProgram } from '../apps/server/src/platform/operator-error.ts';
import { bundleServer } from './bundle-server.ts';
import { buildConsole } from './console.ts';
import { exportApp } from './expo.ts';
import { checkBundledSources } from './production-only.ts';
import { finishRelease } from './release.ts';

const RELEASE = 'dist/release';

const exportFor =
  (...platforms: string[]) =>
  (folder: string) =>
    exportApp('apps/mobile', folder, [
      ...platforms.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
    ]);

const targets = {
  [`${RELEASE}/server`]: bundleServer,
  [`${RELEASE}/console`]: buildConsole,
  [`${RELEASE}/web`]: exportFor('web'),
  'dist/phones': exportFor('ios', 'android'),
};

await runProgram(async () => {
  await rm('dist', { recursive: true, force: true });
  for (const [folder, buildInto] of Object.entries(targets)) {
    await buildInto(folder);
    console.log(`${folder}: ${await checkBundledSources(folder)} source files, none from dev/`);
  }
  await finishRelease(RELEASE);
});
