import { defineTexts, formats, localise, plateName, type Plate } from '@city/domain';
import { sql, type Expression } from 'kysely';
import { latestBefore } from '../../../platform/database/pages.ts';
import { factLine, type Happening, type TimelineSource } from '../../help/index.ts';
import { periodText } from '../../payments/index.ts';
import { plateOfVehicle } from '../../vehicles/index.ts';

const texts = defineTexts({
  en: {
    started: (zone: string) => `Parking started in ${zone}`,
    corrected: (zone: string) => `Parking corrected to ${zone}`,
    excused: (zone: string) => `Covered in ${zone} while the bank was down`,
  },
  ar: {
    started: (zone) => `بدء الوقوف في ${zone}`,
    corrected: (zone) => `تصحيح الوقوف إلى ${zone}`,
    excused: (zone) => `إعفاء في ${zone} لتعطّل البنك`,
  },
});

interface Stretch {
  plate: Plate;
  zoneId: string;
  from: Date;
  until: Date;
}

const toEvent =
  (what: keyof typeof texts.en) =>
  ({ plate, zoneId, from, until }: Stretch): Happening => ({
    at: from,
    title: localise((locale) => texts[locale][what](formats[locale].code(zoneId))),
    detail: factLine((locale) => [plateName(plate, locale), periodText(from, until, locale)]),
  });

const plateOf = (vehicleId: Expression<unknown>) =>
  sql<Plate>`(select ${plateOfVehicle} from vehicles where id = ${vehicleId})`.as('plate');
const sessionEnd = sql<Date>`coalesce(ended_at, ends_at)`;

/** As each began. A correction ends that stretch, and begins one of its own. */
const sessions: TimelineSource = {
  group: 'parking',
  async read({ db }, { anyVehicleId }, page) {
    const latest = db
      .selectFrom('parking_sessions')
      .leftJoin('parking_corrections', 'session_id', 'id')
      .select([
        plateOf(sql`coalesce(former_vehicle_id, vehicle_id)`),
        sql<string>`coalesce(former_zone_id, zone_id)`.as('zoneId'),
        'starts_at as from',
        sql<Date>`coalesce(corrected_at, ${sessionEnd})`.as('until'),
      ])
      .$call(latestBefore(sql`starts_at`, page));
    const uncorrected = await latest
      .where('vehicle_id', '=', anyVehicleId)
      .where('session_id', 'is', null)
      .execute();
    const corrected = await latest.where('former_vehicle_id', '=', anyVehicleId).execute();
    return [...uncorrected, ...corrected].map(toEvent('started'));
  },
};

const corrections: TimelineSource = {
  group: 'parking',
  async read({ db }, { anyVehicleId }, page) {
    const rows = await db
      .selectFrom('parking_sessions')
      .innerJoin('parking_corrections', 'session_id', 'id')
      .select([
        plateOf(sql`vehicle_id`),
        'zone_id as zoneId',
        'corrected_at as from',
        sessionEnd.as('until'),
      ])
      .where('vehicle_id', '=', anyVehicleId)
      .$call(latestBefore(sql`corrected_at`, page))
      .execute();
    return rows.map(toEvent('corrected'));
  },
};

const outages: TimelineSource = {
  group: 'parking',
  async read({ db }, { anyVehicleId }, page) {
    const rows = await db
      .selectFrom('outage_covers')
      .select([
        plateOf(sql`vehicle_id`),
        'zone_id as zoneId',
        'starts_at as from',
        'ends_at as until',
      ])
      .where('vehicle_id', '=', anyVehicleId)
      .$call(latestBefore(sql`starts_at`, page))
      .execute();
    return rows.map(toEvent('excused'));
  },
};

export const parkingTimelines = [outages, corrections, sessions];
