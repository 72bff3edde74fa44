import type { TariffException } from '@city/contract';
import { formats, leftToRight, WEEKDAYS, type DayRange, type PaidPeriod } from '@city/domain';
import { asText, ReadError, readName, refuse, suchAs } from '../../../platform/imports/fields.ts';
import type { FieldCheck, FieldReader } from '../../../platform/imports/parse-records.ts';
import { parseStrictList } from '../../../platform/imports/parse-strict-list.ts';
import { readDay } from '../../../platform/imports/read-day.ts';
import { readDays, tidyHours } from '../../../platform/imports/weekdays.ts';
import { fallsOnADay, type Targets } from '../exceptions/check-exception.ts';

import { readPaidHours } from './read-schedule.ts';
import { readCode } from './zone-fields.ts';

const readId = (value: unknown) => readName(value).toLowerCase();

const dayFrom = (earliest: string | undefined) => (value: unknown) => {
  const day = readDay(value);
  return earliest && day < earliest
    ? refuse({ en: `${earliest} or later`, ar: `${formats.ar.date(earliest)} أو بعده` }, value)
    : day;
};

const weekdaysWithin =
  ({ firstDay, lastDay }: Partial<DayRange>) =>
  (value: unknown) => {
    const list: unknown[] = Array.isArray(value) ? value : [value];
    const named = list.flatMap((days) => tidyHours(days).split(',')).flatMap(readDays);
    const days = WEEKDAYS.filter((day) => named.includes(day));
    return firstDay && lastDay && !fallsOnADay({ firstDay, lastDay, days })
      ? refuse({ en: 'days that fall within its dates', ar: 'أيامًا تقع ضمن تواريخه' }, value)
      : days;
  };

function readEventHours(value: unknown): PaidPeriod[] {
  const events = readPaidHours(value);
  return events.length > 0 && events.every(({ rateFilsPerHour }) => rateFilsPerHour)
    ? events
    : refuse(
        suchAs({ en: 'hours with a rate', ar: 'ساعات مع تعرفتها' }, '17:00-22:00 @ 25'),
        value,
      );
}

const TARGET_NAMES = {
  zones: { en: 'a zone', ar: 'منطقة' },
  scheduledZones: { en: 'a zone with a schedule', ar: 'منطقة ذات جدول' },
  tariffs: { en: 'a tariff', ar: 'تعرفة' },
};

const codesAmong = (targets: Targets, kind: keyof Targets) => (value: unknown) => {
  const list: unknown[] = Array.isArray(value) ? value : asText(value).split(/[,;،]/);
  if (list.length === 0)
    refuse({ en: 'at least one code, or left out', ar: 'رمزًا واحدًا على الأقل، أو يُحذف' }, value);
  const codes = [...new Set(list.map(readCode))].sort();
  const stray = codes.find((code) => !targets[kind].has(code));
  if (!stray) return codes;
  throw new ReadError({
    en: `names ${stray}, which is not ${TARGET_NAMES[kind].en}`,
    ar: `يذكر ${leftToRight(stray)} وهي ليست ${TARGET_NAMES[kind].ar}`,
  });
};

function readException(field: FieldReader, has: FieldCheck, targets: Targets) {
  const firstDay = field('firstDay', dayFrom(undefined));
  const lastDay = field('lastDay', dayFrom(firstDay));
  const events = field('eventHours', readEventHours, []);
  const isEvent = events?.length !== 0;
  const periods = field<PaidPeriod[] | null>(
    'paidHours',
    readPaidHours,
    isEvent ? null : undefined,
  );
  // A blank is refused, since it would be taken for the whole city.
  const codes = (name: string, kind: keyof Targets) =>
    has(name) ? field(name, codesAmong(targets, kind)) : null;
  return {
    id: field('id', readId),
    name: { en: field('nameEn', readName), ar: field('nameAr', readName) },
    firstDay,
    lastDay,
    days: field<TariffException['days']>('days', weekdaysWithin({ firstDay, lastDay }), null),
    periods,
    events,
    zoneIds: codes('zones', periods ? 'scheduledZones' : 'zones'),
    tariffIds: codes('tariffs', 'tariffs'),
  };
}

const withoutNulls = (entry: object) =>
  Object.fromEntries(Object.entries(entry).filter(([, value]) => value !== null));

export const parseExceptionFile = (bytes: Buffer, targets: Targets) =>
  parseStrictList<TariffException>(
    bytes,
    {
      noun: { en: 'Exception', ar: 'الاستثناء' },
      expected: {
        en: 'a JSON list with at least one exception',
        ar: 'قائمة JSON فيها استثناء واحد على الأقل',
      },
      fields: 'id nameEn nameAr firstDay lastDay days paidHours eventHours zones tariffs'.split(
        ' ',
      ),
      read: (field, has) => readException(field, has, targets),
    },
    withoutNulls,
  );
