import { execFile } from 'node:child_process';
import { glob, readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import server from '../apps/server/package.json' with { type: 'json' };
import root from '../package.json' with { type: 'json' };

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Makes a folder that holds `server`, `web` and `console` into one that runs anywhere after `npm ci`. */
export async function finishRelease(folder: string): Promise<void> {
  await Promise.all([writeManifest(folder), prepareWebFiles(folder)]);
}

async function writeManifest(folder: string): Promise<void> {
  const manifest = {
    name: root.name,
    private: true,
    type: 'module',
    engines: root.engines,
    dependencies: Object.fromEntries(
      Object.entries(server.dependencies).filter(([name]) => !name.startsWith('@city/')),
    ),
  };
  await writeFile(`${folder}/package.json`, JSON.stringify(manifest, null, 2));

  // npm prunes our lock to this manifest, so the release gets the versions that were tested.
  await writeFile(`${folder}/package-lock.json`, await readFile('package-lock.json'));
  await promisify(execFile)(
    'npm',
    ['install', '--package-lock-only', '--prefer-offline', '--no-audit'],
    { cwd: folder },
  );
}

async function prepareWebFiles(folder: string): Promise<void> {
  for (const map of await Array.fromAsync(glob(`${folder}/{web,console}/**/*.map`))) await rm(map);
  for (const file of await Array.fromAsync(
    glob(`${folder}/{web,console}/**/*.{html,js,mjs,css,json,svg,ttf,wasm}`),
  )) {
    const bytes = await readFile(file);
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  }
}
