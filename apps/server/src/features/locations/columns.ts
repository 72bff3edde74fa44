import { foldName } from '../../platform/imports/fields.ts';

const OTHER_NAMES = {
  nameEn: ['english name', 'name english', 'name', 'title', 'location name'],
  nameAr: ['arabic name', 'name arabic', 'الاسم'],
  lat: ['latitude', 'y', 'خط العرض'],
  lng: ['longitude', 'lon', 'long', 'x', 'خط الطول'],
  hours: ['opening hours', 'working hours', 'timings', 'ساعات العمل'],
};

/** Published lists put their subject first, as in `stop_name` or `Centre Latitude`. */
const ENDINGS: Record<string, RegExp> = {
  nameEn: /(?<!ARABIC)NAME(EN)?$/,
  nameAr: /NAMEAR$/,
  lat: /LATITUDE$/,
  lng: /LONGITUDE$/,
};

/** For each of our fields that the file has, the file's own heading for it. */
export function matchColumns(headings: string[]): Map<string, string> {
  const folded = headings.map((heading) => foldName(heading).replace(/[():.]/g, ''));
  return new Map(
    Object.entries(OTHER_NAMES).flatMap(([field, others]) => {
      const named = [field, ...others].map((name) => folded.indexOf(foldName(name)));
      const position =
        named.find((at) => at >= 0) ?? folded.findIndex((one) => ENDINGS[field]?.test(one));
      const heading = headings[position];
      return heading === undefined ? [] : [[field, heading]];
    }),
  );
}
