import { importExceptions, importZones } from '../../apps/server/src/features/zones/index.ts';
import type { Clock } from '../../apps/server/src/platform/clock.ts';
import type { Database } from '../../apps/server/src/platform/database/connection.ts';
import type { Store } from '../stand-ins/store.ts';
import { addSampleLocations } from './locations.ts';
import { addSampleStaff } from './staff.ts';
import { sampleHolidays } from './tariffs.ts';
import { sampleZones } from './zones.ts';

const parts = {
  zones: (db: Database) => importZones(db, sampleZones),
  holidays: (db: Database) => importExceptions(db, sampleHolidays),
  staff: addSampleStaff,
  locations: addSampleLocations,
};

/** Each part loads once, so that what a developer changes afterwards survives a restart. */
export async function loadSampleCity(db: Database, clock: Clock, store: Store): Promise<void> {
  const loaded = store.collection<boolean>('sample-city');
  for (const [name, load] of Object.entries(parts)) {
    if (loaded.get(name)) continue;
    await load(db, clock);
    await loaded.set(name, true);
  }
}
