import { chmod, cp } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../apps/server/package.json' with { type: 'json' };

/** Our own packages are bundled, since Node runs no TypeScript from node_modules. Libraries are not. */
export async function bundleServer(folder: string): Promise<void> {
  await build({
    entryPoints: [
      'apps/server/src/main.ts',
      'apps/server/src/admin.ts',
      'apps/server/src/**/*-thread.ts',
    ],
    entryNames: '[name]',
    outdir: folder,
    bundle: true,
    platform: 'node',
    target: 'node24',
    format: 'esm',
    sourcemap: true,
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@city/')),
  });
  await chmod(`${folder}/main.js`, 0o755);
  for (const template of ['document.typ', 'table.typ', 'sign.typ'])
    await cp(`apps/server/src/features/documents/${template}`, `${folder}/${template}`);
  await cp('apps/server/src/platform/database/migrations', `${folder}/migrations`, {
    recursive: true,
  });
}
