import { POSITION_DEADLINE_MS, readingOf, type Position } from '../position.ts';

export const position: Position = {
  read: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        (fix) => resolve(readingOf(fix)),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { enableHighAccuracy: true, timeout: POSITION_DEADLINE_MS },
      );
    }),
};
