import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from './operator-error.ts';

/** Reads a file that an operator named, refusing one past the limit before any of it is read. */
export async function readInputFile(path: string, maxMegabytes: number): Promise<Buffer> {
  try {
    if ((await stat(path)).size > maxMegabytes * 1e6)
      throw new Error(`it is larger than ${maxMegabytes} MB`);
    return await readFile(path);
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${(error as Error).message}.`);
  }
}
