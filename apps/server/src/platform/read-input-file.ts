import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from './operator-error.ts';

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'this user may not open it',
};

/** Reads a file that an operator named, refusing one past the limit before any of it is read. */
export async function readInputFile(path: string, maxMegabytes: number): Promise<Buffer> {
  const refuse = (cause: string): never => {
    throw new OperatorError(`Cannot read ${path}: ${cause}.`);
  };
  const explain = ({ code = '' }: NodeJS.ErrnoException) =>
    refuse(CAUSES[code] ?? `the system answered ${code}`);

  const { size } = await stat(path).catch(explain);
  if (size > maxMegabytes * 1e6) refuse(`it is larger than ${maxMegabytes} MB`);
  return readFile(path).catch(explain);
}
