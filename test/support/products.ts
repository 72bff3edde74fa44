import type { ProductName } from '@city/contract';
import { linkToll, newNumber } from './account-holders.ts';
import { giveFine, registrationOrder } from './fines.ts';
import type { newApplicant } from './permits.ts';
import type { City } from './start-city.ts';
import { ALWAYS_OPEN, findLocation, slotAfter } from './vehicle-tests.ts';

type Buyer = Awaited<ReturnType<typeof newApplicant>>;

const anotherVehicle = async ({ call }: Buyer) =>
  call('POST /v1/vehicles', {
    body: { plate: { emirate: 'dubai', code: 'L', number: String(Number(newNumber(5))) } },
  });

async function endSessions(buyer: Buyer) {
  for (const { id } of await buyer.sessions())
    await buyer.call('POST /v1/parking/sessions/:id/end', { params: { id } });
}

/**
 * For each product: makes it possible to buy one, and gives the link of its filled-in form. Where the
 * same can be bought twice the link is the same again, and where nothing more can be it is undefined.
 */
export const OFFERS: Record<
  ProductName,
  (city: City, buyer: Buyer) => Promise<string | undefined>
> = {
  async parking(_city, buyer) {
    await endSessions(buyer);
    return '/parking/start?zone=Z214&minutes=60';
  },
  async meteredParking(_city, buyer) {
    await endSessions(buyer);
    return '/parking/start?zone=Z214&limit=120';
  },
  async parkingCorrection(_city, buyer) {
    await endSessions(buyer);
    return `/parking/sessions/${(await buyer.park(60)).id}/correct?zone=Z112`;
  },
  async parkingExtension(_city, buyer) {
    const [running = await buyer.park(30)] = (await buyer.call('GET /v1/dashboard')).activeSessions;
    return `/parking/sessions/${running.id}/extend`;
  },
  async permit(_city, buyer) {
    const draft = await buyer.draft('resident', { vehicleId: (await anotherVehicle(buyer)).id });
    return `/permits/apply?draft=${draft.id}`;
  },
  async fareCardRecharge(_city, { call }) {
    await call('POST /v1/accounts/fare-card', { body: { tagId: '0123456781' } });
    return '/accounts/fare-card/recharge?method=number&amount=100';
  },
  async tollRecharge(_city, buyer) {
    await linkToll(buyer, '31415926');
    return '/accounts/toll/recharge?amount=100';
  },
  async licenceRenewal(_city, { call }) {
    const { entries } = await call('GET /v1/history', { query: { kind: 'licence' } });
    return entries.length === 0 ? '/licence' : undefined;
  },
  async fine(city, buyer) {
    await giveFine(city, buyer, 'speeding');
    return '/fines';
  },
  async registrationRenewal(city, buyer) {
    const { entries } = await buyer.call('GET /v1/history', { query: { kind: 'registration' } });
    if (entries.length > 0) return undefined;
    return `/registration?vehicle=${(await registrationOrder(city, buyer)).vehicleId}`;
  },
  async vehicleTest(city, buyer) {
    const [vehicle, centre] = [await anotherVehicle(buyer), await findLocation(city, ALWAYS_OPEN)];
    return `/vehicle-tests/book?vehicle=${vehicle.id}&centre=${centre.id}&slot=${slotAfter(city, 48)}`;
  },
};
