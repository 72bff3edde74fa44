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

export const isInCity = (point: Point) => boundsOverlap(CITY_BOUNDS, boundsAround(point, 0));

export function boundsOf(outline: Outline): Bounds {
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

const METRES_PER_DEGREE = 111_195;

/** In a straight line. Across one city, the ground can be taken as flat. */
export function distanceMetres(a: Point, b: Point): number {
  const shrink = Math.cos(((a.latitude + b.latitude) / 2) * (Math.PI / 180));
  return (
    METRES_PER_DEGREE * Math.hypot(a.latitude - b.latitude, (a.longitude - b.longitude) * shrink)
  );
}

export const spanOf = ({ west, south, east, north }: Bounds) =>
  Math.max(east - west, north - south);
