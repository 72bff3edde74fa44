import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { runAdminCommand } from '../../apps/server/src/run-admin-command.ts';
import type { City } from './start-city.ts';

export const runAdmin = (city: City, ...args: string[]) =>
  runAdminCommand(city.settings.DATABASE_URL, city.clock, args);

export async function writeTemporaryFile(
  content: string | Uint8Array,
  name = 'input',
): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'city-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, name), content);
  return join(folder, name);
}
