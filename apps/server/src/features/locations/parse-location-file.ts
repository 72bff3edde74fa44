import type { Location } from '@city/contract';
import { ownDirection, type Localised, type LocationCategory, type Point } from '@city/domain';
import { NAME_FIELDS, type Fields } from '../../platform/imports/columns.ts';
import { readLine, readName, wholeNumber } from '../../platform/imports/fields.ts';
import { parsePlaceFile, type ImportFile } from '../../platform/imports/parse-place-file.ts';
import type { FieldCheck, FieldReader, Parsed } from '../../platform/imports/parse-records.ts';
import { factName } from './describe-location.ts';
import {
  pointAt,
  readCategory,
  readClosures,
  readDegrees,
  readPointGeometry,
  readYesOrNo,
} from './location-fields.ts';
import { readOpeningHours } from './read-opening-hours.ts';

const MAX_HOURS_LENGTH = 500;
const MAX_LANES = 100;

const COORDINATE = { isKey: true, isCoordinate: true };

const FIELDS: Fields = {
  ...NAME_FIELDS,
  lat: {
    ...COORDINATE,
    name: factName('latitude'),
    synonyms: [/^(LATITUDE|خطالعرض)$/, /LATITUDE$/, /^Y$/],
  },
  lng: {
    ...COORDINATE,
    name: factName('longitude'),
    synonyms: [/^(LONGITUDE|LONG?|خطالطول)$/, /LONGITUDE$/, /^X$/],
  },
  category: { name: factName('category') },
  hours: { name: factName('hours'), synonyms: [/^((OPENING|WORKING)HOURS|TIMINGS|ساعاتالعمل)$/] },
  closures: { name: factName('closures') },
  lanes: { name: factName('lanes') },
  id: { name: factName('id') },
  sample: { name: factName('sample') },
};

/** What a file says of a location. A name that it does not give is empty. */
export interface LocationRow
  extends
    Pick<Location, 'category' | 'name' | 'point'>,
    Partial<Pick<Location, 'hours' | 'schedule' | 'closures' | 'lanes' | 'isSample'>> {
  /** The file's own. */
  id: string | undefined;
}

export const eitherName = ({ en, ar }: Localised) => en || ar;
export const nameInArabic = ({ en, ar }: Localised) => ownDirection(ar || en);

function readPoint(field: FieldReader) {
  const drawn = field<Point | null>('geometry', readPointGeometry, null);
  if (drawn !== null) return drawn;
  const latitude = field('lat', readDegrees);
  return field('lng', (value) => {
    const longitude = readDegrees(value);
    return latitude === undefined ? undefined : pointAt([longitude, latitude]);
  });
}

/** One of the two is enough. */
function readNames(field: FieldReader) {
  const ar = field('nameAr', readName, '');
  return { en: field('nameEn', readName, ar ? '' : undefined), ar };
}

function readRow(field: FieldReader, has: FieldCheck, usualCategory: LocationCategory | undefined) {
  const category = field('category', readCategory, usualCategory);
  const hours = field<string | null>('hours', (value) => readLine(value, MAX_HOURS_LENGTH), null);
  const lanes = category === 'testCentre' && field('lanes', wholeNumber(1, MAX_LANES), 0);
  return {
    id: field('id', readName, '') || undefined,
    category,
    name: readNames(field),
    point: readPoint(field),
    ...(has('hours') && { hours, schedule: hours ? readOpeningHours(hours) : null }),
    ...(has('closures') && { closures: field('closures', readClosures, []) }),
    ...(has('sample') && { isSample: field('sample', readYesOrNo, false) }),
    ...(lanes && { lanes }),
  };
}

const notUnderstood = ({ name }: LocationRow): Localised => ({
  en: `The hours of ${eitherName(name)} were not understood, and are shown as written.`,
  ar: `تعذّر فهم ساعات عمل ${nameInArabic(name)}، وستُعرض كما كُتبت.`,
});

/** `category` is for the entries that name none. */
export async function parseLocationFile(
  file: ImportFile,
  category?: LocationCategory,
): Promise<Parsed<LocationRow>> {
  const parsed = await parsePlaceFile<LocationRow>(file, FIELDS, (field, has) =>
    readRow(field, has, category),
  );
  const unclear = parsed.records.filter(({ hours, schedule }) => hours && !schedule);
  return { ...parsed, remarks: [...(parsed.remarks ?? []), ...unclear.map(notUnderstood)] };
}
