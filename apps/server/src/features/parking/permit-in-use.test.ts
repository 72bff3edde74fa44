import { addDays, dubaiDate, endOfDubaiDay, MINUTE_MS, msBetween } from '@city/domain';
import { expect, test } from 'vitest';
import { cityForFile, extension } from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';

const city = await cityForFile();
const inDays = (days: number) => addDays(dubaiDate(city.clock.now()), days);
const refuses = (request, code) => expect(request).rejects.toMatchObject({ code });

/** At 23:00, with a second car, and a permit for the first that lasts one day. */
async function newHolder(startsInDays: number) {
  await city.clock.advance(msBetween(city.clock.now(), endOfDubaiDay(inDays(1))) / MINUTE_MS - 60);
  const holder = await newApplicant(city, { isSenior: true });
  const [permit, other] = [await holder.apply('senior'), await holder.addVehicle('99')];
  await (await newOfficer(city)).approve(permit, inDays(startsInDays), inDays(startsInDays));
  return { ...holder, other, switchCar: () => holder.switchTo(permit, other) };
}

test('a session across a permit’s last day keeps it on the car, from its payment until it is ended', async () => {
  const holder = await newHolder(0);
  const purchase = await holder.order(holder.parking(120));
  expect(purchase.amountFils).toBe(400);
  await refuses(holder.switchCar(), 'paymentPending');
  const { deliveredId: id } = await holder.pay(purchase);
  await expect(holder.switchCar()).rejects.toMatchObject({
    code: 'permitInUse',
    params: { until: endOfDubaiDay(inDays(0)).toISOString() },
  });

  await holder.call('POST /v1/parking/sessions/:id/end', { params: { id } });
  await holder.switchCar();
});

const WAYS_ACROSS_MIDNIGHT = {
  '“Until I leave”': (holder) => holder.buy({ ...holder.parking(120), product: 'meteredParking' }),
  'an extension': async (holder) => holder.buy(extension(await holder.park(30), 90)),
  async 'a correction'(holder) {
    const { deliveredId } = await holder.buy({
      ...holder.parking(120),
      vehicleId: holder.other.id,
    });
    await holder.call('POST /v1/parking/sessions/:id/correct', {
      params: { id: deliveredId },
      body: { vehicleId: holder.vehicle.id },
    });
  },
};

test.each(Object.entries(WAYS_ACROSS_MIDNIGHT))(
  '%s that reaches into a permit’s first day keeps it on the car to the last free minute',
  async (_way, park) => {
    const holder = await newHolder(1);
    await park(holder);
    await city.clock.advance(119);
    await refuses(holder.switchCar(), 'permitInUse');
    await city.clock.advance(1);
    await holder.switchCar();
  },
);
