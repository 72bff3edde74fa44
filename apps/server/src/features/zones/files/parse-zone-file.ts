import type { Zone } from '@city/contract';
import { leftToRight, type WeeklySchedule } from '@city/domain';
import { NAME_FIELDS, quoteName, type Fields } from '../../../platform/imports/columns.ts';
import { ReadError, readName, wholeNumber } from '../../../platform/imports/fields.ts';
import { parsePlaceFile, type ImportFile } from '../../../platform/imports/parse-place-file.ts';
import type { FieldCheck, FieldReader, Parsed } from '../../../platform/imports/parse-records.ts';
import type { Pricing } from '../tariffs/versions.ts';
import { factName } from '../describe-changes.ts';
import { readOutline } from './read-outline.ts';
import { readSchedule } from './read-schedule.ts';
import { readCode, readLongestStay, readOtherNames, readRate, readType } from './zone-fields.ts';

const MAX_CAPACITY = 1_000_000;
const OWN_PRICING = ['ratePerHour', 'maxMinutes', 'schedule'];

/** Nothing that sets a price is guessed, nor is a stay's unit. */
const FIELDS: Fields = {
  id: {
    name: factName('code'),
    synonyms: [/^(ZONE|CODE|ZONECODE|الرمز|رمزالمنطقة)$/],
    isKey: true,
  },
  ...NAME_FIELDS,
  otherNames: {
    name: factName('otherNames'),
    synonyms: [/^(ALIAS(ES)?|(ALT|OTHER|SHORT)NAMES?)$/],
  },
  type: { name: factName('type') },
  tariff: { name: factName('tariff'), synonyms: [/^التعرفة$/] },
  ratePerHour: { name: factName('rate'), synonyms: [/^(RATEPERHOUR|HOURLYRATE)(AED)?$/] },
  maxMinutes: {
    name: factName('longestStay'),
    synonyms: [/^(MAX|MAXIMUM|LONGEST)STAYMIN(S|UTES)?$/],
  },
  schedule: { name: factName('paidHours') },
  capacity: {
    name: factName('capacity'),
    synonyms: [/^((NOOF|NUMBEROF|PARKING)?(SPACES|BAYS)|(عدد)?المواقف)$/],
  },
};

const [PAID_HOURS, TARIFF] = [quoteName(factName('paidHours')), quoteName(factName('tariff'))];

const NO_PAID_HOURS = {
  en: `No column is chosen for ${PAID_HOURS.en} or ${TARIFF.en}, so a new zone is paid around the clock.`,
  ar: `لم يُختر عمود للحقل ${PAID_HOURS.ar} أو ${TARIFF.ar}، لذا تكون المنطقة الجديدة مدفوعة على مدار الساعة.`,
};

/** By their codes: the tariffs in force, and every zone, retired or not. */
interface Stored {
  tariffs: ReadonlyMap<string, Pricing>;
  zones: ReadonlyMap<string, Zone>;
}

const tariffAmong = (tariffs: Stored['tariffs']) => (value: unknown) => {
  const code = readCode(value);
  const pricing = tariffs.get(code);
  if (pricing) return pricing;
  throw new ReadError({
    en: `names ${code}, which is not a tariff in force`,
    ar: `يذكر ${leftToRight(code)} وهي ليست تعرفة سارية`,
  });
};

function refuseBesideTariff(): never {
  throw new ReadError({
    en: `cannot be given together with ${TARIFF.en}`,
    ar: `لا يُذكر مع الحقل ${TARIFF.ar}`,
  });
}

function refuseUnknown(): never {
  throw new ReadError({
    en: 'is not that of any zone, and a new zone needs an outline from GeoJSON, KML or KMZ',
    ar: 'ليس رمزًا لأي منطقة، والمنطقة الجديدة تحتاج إلى حدود من ملف GeoJSON أو KML أو KMZ',
  });
}

function readZone(field: FieldReader, has: FieldCheck, { tariffs, zones }: Stored) {
  const id = field('id', readCode);
  const stored = zones.get(id ?? '');
  // A mistyped code, or a table's row of totals. All else that it lacks is beside the point.
  if (id && !stored && !field('geometry', () => true, false))
    return { id: field('id', refuseUnknown) ?? id };

  /** A field that the file lacks keeps its stored value. `blank` is what an empty one means. */
  const read = <T>(name: string, reader: (value: unknown) => T, kept: T | undefined, blank?: T) =>
    field(name, reader, has(name) ? blank : (kept ?? blank));

  function readPricing() {
    const followed = OWN_PRICING.some(has) ? undefined : tariffs.get(stored?.tariffId ?? '');
    const named = read<Pricing | null>('tariff', tariffAmong(tariffs), followed, null);
    if (named !== null) {
      for (const name of OWN_PRICING) field(name, refuseBesideTariff, null);
      return named;
    }
    const own = stored?.tariffId ? undefined : stored;
    return {
      tariffId: null,
      rateFilsPerHour: read('ratePerHour', readRate, own?.rateFilsPerHour),
      maxMinutes: read('maxMinutes', readLongestStay, own?.maxMinutes),
      schedule: read<WeeklySchedule | null>('schedule', readSchedule, stored?.schedule, null),
    };
  }

  return {
    id,
    name: {
      en: read('nameEn', readName, stored?.name.en),
      ar: read('nameAr', readName, stored?.name.ar),
    },
    otherNames: read('otherNames', readOtherNames, stored?.otherNames, []),
    type: read('type', readType, stored?.type),
    ...readPricing(),
    capacity: read('capacity', wholeNumber(1, MAX_CAPACITY), stored?.capacity),
    polygon: field('geometry', readOutline, stored?.polygon),
  };
}

export async function parseZoneFile(file: ImportFile, stored: Stored): Promise<Parsed<Zone>> {
  const parsed = await parsePlaceFile<Zone>(file, FIELDS, (field, has) =>
    readZone(field, has, stored),
  );
  const { records, columns, remarks = [] } = parsed;
  const isFed = (name: string) =>
    columns?.fields.some(({ field, headings }) => field === name && headings.length > 0);
  // One of the columns that are not used may have been meant to give the hours.
  const mayLackHours =
    Boolean(columns?.unused.length) &&
    !['schedule', 'tariff'].some(isFed) &&
    records.some(({ id }) => !stored.zones.has(id));
  return mayLackHours ? { ...parsed, remarks: [...remarks, NO_PAID_HOURS] } : parsed;
}
