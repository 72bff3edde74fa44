import { runAdmin } from './admin.ts';
import { createApiClient } from './api-client.ts';
import { newDriver } from './drivers.ts';
import type { City } from './start-city.ts';

export async function newMachine(city: City, ...args: string[]) {
  const key = (await runAdmin(city, 'create-machine-key', ...args)).split('\n')[1];
  return createApiClient(city.apiUrl, () => key);
}

/** Gives a way to check plates, as a patrol car does. */
export async function newPatrol(city: City) {
  const call = await newMachine(city, 'Patrol');
  return (plate, zoneId = 'Z214', more = {}) =>
    call('POST /v1/enforcement/checks', { body: { plate, zoneId, ...more } });
}

let platesIssued = 0;

/** A driver whose plate nobody else in the test's city has. */
export const soleDriver = (city: City) =>
  newDriver(city, {}, undefined, { emirate: 'dubai', code: 'Q', number: String(++platesIssued) });
