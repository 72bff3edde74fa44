import { addMinutes, MINUTE_MS, nextDubaiBoundary, SLOT_MINUTES } from '@city/domain';
import { createApiClient } from './api-client.ts';
import type { City } from './start-city.ts';

export const ALWAYS_OPEN = 'Al Qusais test centre';

export const findLocation = async (city: City, nameEn: string) =>
  (await createApiClient(city.apiUrl)('GET /v1/locations')).find(({ name }) => name.en === nameEn)!;

/** The first slot that is more than so many hours away. */
export const slotAfter = (city: City, hours: number) =>
  nextDubaiBoundary(
    addMinutes(city.clock.now(), hours * 60),
    SLOT_MINUTES * MINUTE_MS,
  ).toISOString();

export const testOrder = (
  { vehicle }: { vehicle: { id: string } },
  centre: { id: string },
  slot: string,
) => ({ product: 'vehicleTest' as const, vehicleId: vehicle.id, centreId: centre.id, slot });
