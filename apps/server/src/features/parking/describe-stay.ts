import { defineTexts, formats, plateFact, zoneFact, type Locale } from '@city/domain';
import { itemTexts, type ItemDescription } from '../payments/index.ts';
import type { StaySale } from './stays.ts';

const titles = defineTexts({
  en: {
    parking: 'Parking',
    parkingExtension: 'Parking extension',
    meteredParking: 'Parking: until I leave',
    parkingCorrection: 'Parking correction',
  },
  ar: {
    parking: 'رسوم وقوف',
    parkingExtension: 'تمديد الوقوف',
    meteredParking: 'رسوم وقوف: حتى أغادر',
    parkingCorrection: 'تصحيح الوقوف',
  },
});

export function describeStay(item: StaySale['item'], locale: Locale): ItemDescription {
  const [t, { duration }] = [itemTexts[locale], formats[locale]];
  return {
    title: titles[locale][item.product],
    facts: [
      zoneFact(t.zone, item.zone.id, locale),
      plateFact(t.vehicle, item.plate, locale),
      [t.duration, duration(item.durationMinutes)],
    ],
    particulars: [[t.place, item.zone.name[locale]]],
  };
}
