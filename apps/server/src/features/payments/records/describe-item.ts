import type { Item } from '@city/contract';
import {
  defineTexts,
  dubaiDate,
  formats,
  plateFact,
  zoneFact,
  type Fact,
  type Instant,
  type Locale,
  type Plate,
} from '@city/domain';
import { productOf, type Products } from '../parts.ts';

/** The labels that several products share. */
export const itemTexts = defineTexts({
  en: { zone: 'Zone', vehicle: 'Vehicle', duration: 'Duration', place: 'Place' },
  ar: { zone: 'المنطقة', vehicle: 'المركبة', duration: 'المدة', place: 'المكان' },
});

export const describeItem = (products: Products, item: Item, locale: Locale) =>
  productOf(products, item).describe(item, locale);

export function summariseItem(products: Products, item: Item, locale: Locale) {
  const { title, facts } = describeItem(products, item, locale);
  return { title, detail: facts.map(([, value]) => value).join(' · ') };
}

/** The plate and the zone that a line has ended up covering, where they are not its item's. */
export const correctionsOf = (
  products: Products,
  { item, plate, zoneId }: { item: Item; plate: Plate | null; zoneId: string | null },
  locale: Locale,
) =>
  describeItem(products, item, locale).facts.flatMap(([label, value, sign]): Fact[] => {
    if (!sign) return [];
    const fact =
      'plate' in sign
        ? plate && plateFact(label, plate, locale)
        : 'zoneId' in sign && zoneId && zoneFact(label, zoneId, locale);
    return fact && fact[1] !== value ? [fact] : [];
  });

export function periodText(from: Instant, until: Instant, locale: Locale): string {
  const { dateTime, time } = formats[locale];
  return `${dateTime(from)} – ${(dubaiDate(from) === dubaiDate(until) ? time : dateTime)(until)}`;
}
