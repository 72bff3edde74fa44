import * as Location from 'expo-location';
import {
  POSITION_DEADLINE_MS,
  readingOf,
  type Position,
  type PositionReading,
} from '../position.ts';

const UNAVAILABLE: PositionReading = { status: 'unavailable' };

/** Asking again would press an Android user who chose "approximate" for their exact position. */
const isAllowed = async (mayAsk: boolean) =>
  (await Location.getForegroundPermissionsAsync()).granted ||
  (mayAsk && (await Location.requestForegroundPermissionsAsync()).granted);

async function read({ mayAsk }: { mayAsk: boolean }): Promise<PositionReading> {
  if (!(await isAllowed(mayAsk))) return { status: 'denied' };
  // Indoors a fix may never come.
  return Promise.race([
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: mayAsk,
    }).then(readingOf),
    new Promise<PositionReading>((resolve) =>
      setTimeout(() => resolve(UNAVAILABLE), POSITION_DEADLINE_MS),
    ),
  ]);
}

/** The library rejects when location services are switched off. */
export const position: Position = {
  read: () => read({ mayAsk: true }).catch(() => UNAVAILABLE),
  readIfAllowed: () => read({ mayAsk: false }).catch(() => UNAVAILABLE),
};
