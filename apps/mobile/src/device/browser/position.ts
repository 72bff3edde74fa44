import { POSITION_DEADLINE_MS, readingOf, type Position } from '../position.ts';

const read: Position['read'] = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      (fix) => resolve(readingOf(fix)),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true, timeout: POSITION_DEADLINE_MS },
    );
  });

export const position: Position = {
  read,
  async readIfAllowed() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' ? read() : { status: 'denied' };
  },
};
