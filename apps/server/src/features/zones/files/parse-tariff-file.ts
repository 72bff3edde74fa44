import { LONGEST_STAY_MINUTES, MAX_PRICE_STEPS, type PriceStep } from '@city/domain';
import {
  ReadError,
  readName,
  refuse,
  suchAs,
  wholeNumber,
} from '../../../platform/imports/fields.ts';
import type { FieldReader } from '../../../platform/imports/parse-records.ts';
import { parseStrictList } from '../../../platform/imports/parse-strict-list.ts';
import { readDay } from '../../../platform/imports/read-day.ts';
import { inOrder, keyOf, stepsRise, type NewVersion } from '../tariffs/versions.ts';
import { readSchedule } from './read-schedule.ts';
import { readCode, readLongestStay, readPrice } from './zone-fields.ts';

/** `{ "60": 2, "120": 5 }`: total minutes, and the total dirhams for them. */
function readPrices(value: unknown): PriceStep[] {
  const entries = value instanceof Object && !Array.isArray(value) ? Object.entries(value) : [];
  if (entries.length === 0 || entries.length > MAX_PRICE_STEPS) {
    const pairs = {
      en: `1 to ${MAX_PRICE_STEPS} pairs of minutes and dirhams`,
      ar: `أزواجًا من الدقائق والدراهم، من 1 إلى ${MAX_PRICE_STEPS}،`,
    };
    refuse(suchAs(pairs, '{"60": 2, "120": 5}'), value);
  }
  const prices = inOrder(
    entries.map(([minutes, dirhams]) => ({
      minutes: wholeNumber(1, LONGEST_STAY_MINUTES)(minutes),
      totalFils: readPrice(dirhams),
    })),
  );
  if (stepsRise(prices)) return prices;
  throw new ReadError({
    en: 'must give each stay one total, which is no less than a shorter stay’s',
    ar: 'يجب أن يعطي كل مدة إجماليًا واحدًا لا يقل عن إجمالي المدة الأقصر',
  });
}

function readVersion(field: FieldReader) {
  const [tariffId, firstDay] = [field('id', readCode), field('from', readDay)];
  return {
    id: tariffId && firstDay && keyOf({ tariffId, firstDay }),
    tariffId,
    firstDay,
    name: { en: field('nameEn', readName), ar: field('nameAr', readName) },
    prices: field('prices', readPrices),
    schedule: field<NewVersion['schedule']>('schedule', readSchedule, null),
    maxMinutes: field('maxMinutes', readLongestStay),
    capFils: field<number | null>('capPer24Hours', readPrice, null),
  };
}

export const parseTariffFile = (bytes: Buffer) =>
  parseStrictList<NewVersion & { id: string }>(bytes, {
    noun: { en: 'Tariff', ar: 'التعرفة' },
    expected: {
      en: 'a JSON list with at least one tariff',
      ar: 'قائمة JSON فيها تعرفة واحدة على الأقل',
    },
    fields: ['id', 'nameEn', 'nameAr', 'from', 'prices', 'schedule', 'maxMinutes', 'capPer24Hours'],
    read: readVersion,
  });
