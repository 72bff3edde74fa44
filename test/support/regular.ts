import { randomUUID } from 'node:crypto';
import { linkToll, newNumber } from './account-holders.ts';
import { extension } from './drivers.ts';
import { drawPicture, uploadFile } from './files.ts';
import { fineOrder, giveFine, registrationOrder } from './fines.ts';
import { newApplicant, newOfficer } from './permits.ts';
import { registerPhone } from './phones.ts';
import { KARAMA } from './reports.ts';
import { signInAsStaff } from './staff.ts';
import type { City } from './start-city.ts';
import { ALWAYS_OPEN, findLocation, slotAfter, testOrder } from './vehicle-tests.ts';

/** Mariam, after using every service. Her parking, permit and test are still current. */
export async function regularUser(city: City) {
  const user = await newApplicant(city, 'driver');
  const { call } = user;
  await call('PATCH /v1/profile', { body: { persona: 'driver' } });
  await registerPhone(city, user);
  await call('POST /v1/notifications/email', { body: { address: 'mariam@mail.example' } });
  await call('PATCH /v1/notifications/channels', { body: { wantsEmail: false } });

  await call('POST /v1/accounts/fare-card', { body: { tagId: newNumber(10) } });
  const spare = await call('POST /v1/vehicles', {
    body: { plate: { emirate: 'dubai', code: 'K', number: '70707' }, nickname: 'Old Faithful' },
  });
  const payment = await user.pay(await user.order(user.parking(60), { save: true }));
  const session = { id: payment.deliveredId! };
  await call('POST /v1/parking/sessions/:id/correct', {
    params: session,
    body: { vehicleId: spare.id },
  });
  await user.buy(extension(session, 30));

  await call('POST /v1/purchases/outcome', { body: { idempotencyKey: randomUUID() } });
  await call('POST /v1/taps');
  await user.buy(await linkToll(user, '31415926'));
  await user.buy({
    product: 'licenceRenewal',
    delivery: { method: 'courier', address: 'Villa 4, Jasmine Lane', mobile: '0501234567' },
  });
  await user.buy(await registrationOrder(city, user));
  const fine = await giveFine(city, user, 'accessibleBay');
  await user.buy(fineOrder(await giveFine(city, user, 'speeding')));
  await city.standIns.registry.fines.change(fine.number, { status: 'paid' });
  await call('POST /v1/fines/:id/dispute', {
    params: fine,
    body: { ground: 'notThere', explanation: 'It stood at my gate.', fileIds: [] },
  });
  const centre = await findLocation(city, ALWAYS_OPEN);
  const booking = await user.buy(testOrder(user, centre, slotAfter(city, 48)));
  const permit = await user.apply('resident');
  await (await newOfficer(city)).approve(permit);

  const nationalId = user.profile.nationalId!;
  const photo = await uploadFile(city, user, await drawPicture(8, 8).jpeg().toBuffer(), {
    name: `${nationalId}.jpg`,
  });
  const report = await call('PUT /v1/reports/:id', {
    params: { id: randomUUID() },
    body: {
      category: 'pothole',
      point: KARAMA,
      description: `Outside my gate. My ID is ${nationalId}`,
      photoIds: [photo.id],
      madeAt: city.clock.now().toISOString(),
    },
  });
  await call('POST /v1/assistant/messages', {
    body: { id: randomUUID(), text: `renew the licence of ${nationalId}`, locale: 'en' },
  });
  const inspector = await signInAsStaff(city, 'inspector');
  for (const { plate } of [user.vehicle, spare])
    await inspector.call('POST /v1/staff/plate-checks', { body: { plate, zoneId: 'Z214' } });

  // The fine is paid, the renewals follow it, and then their news is sent.
  await call('PUT /v1/help/requests/:id', {
    params: { id: randomUUID() },
    body: { text: 'Mariam here. Was I charged twice?', recordId: payment.id, fileIds: [] },
  });
  await (
    await signInAsStaff(city, 'support')
  ).call('POST /v1/staff/desk/refunds', {
    body: {
      lineId: payment.id,
      amountFils: 100,
      leftFils: 400,
      reason: 'Goodwill',
      isForFinance: true,
    },
  });
  for (const minutes of [2, 2, 2]) await city.pass(minutes);
  await call('GET /v1/documents');
  return { ...user, payment, booking, permit: await user.read(permit), report, photo };
}
