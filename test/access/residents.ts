import { randomUUID } from 'node:crypto';
import { scopeKey } from '@city/domain';
import { linkToll, newNumber } from '../support/account-holders.ts';
import { runAdmin } from '../support/admin.ts';
import { drawPicture, uploadFile } from '../support/files.ts';
import { giveFine, registrationOrder } from '../support/fines.ts';
import { newApplicant, newOfficer } from '../support/permits.ts';
import { KARAMA } from '../support/reports.ts';
import { signInAsStaff } from '../support/staff.ts';
import type { City } from '../support/start-city.ts';
import { signIn } from '../support/users.ts';
import { ALWAYS_OPEN, findLocation, slotAfter, testOrder } from '../support/vehicle-tests.ts';

/** Someone with a record of every kind, and those records' ids under the names that requests use. */
export async function newResident(city: City, lastName: string) {
  const user = await newApplicant(city, { lastName: { en: lastName, ar: lastName } });
  const { call, buy, profile } = user;

  await signIn(city, user.key);
  const otherSignIn = (await call('GET /v1/sign-ins')).find(({ isCurrent }) => !isCurrent);

  const [{ plate }] = await call('GET /v1/vehicles/offers');
  const idleVehicle = await call('POST /v1/vehicles', { body: { plate } });
  const parking = await user.pay(await user.order(user.parking(60), { save: true }));
  await runAdmin(city, 'refund', parking.receiptRef, '--amount', '1');
  const [{ refunds }] = (await call('GET /v1/history')).entries;
  const [savedCard] = await call('GET /v1/saved-cards');

  const fareCard = await call('POST /v1/accounts/fare-card', { body: { tagId: newNumber(10) } });
  const toll = await linkToll(user);
  const load = await buy({
    product: 'fareCardRecharge',
    accountId: fareCard.id,
    amountFils: 5000,
    method: 'tap',
  });
  const { tapId } = await call('POST /v1/taps');

  const renewal = await buy({ product: 'licenceRenewal', delivery: { method: 'digital' } });
  const centre = await findLocation(city, ALWAYS_OPEN);
  const booking = await buy(testOrder(user, centre, slotAfter(city, 48)));

  const permit = await user.apply('resident');
  await (await newOfficer(city)).approve(permit);
  const application = await user.apply('commercial', { zoneId: 'Z126' });
  const draft = await user.draft('resident', { vehicleId: idleVehicle.id });

  const photo = await uploadFile(city, user, await drawPicture().jpeg().toBuffer());
  const report = await call('PUT /v1/reports/:id', {
    params: { id: randomUUID() },
    body: {
      category: 'pothole',
      point: KARAMA,
      description: '',
      photoIds: [photo.id],
      madeAt: city.clock.now().toISOString(),
    },
  });
  const registrationRenewal = await buy(await registrationOrder(city, user));
  const disputed = await call('POST /v1/fines/:id/dispute', {
    params: await giveFine(city, user, 'accessibleBay'),
    body: { ground: 'other', explanation: 'The sign was down.', fileIds: [photo.id] },
  });
  const fine = await giveFine(city, user);
  const request = await call('PUT /v1/help/requests/:id', {
    params: { id: randomUUID() },
    body: { text: 'I paid twice', recordId: parking.id, fileIds: [photo.id] },
  });
  const passed = {
    lineId: parking.id,
    amountFils: 50,
    leftFils: 300,
    reason: 'Asked for',
    isForFinance: true,
  };
  const supervisor = await signInAsStaff(city, 'supervisor');
  await supervisor.call('POST /v1/staff/desk/refunds', { body: passed });
  const [notification] = (await call('GET /v1/notifications')).notifications;
  const registration = `${plate.emirate}-${plate.code}-${plate.number}`;

  const ids = {
    'sign-ins/:id': otherSignIn.id,
    'help/records/:id': parking.id,
    'help/requests/:id': request.id,
    'help/requests cursor': request.id,
    'staff/requests/:id': request.id,
    'staff/requests/:id/files/:fileId': photo.id,
    'staff/desk/timelines/:subject': profile.id,
    'staff/desk/refunds/:id': (await supervisor.call('GET /v1/staff/desk/refunds/waiting')).find(
      ({ receiptRef }) => receiptRef === parking.receiptRef,
    ).id,
    recordId: parking.id,
    'vehicles/:id': idleVehicle.id,
    'parking/sessions/:id': parking.deliveredId,
    'purchases/:id': parking.id,
    'saved-cards/:id': savedCard.id,
    'accounts/:id': toll.accountId,
    'loads/:id': load.id,
    'taps/:id': tapId,
    'files/:id': photo.id,
    'permits/:id': draft.id,
    grantedPermitId: permit.id,
    'reports/:id': report.id,
    'documents/:kind/:id': [registration, permit.id, booking.id, parking.id],
    'licence/renewals/:id': renewal.id,
    'vehicle-tests/:id': booking.id,
    'registration/renewals/:id': registrationRenewal.id,
    'fines/:id': fine.id,
    fineId: fine.id,
    'staff/disputes/:id': disputed.disputes[0].id,
    'staff/disputes/:id/files/:fileId': photo.id,
    fileIds: photo.id,
    'staff/payments/:id': parking.id,
    'staff/captures/:id': parking.id,
    'staff/refunds/:id': refunds[0].id,
    lineId: parking.id,
    'staff/loads/:id': load.id,
    'staff/permits/:id': application.id,
    'staff/permits/:id/documents/:fileId': application.documents[0].id,
    'staff/reports/:id': report.id,
    'staff/reports/:id/photos/:fileId': photo.id,
    'staff/test-centres/:id/check-ins code': (
      await call('GET /v1/vehicle-tests/:id', { params: booking })
    ).qrCode,
    'parking/sessions cursor': parking.deliveredId,
    'notifications cursor': notification.id,
    'reports cursor': report.id,
    'history cursor': parking.id,
    'fareCardRecharge accountId': fareCard.id,
    'tollRecharge accountId': toll.accountId,
    'privacy/deletions/:id': profile.id,
    userId: profile.id,
    vehicleId: idleVehicle.id,
    sessionId: parking.deliveredId,
    deliveredId: parking.deliveredId,
    savedId: savedCard.id,
    permitId: draft.id,
    documentIds: photo.id,
    photoIds: photo.id,
    throughId: notification.id,
  };
  const secrets: string[] = [lastName, profile.nationalId, ...Object.values(ids).flat()];
  const shown = scopeKey({ type: 'resident', vehicleId: idleVehicle.id, zoneId: 'Z214' });
  return { ...user, ids: { ...ids, shown }, secrets };
}

export type Resident = Awaited<ReturnType<typeof newResident>>;
