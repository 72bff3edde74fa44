import { dubaiDate } from '@city/domain';
import {
  saveExceptions,
  saveVersions,
  saveZones,
} from '../../apps/server/src/features/zones/index.ts';
import type { Clock } from '../../apps/server/src/platform/clock.ts';
import type { Database } from '../../apps/server/src/platform/database/connection.ts';
import type { Store } from '../stand-ins/store.ts';
import { sampleCalendar } from './calendar.ts';
import { addSampleFees } from './fees.ts';
import { addSampleLocations } from './locations.ts';
import { addSampleStaff } from './staff.ts';
import { sampleTariffs } from './tariffs.ts';
import { sampleZones } from './zones.ts';

const parts = {
  tariffs: (db: Database) => saveVersions(db, sampleTariffs),
  zones: (db: Database) => saveZones(db, sampleZones),
  calendar: (db: Database, clock: Clock) =>
    saveExceptions(db, sampleCalendar(dubaiDate(clock.now()))),
  staff: addSampleStaff,
  fees: addSampleFees,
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
