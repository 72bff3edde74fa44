import { defineTexts, formats, localise, openingHoursInWords } from '@city/domain';
import { describing } from '../../platform/imports/describing.ts';
import { metresMoved } from './moves.ts';
import type { StoredLocation } from './read-locations.ts';

const texts = defineTexts({
  en: {
    id: 'Id',
    category: 'Category',
    latitude: 'Latitude',
    longitude: 'Longitude',
    position: 'Position',
    hours: 'Hours',
    readAs: 'Read as',
    closures: 'Closed on',
    lanes: 'Lanes',
    sample: 'Sample',
    moves: 'It moves by',
  },
  ar: {
    id: 'المعرّف',
    category: 'الفئة',
    latitude: 'خط العرض',
    longitude: 'خط الطول',
    position: 'الموقع',
    hours: 'ساعات العمل',
    readAs: 'تُقرأ',
    closures: 'أيام الإغلاق',
    lanes: 'المسارات',
    sample: 'تجريبي',
    moves: 'ينتقل مسافة',
  },
});

export const factName = (fact: keyof typeof texts.en) => localise((locale) => texts[locale][fact]);

export const describeLocation = describing<StoredLocation>(
  ({ sourceId, point, hours, schedule, closures, lanes, isSample }, locale) => {
    const [t, { code, list, date }] = [texts[locale], formats[locale]];
    const week = schedule ? openingHoursInWords(schedule, locale) : [];
    return {
      [t.id]: sourceId ? code(sourceId) : '',
      [t.position]: code(`${point.latitude} ${point.longitude}`),
      [t.hours]: hours ? code(hours) : '',
      [t.readAs]: list(week.map(({ days, times }) => `${days} ${times}`)),
      [t.closures]: list(closures.map(date)),
      [t.lanes]: lanes ? String(lanes) : '',
      [t.sample]: isSample ? '✓' : '',
    };
  },
  (before, after, locale) => {
    const metres = metresMoved(before, after);
    return metres > 0 && `${texts[locale].moves} ${formats[locale].distance(metres)}`;
  },
);
