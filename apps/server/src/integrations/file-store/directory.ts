import { accessSync, constants, mkdirSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OperatorError } from '../../platform/operator-error.ts';
import { beginOutsideCall, Outage } from '../../platform/outside-service.ts';
import type { FileStore } from './file-store.ts';

const FOLDER = { recursive: true, mode: 0o700 };
const draftOf = (path: string) => `${path}.part`;

export function openDirectory(folder: string): FileStore {
  try {
    mkdirSync(folder, FOLDER);
    accessSync(folder, constants.R_OK | constants.W_OK | constants.X_OK);
  } catch (error) {
    throw new OperatorError(`Cannot keep files in FILES_DIR: ${(error as Error).message}.`);
  }

  async function withPath<T>(id: string, work: (path: string) => Promise<T>): Promise<T> {
    beginOutsideCall('fileStore');
    try {
      // Spread over subfolders, so that none grows to millions of entries.
      return await work(join(folder, id.slice(0, 2), id));
    } catch (cause) {
      throw new Outage('fileStore', 'failed', { cause });
    }
  }

  return {
    put: (id, bytes) =>
      withPath(id, async (path) => {
        await mkdir(dirname(path), FOLDER);
        await writeFile(draftOf(path), bytes, { mode: 0o600, flush: true });
        await rename(draftOf(path), path);
      }),
    get: (id) =>
      withPath(id, (path) =>
        readFile(path).catch((error: NodeJS.ErrnoException) => {
          if (error.code === 'ENOENT') return undefined;
          throw error;
        }),
      ),
    remove: (id) =>
      withPath(id, async (path) => {
        for (const each of [draftOf(path), path]) await rm(each, { force: true });
      }),
  };
}
