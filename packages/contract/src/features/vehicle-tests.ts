import { BOOKING_STATUSES, type BookingStatus, type Localised } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Day, Exact, Fils, Id, Moment, Nullable, Plate, Text } from '../shapes.ts';
import { ByLocation, LocationId, Place } from './locations.ts';
import { TimeOfDay } from './zones.ts';

const TestOrder = Exact({
  product: Type.Literal('vehicleTest'),
  vehicleId: Id,
  centreId: LocationId,
  slot: Moment,
});

const appointment = { plate: Plate, centre: Place, slot: Moment };

const TestItem = Type.Object({ product: Type.Literal('vehicleTest'), ...appointment });

/** Its id is that of the purchase which paid for it. */
export const BookingSummary = Type.Object({
  id: Id,
  ...appointment,
  vehicleId: Id,
  status: Type.Enum(BOOKING_STATUSES),
});
export type BookingSummary = Static<typeof BookingSummary>;

const TestBooking = Type.Object({
  ...BookingSummary.properties,
  /** All that the pass's QR holds. */
  qrCode: Type.String(),
  amountFils: Fils,
  /** Whether any of the fee has gone back, or is going to. */
  hasRefund: Type.Boolean(),
  /** Since it was booked. It can then be cancelled for as long as its pass is valid. */
  hasCentreMoved: Type.Boolean(),
});
export type TestBooking = Static<typeof TestBooking>;

const TestCentre = Type.Object({ ...Place.properties, earliestSlot: Nullable(Moment) });
export type TestCentre = Static<typeof TestCentre>;

const FreeDay = Type.Object({ day: Day, times: Type.Array(TimeOfDay) });
export type FreeDay = Static<typeof FreeDay>;

const endpoints = defineEndpoints({
  'GET /v1/test-centres': {
    audience: 'user',
    summary: 'List the test centres, each with its earliest free slot',
    response: Type.Array(TestCentre),
  },
  'GET /v1/test-centres/:id/slots': {
    audience: 'user',
    summary: 'List a centre’s free slots in the next 30 days, in Dubai time',
    params: ByLocation,
    response: Type.Array(FreeDay),
  },
  'GET /v1/vehicle-tests': {
    audience: 'user',
    summary: 'List the user’s bookings, the latest slot first',
    response: Type.Array(TestBooking),
  },
  'GET /v1/vehicles/:id/other-tests': {
    audience: 'user',
    summary: 'List the coming tests that other accounts booked for a vehicle, to its owner alone',
    params: ById,
    response: Type.Array(Type.Object({ centre: Place, slot: Moment })),
  },
  'GET /v1/vehicle-tests/:id': {
    audience: 'user',
    summary: 'Read a booking and its pass',
    params: ById,
    response: TestBooking,
  },
  'POST /v1/vehicle-tests/:id/cancel': {
    audience: 'user',
    summary:
      'Cancel a booking that is 24 hours away or more, or whose centre has moved, for a refund',
    params: ById,
    response: TestBooking,
  },
  'GET /v1/staff/test-centres/:id/bookings': {
    audience: 'inspector',
    summary: 'List a centre’s bookings on one day',
    params: ByLocation,
    query: Type.Object({ day: Type.String({ format: 'date', pattern: '^2' }) }),
    response: Type.Array(BookingSummary),
  },
  'POST /v1/staff/test-centres/:id/check-ins': {
    audience: 'inspector',
    summary: 'Check a pass in by its scanned or typed code',
    params: ByLocation,
    body: Exact({ code: Text(100) }),
    response: BookingSummary,
  },
});

export const vehicleTests = {
  endpoints,
  products: [{ order: TestOrder, item: TestItem }],
  home: { comingTests: Type.Array(BookingSummary) },
  refusals: {
    slotNotOffered: refusal(422, 'The centre has no such slot in the next 30 days'),
    slotTaken: refusal(409, 'The slot is full'),
    testAlreadyBooked: refusal<{ bookingId: string }>(409, 'The vehicle has a coming booking'),
    cancellationClosed: refusal(409, 'A booking can be cancelled only up to 24 hours before it'),
  },
  staffRefusals: {
    unknownPass: refusal(404, 'No booking has that code'),
    passSpent: refusal<{ status: Exclude<BookingStatus, 'booked'> }>(
      409,
      'The pass is no longer valid',
    ),
    passNotDueHere: refusal<{ centre: Localised; slot: string }>(
      409,
      'The pass is for another centre or day',
    ),
  },
};
