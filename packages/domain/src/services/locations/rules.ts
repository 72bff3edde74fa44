import { formats } from '../../basics/formats.ts';
import type { Locale, Localised } from '../../basics/language.ts';
import { dubaiDate, dubaiTime, type Instant } from '../../basics/time.ts';
import { searchFor } from '../../basics/typed-input.ts';
import { distanceMetres, type Point } from '../../places/geography.ts';
import {
  dayRuns,
  weekdayOf,
  type PaidPeriod,
  type WeeklySchedule,
} from '../../places/weekly-schedules.ts';

export const LOCATION_CATEGORIES = [
  'serviceCentre',
  'tollGate',
  'kiosk',
  'eyeTest',
  'drivingSchool',
  'testCentre',
] as const;
export type LocationCategory = (typeof LOCATION_CATEGORIES)[number];

export const LOCATION_CATEGORY_NAMES: Record<LocationCategory, Localised> = {
  serviceCentre: { en: 'Service centre', ar: 'مركز إسعاد المتعاملين' },
  tollGate: { en: 'Toll gate', ar: 'بوابة سالك' },
  kiosk: { en: 'Smart kiosk', ar: 'كشك ذكي' },
  eyeTest: { en: 'Eye test centre', ar: 'مركز فحص نظر' },
  drivingSchool: { en: 'Driving school', ar: 'معهد تعليم القيادة' },
  testCentre: { en: 'Vehicle test centre', ar: 'مركز فحص فني' },
};

export interface OpeningHours {
  /** Null when the hours are not given, or could not be understood. */
  schedule: WeeklySchedule | null;
  /** Days on which it stays shut. */
  closures: string[];
}

export const openingPeriods = ({ schedule, closures }: OpeningHours, day: string) =>
  schedule && !closures.includes(day) ? schedule[weekdayOf(day)] : [];

export function isOpenAt(hours: OpeningHours, moment: Instant): boolean {
  const time = dubaiTime(moment);
  return openingPeriods(hours, dubaiDate(moment)).some(({ from, to }) => from <= time && time < to);
}

const ALL_DAY: Localised = { en: '24 hours', ar: 'على مدار الساعة' };
const CLOSED: Localised = { en: 'Closed', ar: 'مغلق' };

export function openingHoursInWords(schedule: WeeklySchedule, locale: Locale) {
  const { code, list } = formats[locale];
  const span = ({ from, to }: PaidPeriod) =>
    from === '00:00' && to === '24:00' ? ALL_DAY[locale] : `${code(from)}–${code(to)}`;
  return dayRuns(schedule).map(({ days, periods }) => ({
    days: days[locale],
    times: list(periods.map(span)) || CLOSED[locale],
  }));
}

/** Nearest first, or by name when it is not known where the user is. */
export function sortPlaces<Place extends { name: Localised; point: Point }>(
  places: Place[],
  from: Point | undefined,
  locale: Locale,
): (Place & { metres?: number })[] {
  // Hermes would make a collator for each call of localeCompare.
  const names = new Intl.Collator(locale);
  return places
    .map((place) => ({ ...place, metres: from && distanceMetres(from, place.point) }))
    .sort(
      (a, b) => (a.metres ?? 0) - (b.metres ?? 0) || names.compare(a.name[locale], b.name[locale]),
    );
}

export function searchLocations<Place extends { name: Localised; category: LocationCategory }>(
  places: Place[],
  typed: string,
): Place[] {
  const isFoundIn = searchFor(typed);
  return places.filter(({ name, category }) => isFoundIn(name, LOCATION_CATEGORY_NAMES[category]));
}
