import { isDeepStrictEqual } from 'node:util';
import type { TariffException, Zone } from '@city/contract';
import {
  dayRuns,
  defineTexts,
  formats,
  localise,
  periodsInWords,
  WEEKDAY_NAMES,
  type Locale,
  type WeeklySchedule,
} from '@city/domain';
import { describing } from '../../platform/imports/describing.ts';
import type { NewVersion } from './tariffs/versions.ts';

const texts = defineTexts({
  en: {
    code: 'Code',
    otherNames: 'Other names',
    type: 'Type',
    types: { street: 'on street', offStreet: 'car park' },
    tariff: 'Tariff',
    own: 'its own',
    rate: 'Hourly rate',
    longestStay: 'Longest stay',
    capacity: 'Spaces',
    outline: 'New outline',
    paidHours: 'Paid hours',
    eventHours: 'Event hours',
    firstDay: 'First day',
    dates: 'Dates',
    days: 'Days',
    steps: 'Steps',
    cap: 'Most in 24 hours',
    zones: 'Zones',
    tariffs: 'Tariffs',
    all: 'all',
    usual: 'as usual',
    none: 'none',
  },
  ar: {
    code: 'الرمز',
    otherNames: 'أسماء أخرى',
    type: 'النوع',
    types: { street: 'مواقف جانبية', offStreet: 'ساحة مواقف' },
    tariff: 'التعرفة',
    own: 'خاصة بها',
    rate: 'تعرفة الساعة',
    longestStay: 'أقصى مدة للوقوف',
    capacity: 'عدد المواقف',
    outline: 'حدود جديدة',
    paidHours: 'ساعات الدفع',
    eventHours: 'ساعات الفعالية',
    firstDay: 'اليوم الأول',
    dates: 'التواريخ',
    days: 'الأيام',
    steps: 'الشرائح',
    cap: 'الحد الأقصى لكل 24 ساعة',
    zones: 'المناطق',
    tariffs: 'التعرفات',
    all: 'الكل',
    usual: 'كالمعتاد',
    none: 'لا يوجد',
  },
});

export const factName = (fact: Exclude<keyof typeof texts.en, 'types'>) =>
  localise((locale) => texts[locale][fact]);

function weekInWords(schedule: WeeklySchedule | null, locale: Locale): string {
  if (!schedule) return texts[locale].all;
  const runs = dayRuns(schedule)
    .filter(({ periods }) => periods.length > 0)
    .map(({ days, periods }) => `${days[locale]} ${periodsInWords(periods, locale)}`);
  return formats[locale].list(runs) || texts[locale].none;
}

export const describeZone = describing<Zone>(
  (zone, locale) => {
    const [t, { code, money, duration, list }] = [texts[locale], formats[locale]];
    return {
      [t.otherNames]: list(zone.otherNames),
      [t.type]: t.types[zone.type],
      [t.tariff]: zone.tariffId ? code(zone.tariffId) : t.own,
      [t.rate]: money(zone.rateFilsPerHour),
      [t.longestStay]: duration(zone.maxMinutes),
      [t.capacity]: String(zone.capacity),
      [t.paidHours]: weekInWords(zone.schedule, locale),
    };
  },
  (before, after, locale) =>
    !isDeepStrictEqual(before.polygon, after.polygon) && texts[locale].outline,
);

export const describeVersion = describing((version: NewVersion, locale) => {
  const [t, { date, money, duration, list }] = [texts[locale], formats[locale]];
  return {
    [t.firstDay]: date(version.firstDay),
    [t.steps]: list(
      version.prices.map((one) => `${duration(one.minutes)} ${money(one.totalFils)}`),
    ),
    [t.cap]: version.capFils ? money(version.capFils) : t.none,
    [t.longestStay]: duration(version.maxMinutes),
    [t.paidHours]: weekInWords(version.schedule, locale),
  };
});

/** The first in full, and then what each later one changes. */
export const describeVersions = (versions: NewVersion[]) =>
  localise((locale) =>
    versions
      .map((after, index) => describeVersion({ before: versions[index - 1], after })[locale])
      .join('. '),
  );

export const describeException = describing((exception: TariffException, locale) => {
  const [t, { dateRange, code, list }] = [texts[locale], formats[locale]];
  const { firstDay, lastDay, days, periods, events, zoneIds, tariffIds } = exception;
  const unnamed = zoneIds || tariffIds ? t.none : t.all;
  return {
    [t.dates]: dateRange(firstDay, lastDay),
    [t.days]: days ? list(days.map((day) => WEEKDAY_NAMES[day][locale])) : t.all,
    [t.paidHours]: periods ? periodsInWords(periods, locale) || t.none : t.usual,
    [t.eventHours]: periodsInWords(events, locale) || t.none,
    [t.zones]: zoneIds ? list(zoneIds.map(code)) : unnamed,
    [t.tariffs]: tariffIds ? list(tariffIds.map(code)) : unnamed,
  };
});
