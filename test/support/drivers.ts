import type { Purchase } from '@city/contract';
import type { City } from './start-city.ts';
import { signIn } from './users.ts';

/** Someone new, with a vehicle, ready to park in Z214: AED 4 an hour and 240 minutes at most. */
export async function newDriver(
  city: City,
  who = {},
  locale?,
  plate = { emirate: 'dubai', code: 'D', number: '12345' },
) {
  const user = await signIn(city, who, locale);
  const vehicle = await user.call('POST /v1/vehicles', { body: { plate } });

  const parking = (durationMinutes: number, zoneId = 'Z214') => ({
    product: 'parking' as const,
    zoneId,
    vehicleId: vehicle.id,
    durationMinutes,
  });
  const session = (id: string | null) =>
    user.call('GET /v1/parking/sessions/:id', { params: { id: id! } });
  const sessions = async () => (await user.call('GET /v1/parking/sessions')).sessions;
  const park = async (durationMinutes: number, zoneId?: string) =>
    session((await user.buy(parking(durationMinutes, zoneId))).deliveredId);

  return { ...user, vehicle, parking, session, sessions, park };
}

/** A driver who has parked before, and saved the Visa that paid for it. */
export async function returningDriver(city: City, durationMinutes = 30) {
  const driver = await newDriver(city);
  const purchase = await driver.pay(
    await driver.order(driver.parking(durationMinutes), { save: true }),
  );
  await driver.call('POST /v1/parking/sessions/:id/end', { params: { id: purchase.deliveredId! } });
  const [{ id }] = await driver.call('GET /v1/saved-cards');
  return { ...driver, card: { savedId: id } };
}

export const extension = ({ id }: { id: string }, durationMinutes: number) => ({
  product: 'parkingExtension' as const,
  sessionId: id,
  durationMinutes,
});

/** The acquirer's own record of each time that a card was charged for a purchase. */
export const chargesFor = (city: City, { id }: Purchase) =>
  city.standIns.acquirer.orders
    .all()
    .filter((order) => order.merchantOrderReference === id && order.purchasedAt);
