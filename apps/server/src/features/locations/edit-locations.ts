import type { ImportOutcome, InputOf, Location } from '@city/contract';
import { defineTexts, describeChange, formats, localise, type Locale } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { toOutcome } from '../../platform/imports/define-import.ts';
import { found } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import {
  importLocations,
  inLocationsTransaction,
  locationsChangedJob,
} from './import-locations.ts';
import { parseLocationFile } from './parse-location-file.ts';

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

export async function importUpload(
  { db, clock }: Context,
  staffId: string,
  bytes: Buffer,
  { category, isDryRun }: InputOf<'POST /v1/staff/locations/import'>['query'],
): Promise<ImportOutcome> {
  const parsed = await parseLocationFile(bytes, category);
  return inLocationsTransaction(db, async (tx) => {
    const outcome = toOutcome(
      parsed,
      await importLocations(tx, parsed.records, { isDryRun }),
      (before, after) => localise((locale) => describeChanges(before, after, locale)),
    );
    if (isDryRun) return outcome;

    const entry = { staffId, now: clock.now(), action: 'locationImported' as const };
    for (const { name } of outcome.added) await audit(tx, { ...entry, subject: name.en });
    for (const { name, changes } of outcome.changed)
      await audit(tx, { ...entry, subject: name.en, details: changes });
    return outcome;
  });
}

export function removeLocation({ db, clock }: Context, staffId: string, id: string): Promise<void> {
  return inLocationsTransaction(db, async (tx) => {
    const now = clock.now();
    const removed = await tx
      .updateTable('locations')
      .set({ removed_at: now })
      .where('id', '=', id)
      .where('removed_at', 'is', null)
      .returning('name')
      .executeTakeFirst();
    await audit(tx, { staffId, now, action: 'locationRemoved', subject: found(removed).name.en });
    await locationsChangedJob.enqueue(tx, 'due', {});
  });
}
