import type { Item } from '@city/contract';
import { defineTexts, type Locale } from '@city/domain';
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
