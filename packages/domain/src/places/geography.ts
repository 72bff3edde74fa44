import type { Localised } from '../basics/language.ts';

export interface Point {
  latitude: number;
  longitude: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export type Coordinate = [longitude: number, latitude: number];

/** GeoJSON: polygons, each an outer ring followed by its holes. */
export interface Outline {
  type: 'MultiPolygon';
  coordinates: Coordinate[][][];
}

/** A box around the whole emirate, from Jebel Ali to Hatta. */
export const CITY_BOUNDS: Bounds = { west: 54.7, south: 24.55, east: 56.25, north: 25.45 };

export const toPoint = ([longitude, latitude]: Coordinate): Point => ({ latitude, longitude });

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;
}

export function boundsAround({ latitude, longitude }: Point, marginDegrees: number): Bounds {
  return {
    west: longitude - marginDegrees,
    south: latitude - marginDegrees,
    east: longitude + marginDegrees,
    north: latitude + marginDegrees,
  };
}

export const isNearCity = (point: Point) => boundsOverlap(CITY_BOUNDS, boundsAround(point, 0));

const measured = new WeakMap<Outline, Bounds>();

/** Remembered, since a city's outlines have a hundred thousand corners. */
export function boundsOf(outline: Outline): Bounds {
  const bounds = measured.get(outline) ?? measure(outline);
  measured.set(outline, bounds);
  return bounds;
}

function measure(outline: Outline): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const ring of outline.coordinates.flat()) {
    for (const [longitude, latitude] of ring) {
      bounds.west = Math.min(bounds.west, longitude);
      bounds.south = Math.min(bounds.south, latitude);
      bounds.east = Math.max(bounds.east, longitude);
      bounds.north = Math.max(bounds.north, latitude);
    }
  }
  return bounds;
}

/** A view that holds the points, with some streets around them. */
export function boundsOfPoints(points: Point[]): Bounds {
  if (points.length === 0) return CITY_BOUNDS;
  const ring = points.map(({ longitude, latitude }): Coordinate => [longitude, latitude]);
  const tight = boundsOf({ type: 'MultiPolygon', coordinates: [[ring]] });
  return boundsAround(centreOf(tight), spanOf(tight) * 0.6 + 0.01);
}

export function centreOf({ west, south, east, north }: Bounds): Point {
  return { latitude: (south + north) / 2, longitude: (west + east) / 2 };
}

export const METRES_PER_DEGREE = 111_195;

/** How much shorter a degree of longitude is than one of latitude. */
export const shrinkAt = (latitude: number) => Math.cos(latitude * (Math.PI / 180));

/** In a straight line. Across one city, the ground can be taken as flat. */
export function distanceMetres(a: Point, b: Point): number {
  const shrink = shrinkAt((a.latitude + b.latitude) / 2);
  return (
    METRES_PER_DEGREE * Math.hypot(a.latitude - b.latitude, (a.longitude - b.longitude) * shrink)
  );
}

export function nearestTo<Place extends { point: Point }>(
  from: Point,
  places: Place[],
): Place | undefined {
  const distances = places.map(({ point }) => distanceMetres(from, point));
  return places[distances.indexOf(Math.min(...distances))];
}

const HEADINGS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const RADIANS_PER_HEADING = (2 * Math.PI) / HEADINGS.length;

export type Heading = (typeof HEADINGS)[number];

export const HEADING_NAMES: Record<Heading, Localised> = {
  north: { en: 'north', ar: 'شمال' },
  northEast: { en: 'north-east', ar: 'شمال شرق' },
  east: { en: 'east', ar: 'شرق' },
  southEast: { en: 'south-east', ar: 'جنوب شرق' },
  south: { en: 'south', ar: 'جنوب' },
  southWest: { en: 'south-west', ar: 'جنوب غرب' },
  west: { en: 'west', ar: 'غرب' },
  northWest: { en: 'north-west', ar: 'شمال غرب' },
};

export function headingTo(from: Point, to: Point): Heading {
  const east = (to.longitude - from.longitude) * shrinkAt(from.latitude);
  const bearing = Math.atan2(east, to.latitude - from.latitude);
  return HEADINGS.at(Math.round(bearing / RADIANS_PER_HEADING)) ?? 'north';
}

export function movePoint({ latitude, longitude }: Point, heading: Heading, metres: number): Point {
  const bearing = HEADINGS.indexOf(heading) * RADIANS_PER_HEADING;
  const degrees = metres / METRES_PER_DEGREE;
  return {
    latitude: latitude + degrees * Math.cos(bearing),
    longitude: longitude + (degrees * Math.sin(bearing)) / shrinkAt(latitude),
  };
}

export const spanOf = ({ west, south, east, north }: Bounds) =>
  Math.max(east - west, north - south);
