import {
  boundsAround,
  boundsOf,
  boundsOverlap,
  centreOf,
  METRES_PER_DEGREE,
  nearestTo,
  shrinkAt,
  toPoint,
  type Coordinate,
  type Outline,
  type Point,
} from './geography.ts';

/** Kerbs lie on a zone's edge, and towers throw a fix further off than it admits. */
const KERB_METRES = 25;
/** A rougher fix cannot tell neighbouring zones apart. */
export const PRECISE_METRES = 100;

export interface Fix {
  point: Point;
  accuracyMetres: number;
}

/** Each side of a ring, in metres east and north of a point. A zone is small enough to be flat. */
function sidesAround({ latitude, longitude }: Point, ring: Coordinate[]) {
  const eastScale = METRES_PER_DEGREE * shrinkAt(latitude);
  const corners = ring.map(([east, north]) => ({
    x: (east - longitude) * eastScale,
    y: (north - latitude) * METRES_PER_DEGREE,
  }));
  return corners.map((a, index) => ({ a, b: corners[index + 1] ?? a }));
}

type Side = ReturnType<typeof sidesAround>[number];

const passesToTheEast = ({ a, b }: Side) =>
  a.y > 0 !== b.y > 0 && a.x - (a.y * (b.x - a.x)) / (b.y - a.y) > 0;

function metresTo({ a, b }: Side): number {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = Math.min(1, Math.max(0, -(a.x * dx + a.y * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(a.x + along * dx, a.y + along * dy);
}

export const encloses = ({ coordinates }: Outline, point: Point) =>
  coordinates.some(
    (rings) =>
      rings.flatMap((ring) => sidesAround(point, ring)).filter(passesToTheEast).length % 2 === 1,
  );

/** Zero for a point within it. */
export function metresOutside(outline: Outline, point: Point): number {
  if (encloses(outline, point)) return 0;
  return outline.coordinates
    .flat()
    .flatMap((ring) => sidesAround(point, ring))
    .reduce((least, side) => Math.min(least, metresTo(side)), Infinity);
}

/** True only when the fix's error cannot explain it. */
export const isClearlyOutside = (outline: Outline, { point, accuracyMetres }: Fix) =>
  metresOutside(outline, point) > accuracyMetres + KERB_METRES;

/** Where to send a driver: the middle, or the corner nearest to it when a zone bends round its middle. */
export function destinationIn(outline: Outline): Point {
  const middle = centreOf(boundsOf(outline));
  if (encloses(outline, middle)) return middle;
  const corners = outline.coordinates.flat(2).map((corner) => ({ point: toPoint(corner) }));
  return nearestTo(middle, corners)?.point ?? middle;
}

function extentOf(outline: Outline): number {
  const { west, south, east, north } = boundsOf(outline);
  return (east - west) * (north - south);
}

/** Of a car park and the district around it, the car park. */
export function zoneAt<Zone extends { polygon: Outline }>(
  zones: Zone[],
  fix: Fix,
): Zone | undefined {
  if (fix.accuracyMetres > PRECISE_METRES) return undefined;
  const here = boundsAround(fix.point, 0);
  return zones
    .filter(({ polygon }) => boundsOverlap(boundsOf(polygon), here) && encloses(polygon, fix.point))
    .sort((a, b) => extentOf(a.polygon) - extentOf(b.polygon))[0];
}
