import { resolve } from 'node:path';
import { build } from 'vite';

export async function buildConsole(folder: string): Promise<void> {
  await build({
    root: 'apps/console',
    logLevel: 'error',
    build: { outDir: resolve(folder), emptyOutDir: true, sourcemap: true },
  });
}
