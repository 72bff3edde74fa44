import * as Location from 'expo-location';
import {
  POSITION_DEADLINE_MS,
  readingOf,
  type Position,
  type PositionReading,
} from '../position.ts';

const UNAVAILABLE: PositionReading = { status: 'unavailable' };

async function read(): Promise<PositionReading> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };
  // Indoors a fix may never come.
  return Promise.race([
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(readingOf),
    new Promise<PositionReading>((resolve) =>
      setTimeout(() => resolve(UNAVAILABLE), POSITION_DEADLINE_MS),
    ),
  ]);
}

/** The library rejects when location services are switched off. */
export const position: Position = { read: () => read().catch(() => UNAVAILABLE) };
