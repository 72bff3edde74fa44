import type { Routes } from '../../platform/http/routes.ts';
import type { RegistryContext } from '../registry/index.ts';
import { cancelBooking } from './cancel-booking.ts';
import { checkIn, listCentreDay } from './check-in.ts';
import { listCentres, listFreeDays } from './free-slots.ts';
import { listOtherTests } from './other-tests.ts';
import { listBookings, readBooking } from './read-bookings.ts';

export function routes(context: RegistryContext): Partial<Routes> {
  const { db, clock } = context;
  return {
    'GET /v1/test-centres': () => listCentres(db, clock.now()),
    'GET /v1/test-centres/:id/slots': ({ params }) => listFreeDays(db, params.id, clock.now()),
    'GET /v1/vehicle-tests': ({ userId }) => listBookings(db, userId, clock.now()),
    'GET /v1/vehicles/:id/other-tests': ({ userId, params: { id } }) =>
      listOtherTests(context, { userId, id }),
    'GET /v1/vehicle-tests/:id': ({ userId, params: { id } }) =>
      readBooking(db, { userId, id }, clock.now()),
    'POST /v1/vehicle-tests/:id/cancel': ({ userId, params: { id } }) =>
      cancelBooking(context, { userId, id }),

    'GET /v1/staff/test-centres/:id/bookings': ({ params, query }) =>
      listCentreDay(context, params.id, query.day),
    'POST /v1/staff/test-centres/:id/check-ins': ({ staffId, params, body }) =>
      checkIn(context, { staffId, centreId: params.id, code: body.code }),
  };
}
