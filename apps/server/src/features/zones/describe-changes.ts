import { isDeepStrictEqual } from 'node:util';
import type { TariffException, Zone } from '@city/contract';
import {
  defineTexts,
  describeChange,
  formats,
  localise,
  WEEKDAY_NAMES,
  WEEKDAYS,
  type Locale,
  type Localised,
  type PaidPeriod,
} from '@city/domain';

const texts = defineTexts({
  en: {
    name: 'Name',
    type: 'Type',
    types: { street: 'on street', offStreet: 'car park' },
    rate: 'Hourly rate',
    longestStay: 'Longest stay',
    capacity: 'Spaces',
    outline: 'New outline',
    allDay: 'paid all day',
    free: 'free',
    separator: '; ',
  },
  ar: {
    name: 'الاسم',
    type: 'النوع',
    types: { street: 'مواقف جانبية', offStreet: 'ساحة مواقف' },
    rate: 'تعرفة الساعة',
    longestStay: 'أقصى مدة للوقوف',
    capacity: 'عدد المواقف',
    outline: 'حدود جديدة',
    allDay: 'مدفوع طوال اليوم',
    free: 'مجاني',
    separator: '؛ ',
  },
});

function describeHours(periods: PaidPeriod[] | undefined, locale: Locale): string {
  const { code, money, list } = formats[locale];
  if (!periods) return texts[locale].allDay;
  const parts = periods.map(
    ({ from, to, rateFilsPerHour: rate }) =>
      code(`${from}–${to}`) + (rate ? ` (${money(rate)})` : ''),
  );
  return list(parts) || texts[locale].free;
}

function factsOf(zone: Zone, locale: Locale): Record<string, string> {
  const [t, format] = [texts[locale], formats[locale]];
  return {
    [t.name]: `${zone.name.en} / ${zone.name.ar}`,
    [t.type]: t.types[zone.type],
    [t.rate]: format.money(zone.rateFilsPerHour),
    [t.longestStay]: format.duration(zone.maxMinutes),
    [t.capacity]: String(zone.capacity),
    ...Object.fromEntries(
      WEEKDAYS.map((day) => [
        WEEKDAY_NAMES[day][locale],
        describeHours(zone.schedule?.[day], locale),
      ]),
    ),
  };
}

/** In words, for an import's preview and for the audit log. */
export function describeZoneChanges(before: Zone, after: Zone): Localised {
  return localise((locale) => {
    const earlier = factsOf(before, locale);
    const changes = Object.entries(factsOf(after, locale))
      .filter(([what, value]) => earlier[what] !== value)
      .map(([what, value]) => describeChange[locale](what, earlier[what] ?? '', value));
    if (!isDeepStrictEqual(before.polygon, after.polygon)) changes.push(texts[locale].outline);
    return changes.join(texts[locale].separator);
  });
}

export function describeException({
  name,
  firstDay,
  lastDay,
  periods,
  zoneIds,
}: TariffException): Localised {
  return localise((locale) =>
    [
      name[locale],
      formats[locale].dateRange(firstDay, lastDay),
      describeHours(periods, locale),
      ...(zoneIds ?? []),
    ].join(texts[locale].separator),
  );
}
