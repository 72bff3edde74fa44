import { distanceMetres, type Point } from '@city/domain';

/** Less than this only corrects the pin: someone who drives to the old one finds the place. */
const MOVE_METRES = 150;

/** Zero for a place that has stayed where it was. */
export function metresMoved(before: { point: Point }, after: { point: Point }): number {
  const metres = distanceMetres(before.point, after.point);
  return metres < MOVE_METRES ? 0 : metres;
}
