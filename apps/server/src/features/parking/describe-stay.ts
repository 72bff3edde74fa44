import { defineTexts, formats, plateName, type Locale } from '@city/domain';
import { itemTexts, type ItemDescription } from '../payments/index.ts';
import type { StaySale } from './stays.ts';

const titles = defineTexts({
  en: { parking: 'Parking', parkingExtension: 'Parking extension' },
  ar: { parking: 'رسوم وقوف', parkingExtension: 'تمديد الوقوف' },
});

export function describeStay(item: StaySale['item'], locale: Locale): ItemDescription {
  const [t, { code, duration }] = [itemTexts[locale], formats[locale]];
  return {
    title: titles[locale][item.product],
    facts: [
      [t.zone, code(item.zone.id)],
      [t.vehicle, plateName(item.plate, locale)],
      [t.duration, duration(item.durationMinutes)],
    ],
    particulars: [[t.place, item.zone.name[locale]]],
  };
}
