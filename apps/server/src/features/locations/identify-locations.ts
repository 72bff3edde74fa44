import { hash } from 'node:crypto';
import { distanceMetres, searchKey, type Localised } from '@city/domain';
import type { Parsed } from '../../platform/imports/parse-records.ts';
import { eitherName, nameInArabic, type LocationRow } from './parse-location-file.ts';
import type { StoredLocation } from './read-locations.ts';

/** A namesake within this distance is the same branch, with its pin put right. */
const SAME_BRANCH_METRES = 500;

/** The side of a square of the map that is at least so wide. */
const SQUARE_DEGREES = 0.005;
const NEIGHBOURS = [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => ({ north, east })));

export type GivenLocation = LocationRow & { id: string; sourceId?: string };

type Place = Pick<LocationRow, 'category' | 'name' | 'point'>;

const idFor = (key: string) => hash('sha256', key).slice(0, 16);
const keyOfId = ({ category }: Place, id: string) => `${category} ${id}`;
const keyOfName = (place: Place, name = eitherName(place.name)) => keyOfId(place, searchKey(name));
const keyOfSpot = (place: Place) =>
  `${keyOfName(place)} ${place.point.latitude} ${place.point.longitude}`;

const listedTwice = ({ name }: Place): Localised => ({
  en: `${eitherName(name)} is listed twice at one position.`,
  ar: `الموقع ${nameInArabic(name)} مذكور مرتين في الموضع نفسه.`,
});

const newBranch = ({ name }: Place): Localised => ({
  en: `${eitherName(name)} gets a new branch. If it is one that has moved, remove the old one afterwards.`,
  ar: `يُضاف فرع جديد باسم ${nameInArabic(name)}. إن كان فرعًا انتقل فاحذف القديم بعد الاستيراد.`,
});

const notBookable = ({ name }: Place): Localised => ({
  en: `${eitherName(name)} can be booked only if it has hours such as Mon-Sat 07:00-22:00.`,
  ar: `لا يمكن الحجز في ${nameInArabic(name)} دون ساعات عمل مثل Mon-Sat 07:00-22:00.`,
});

const squareOf = ({ point }: Place, { north = 0, east = 0 } = {}) =>
  `${Math.floor(point.latitude / SQUARE_DEGREES) + north} ${Math.floor(point.longitude / SQUARE_DEGREES) + east}`;

/**
 * Gives a row's namesakes, in the whole city or in some of its areas. Arabic names are compared only
 * where one side has no English name.
 */
function namesakesAmong(locations: StoredLocation[], areaOf: (place: Place) => string = () => '') {
  const inEnglish = Map.groupBy(locations, (one) => areaOf(one) + keyOfName(one));
  const inArabic = Map.groupBy(locations, (one) => areaOf(one) + keyOfName(one, one.name.ar));
  return (row: LocationRow, areas = ['']) => {
    const [key, arabicKey] = [keyOfName(row), keyOfName(row, row.name.ar)];
    return areas.flatMap(
      (area) =>
        (row.name.en ? inEnglish : inArabic).get(area + key) ??
        inEnglish.get(area + arabicKey) ??
        [],
    );
  };
}

/** Pairs rows with stored locations, one to one, by the surest evidence first. */
function match(rows: LocationRow[], current: StoredLocation[], removed: StoredLocation[]) {
  const matches = new Map<LocationRow, StoredLocation>();
  const taken = new Set<StoredLocation>();
  const unmatched = () => rows.filter((row) => !matches.has(row));
  const pair = (row: LocationRow, location: StoredLocation | undefined) => {
    if (!location || matches.has(row) || taken.has(location)) return;
    if (row.id && location.sourceId && row.id !== location.sourceId) return;
    matches.set(row, location);
    taken.add(location);
  };

  // A location from 1.0.0 has no `sourceId`, but its own id was made from its file's.
  const byId = new Map(
    [...removed, ...current].map((one) => [
      one.sourceId ? idFor(keyOfId(one, one.sourceId)) : one.id,
      one,
    ]),
  );
  for (const row of rows) if (row.id) pair(row, byId.get(idFor(keyOfId(row, row.id))));

  for (const locations of [current, removed]) {
    // By squares, so that a large chain's branches are not each measured against all.
    const namesakesIn = namesakesAmong(locations, squareOf);
    const nearestFirst = unmatched()
      .flatMap((row) =>
        namesakesIn(
          row,
          NEIGHBOURS.map((step) => squareOf(row, step)),
        )
          .map((location) => ({ row, location, metres: distanceMetres(row.point, location.point) }))
          .filter(({ metres }) => metres <= SAME_BRANCH_METRES),
      )
      .sort((a, b) => a.metres - b.metres);
    for (const { row, location } of nearestFirst) pair(row, location);
  }

  // A name that only one row and one location have is the same place, however far it has gone.
  const [namesakesOf, rowsByName] = [
    namesakesAmong(current),
    Map.groupBy(rows, (row) => keyOfName(row)),
  ];
  const withoutId = unmatched().filter(({ id }) => !id);
  for (const row of withoutId) {
    if (namesakesOf(row).length === 1 && rowsByName.get(keyOfName(row))?.length === 1)
      pair(row, namesakesOf(row)[0]);
  }
  const newBranches = withoutId.filter(
    (row) => !matches.has(row) && namesakesOf(row).some((one) => !taken.has(one)),
  );
  return { matches, newBranches };
}

/** Gives each row the id of the location that it speaks of, or a new one that a second try would repeat. */
export function identifyLocations(
  parsed: Parsed<LocationRow>,
  current: StoredLocation[] = [],
  removed: StoredLocation[] = [],
): Parsed<GivenLocation> {
  const { records: rows, remarks = [] } = parsed;
  const atOneSpot = Map.groupBy(
    rows.filter(({ id }) => !id),
    keyOfSpot,
  );
  const doubles = [...atOneSpot.values()].flatMap(([, second]) => second ?? []);
  if (doubles.length > 0) return { ...parsed, records: [], problems: doubles.map(listedTwice) };

  const { matches, newBranches } = match(rows, current, removed);
  const ids = new Set([...current, ...removed].map(({ id }) => id));
  const newId = (row: LocationRow) => {
    let id = idFor(row.id ? keyOfId(row, row.id) : keyOfName(row));
    while (ids.has(id)) id = idFor(id + keyOfSpot(row));
    ids.add(id);
    return id;
  };
  const withoutHours = rows.filter(
    (row) => row.category === 'testCentre' && !{ ...matches.get(row), ...row }.schedule,
  );
  return {
    ...parsed,
    records: rows.map((row) => ({
      ...row,
      ...(row.id && { sourceId: row.id }),
      id: matches.get(row)?.id ?? newId(row),
    })),
    remarks: [...remarks, ...withoutHours.map(notBookable), ...newBranches.map(newBranch)],
  };
}
