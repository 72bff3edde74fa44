import { hash } from 'node:crypto';
import type { Location } from '@city/contract';
import {
  ownDirection,
  searchKey,
  type Localised,
  type LocationCategory,
  type Point,
} from '@city/domain';
import { MAX_NAME_LENGTH, readName, wholeNumber } from '../../platform/imports/fields.ts';
import {
  readRecords,
  refuseFile,
  wordsOf,
  type Entry,
  type FieldCheck,
  type FieldReader,
  type Parsed,
} from '../../platform/imports/parse-records.ts';
import {
  legibleText,
  pointAt,
  readCategory,
  readClosures,
  readDegrees,
  readPointGeometry,
  readYesOrNo,
} from './location-fields.ts';
import { readLocationEntries } from './read-entries.ts';
import { readOpeningHours } from './read-opening-hours.ts';

const MAX_LOCATIONS = 20_000;
const MAX_HOURS_LENGTH = 500;
const MAX_LANES = 100;

const EXPECTED = {
  en: 'The file holds no location. It must be CSV or XLSX with a header of name, lat and lng, or GeoJSON or KML with points.',
  ar: 'لا يحتوي الملف على مواقع. يجب أن يكون CSV أو XLSX بأعمدة name و lat و lng، أو GeoJSON أو KML فيه نقاط.',
};

type Details = Pick<Location, 'hours' | 'schedule' | 'closures' | 'lanes'>;

/** What a file says of a location. A name that it does not give is empty. */
export type GivenLocation = Omit<Location, keyof Details> & Partial<Details>;

type Row = Omit<GivenLocation, 'id'> & { id: string | undefined };

export const eitherName = ({ en, ar }: Localised) => en || ar;
const inArabic = ({ en, ar }: Localised) => ownDirection(ar || en);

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
  const ar = field('nameAr', legibleText(MAX_NAME_LENGTH), '');
  return { en: field('nameEn', legibleText(MAX_NAME_LENGTH), ar ? '' : undefined), ar };
}

function readRow(field: FieldReader, has: FieldCheck, usualCategory: LocationCategory | undefined) {
  const category = field('category', readCategory, usualCategory);
  const hours = field<string | null>('hours', legibleText(MAX_HOURS_LENGTH), null);
  return {
    id: field('id', readName, '') || undefined,
    category,
    name: readNames(field),
    point: readPoint(field),
    ...(has('hours') && { hours, schedule: hours ? readOpeningHours(hours) : null }),
    ...(has('closures') && { closures: field('closures', readClosures, []) }),
    ...(has('lanes') &&
      category === 'testCentre' && { lanes: field('lanes', wholeNumber(1, MAX_LANES), 1) }),
    isSample: field('sample', readYesOrNo, false),
  };
}

/** Known by its category and its id, or else its name. A chain's branches are told apart by position. */
function identify(rows: Row[]): Parsed<GivenLocation> {
  const keyOf = ({ category, id, name }: Row) => `${category} ${id ?? searchKey(eitherName(name))}`;
  const namesakes = Map.groupBy(rows, keyOf);
  const locations = new Map<string, GivenLocation>();
  for (const row of rows) {
    const isBranch = namesakes.get(keyOf(row))?.length !== 1;
    const id = hash('sha256', keyOf(row) + (isBranch ? JSON.stringify(row.point) : '')).slice(
      0,
      16,
    );
    if (locations.has(id))
      return refuseFile({
        en: `${eitherName(row.name)} is listed twice at one position.`,
        ar: `الموقع ${inArabic(row.name)} مذكور مرتين في الموضع نفسه.`,
      });
    locations.set(id, { ...row, id });
  }
  return { records: [...locations.values()], problems: [], remarks: rows.flatMap(remarksOn) };
}

function remarksOn({ name, category, hours, schedule }: Row): Localised[] {
  if (schedule) return [];
  if (category === 'testCentre')
    return [
      {
        en: `${eitherName(name)} can be booked only if it has hours such as Mon-Sat 07:00-22:00.`,
        ar: `لا يمكن الحجز في ${inArabic(name)} دون ساعات عمل مثل Mon-Sat 07:00-22:00.`,
      },
    ];
  return hours
    ? [
        {
          en: `The hours of ${eitherName(name)} were not understood, and are shown as written.`,
          ar: `تعذّر فهم ساعات عمل ${inArabic(name)}، وستُعرض كما كُتبت.`,
        },
      ]
    : [];
}

/** `category` is for the entries that name none. */
export async function parseLocationFile(
  bytes: Buffer,
  category?: LocationCategory,
): Promise<Parsed<GivenLocation>> {
  let entries: Entry[];
  try {
    entries = await readLocationEntries(bytes);
  } catch (error) {
    return refuseFile({
      en: `The file cannot be read. ${wordsOf(error).en}.`,
      ar: `تعذّرت قراءة الملف. ${wordsOf(error).ar}.`,
    });
  }
  if (entries.length === 0) return refuseFile(EXPECTED);
  if (entries.length > MAX_LOCATIONS)
    return refuseFile({
      en: `The file holds more than ${MAX_LOCATIONS} locations.`,
      ar: `يحتوي الملف على أكثر من ${MAX_LOCATIONS} موقع.`,
    });

  const { records, problems } = readRecords<Row>(entries, (field, has) =>
    readRow(field, has, category),
  );
  return problems.length > 0 ? { records: [], problems } : identify(records);
}
