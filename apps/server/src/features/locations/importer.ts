import type { Location } from '@city/contract';
import {
  defineTexts,
  describeChange,
  formats,
  isSlotOf,
  localise,
  type Locale,
  type LocationCategory,
} from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { counted, effect } from '../../platform/edits.ts';
import type { Importer } from '../../platform/imports/importer.ts';
import { importLocations } from './import-locations.ts';
import { parseLocationFile, type GivenLocation } from './parse-location-file.ts';

const FACT_NAMES = defineTexts({
  en: ['Name', 'Position', 'Hours', 'Closed on', 'Lanes', 'Sample'],
  ar: ['الاسم', 'الموقع', 'ساعات العمل', 'أيام الإغلاق', 'المسارات', 'تجريبي'],
});

const factsOf = ({ name, point, hours, closures, lanes, isSample }: Location) => [
  `${name.en} / ${name.ar}`,
  `${point.latitude} ${point.longitude}`,
  hours,
  closures.join(' '),
  String(lanes),
  isSample && '✓',
];

function describeChanges(before: Location, after: Location, locale: Locale): string {
  const { code, list } = formats[locale];
  const [earlier, later] = [factsOf(before), factsOf(after)];
  return list(
    FACT_NAMES[locale].flatMap((what, n) =>
      earlier[n] === later[n]
        ? []
        : describeChange[locale](what, code(earlier[n] || '–'), code(later[n] || '–')),
    ),
  );
}

const CANCELLED = effect(
  '# booked test is cancelled and refunded.',
  '# booked tests are cancelled and refunded.',
  'الفحوص المحجوزة التي تُلغى وتُرد رسومها',
);

/** With no `after`, the location is being removed. */
export async function effectsOnLocations(
  db: Database,
  changes: Partial<Record<'before' | 'after', Location>>[],
  now: Date,
) {
  const places = new Map(
    changes.flatMap(({ before, after }) => (before ? [[before.id, after]] : [])),
  );
  if (places.size === 0) return [];
  const bookings = await db
    .selectFrom('test_bookings')
    .select(['centre_id', 'slot'])
    .where('status', '=', 'booked')
    .where('slot', '>', now)
    .where('centre_id', '=', sql<string>`any(${[...places.keys()]})`)
    .execute();
  const stranded = bookings.filter((booking) => {
    const centre = places.get(booking.centre_id);
    return !centre || !isSlotOf(centre, booking.slot);
  });
  return [counted(CANCELLED, stranded.length)];
}

export const locationImporter = (
  db: Database,
  category: LocationCategory | undefined,
  now: Date,
): Importer<Location, GivenLocation> => ({
  parse: (bytes) => parseLocationFile(bytes, category),
  importRecords: importLocations,
  describe: ({ before, after }) =>
    before ? localise((locale) => describeChanges(before, after, locale)) : after.name,
  effectsOf: (changes) => effectsOnLocations(db, changes, now),
});
