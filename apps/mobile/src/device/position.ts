import { SECOND_MS, type Point } from '@city/domain';

export const POSITION_DEADLINE_MS = 10 * SECOND_MS;

export type PositionReading =
  | { status: 'found'; point: Point; accuracyMetres: number; ageMs: number }
  | { status: 'denied' | 'unavailable' };

export interface Position {
  /** Asks for permission where that is still open, and never rejects. */
  read(): Promise<PositionReading>;
  /** Never prompts: a permission that is not granted yet reads as denied. */
  readIfAllowed(): Promise<PositionReading>;
}

/** Browsers and expo-location report a fix in the same shape. */
export function readingOf({
  coords,
  timestamp,
}: {
  coords: Point & { accuracy: number | null };
  timestamp: number;
}): PositionReading {
  return {
    status: 'found',
    point: { latitude: coords.latitude, longitude: coords.longitude },
    accuracyMetres: coords.accuracy ?? Infinity,
    ageMs: Date.now() - timestamp,
  };
}
