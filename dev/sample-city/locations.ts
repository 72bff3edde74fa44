import { readFile } from 'node:fs/promises';
import {
  identifyLocations,
  importLocations,
  parseLocationFile,
} from '../../apps/server/src/features/locations/index.ts';
import type { Database } from '../../apps/server/src/platform/database/connection.ts';

export async function addSampleLocations(db: Database): Promise<void> {
  const bytes = await readFile(new URL('locations.csv', import.meta.url));
  const { records, problems } = identifyLocations(await parseLocationFile({ bytes }));
  if (problems.length > 0) throw new Error(problems.map(({ en }) => en).join('\n'));
  await importLocations(db, records);
}
