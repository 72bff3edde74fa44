import type { Coordinate, Outline, Point } from './geography.ts';
import { isClearlyOutside } from './whereabouts.ts';

/** Trade Centre roundabout, between the old town and the new. */
export const CITY_CENTRE: Point = { latitude: 25.23, longitude: 55.289 };

/** Reads `longitude,latitude` pairs that white space separates. */
export const sketchLine = (points: string) =>
  points
    .trim()
    .split(/\s+/)
    .map((point) => point.split(',').map(Number) as Coordinate);

// Freehand. The seaward side takes in the ports and every island that a road reaches.
const MAINLAND = sketchLine(`
  54.885,24.910 54.940,24.895 55.050,24.834 55.147,24.716 55.201,24.657 55.335,24.620 55.525,24.648
  55.555,24.665 55.598,24.710 55.740,24.755 55.719,24.835 55.664,24.988 55.665,25.052 55.631,25.211
  55.386,25.303 55.375,25.298 55.363,25.299 55.354,25.311 55.356,25.329 55.315,25.348 55.280,25.315
  55.247,25.288 55.243,25.250 55.218,25.222 55.188,25.190 55.170,25.150 55.122,25.153 55.094,25.120
  55.100,25.075 55.040,25.035 54.985,25.052 54.945,25.020 54.945,24.975 54.885,24.910`);
const HATTA = sketchLine(`
  56.060,24.873 56.070,24.836 56.110,24.812 56.079,24.741 56.113,24.736 56.203,24.783 56.208,24.852
  56.060,24.873`);

const EMIRATE: Outline = { type: 'MultiPolygon', coordinates: [[MAINLAND], [HATTA]] };

/** The sketch's own error, which must not turn away a street on the border. */
const DOUBT_METRES = 250;

export const isInEmirate = (point: Point) =>
  !isClearlyOutside(EMIRATE, { point, accuracyMetres: DOUBT_METRES });
