import { LONGEST_STAY_MINUTES, PARKING_STEP_MINUTES, SESSION_STATUSES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Exact, Fils, Id, Moment, Nullable, Plate } from '../shapes.ts';
import { TypedZoneCode, ZoneSummary } from './zones.ts';

const Duration = Type.Integer({
  minimum: PARKING_STEP_MINUTES,
  maximum: LONGEST_STAY_MINUTES,
  multipleOf: PARKING_STEP_MINUTES,
});

const ParkingOrder = Exact({
  product: Type.Literal('parking'),
  zoneId: TypedZoneCode,
  vehicleId: Id,
  durationMinutes: Duration,
});

const ExtensionOrder = Exact({
  product: Type.Literal('parkingExtension'),
  sessionId: Id,
  durationMinutes: Duration,
});

const stay = { zone: ZoneSummary, vehicleId: Id, plate: Plate, durationMinutes: Type.Integer() };
const pricedStay = {
  ...stay,
  /** The reward points that paying for it earns. */
  points: Type.Integer(),
  /** The stay as it was quoted, split wherever the rate changes. A free stretch has a rate of 0. */
  stretches: Type.Array(
    Type.Object({ startsAt: Moment, minutes: Type.Integer(), rateFilsPerHour: Fils }),
  ),
  /** The most that 24 hours cost, where that made the price less than its stretches. */
  capFils: Type.Optional(Fils),
  /** The version that priced it, in a zone with a named tariff. */
  tariffVersionId: Type.Optional(Type.Integer()),
};
const ParkingItem = Type.Object({ product: Type.Literal('parking'), ...pricedStay });
const ExtensionItem = Type.Object({
  product: Type.Literal('parkingExtension'),
  ...pricedStay,
});

export const ParkingSession = Type.Object({
  id: Id,
  status: Type.Enum(SESSION_STATUSES),
  ...stay,
  startsAt: Moment,
  /** The end of the paid time, which ending early leaves as it was. */
  endsAt: Moment,
  endedAt: Nullable(Moment),
  correctedAt: Nullable(Moment),
  feeFils: Fils,
  pointsEarned: Type.Integer(),
});
export type ParkingSession = Static<typeof ParkingSession>;

const ParkingHabits = Type.Object({
  /** The latest first. */
  recentZones: Type.Array(ZoneSummary),
  /** What they most often buy at first, before any extension. */
  usualMinutes: Nullable(Type.Integer()),
  /** The listed vehicle that was last parked, unless a default has been chosen since. */
  lastVehicleId: Nullable(Id),
});
export type ParkingHabits = Static<typeof ParkingHabits>;

const endpoints = defineEndpoints({
  'GET /v1/parking/habits': {
    audience: 'user',
    summary: 'Read where and for how long the user tends to park',
    response: ParkingHabits,
  },
  'GET /v1/parking/sessions': {
    audience: 'user',
    summary: 'List the user’s sessions, newest first, a page at a time',
    query: Type.Object({ cursor: Type.Optional(Id) }),
    response: Type.Object({ sessions: Type.Array(ParkingSession), nextCursor: Nullable(Id) }),
  },
  'GET /v1/parking/sessions/:id': {
    audience: 'user',
    summary: 'Read a session',
    params: ById,
    response: ParkingSession,
  },
  'POST /v1/parking/sessions/:id/correct': {
    audience: 'user',
    summary: 'Change a session’s vehicle or zone: once, in its first 5 minutes, at no cost',
    params: ById,
    body: Exact({ vehicleId: Type.Optional(Id), zoneId: Type.Optional(TypedZoneCode) }),
    response: ParkingSession,
  },
  'POST /v1/parking/sessions/:id/extend': {
    audience: 'user',
    summary: 'Lengthen a session to so many minutes in all, where that costs nothing more',
    params: ById,
    body: Exact({ totalMinutes: Duration }),
    response: ParkingSession,
  },
  'POST /v1/parking/sessions/:id/end': {
    audience: 'user',
    summary: 'End a session early, with no refund',
    params: ById,
    response: ParkingSession,
  },
});

export const parking = {
  endpoints,
  products: [
    { order: ParkingOrder, item: ParkingItem },
    { order: ExtensionOrder, item: ExtensionItem },
  ],
  overview: {
    parkedNow: Type.Object({
      sessions: Type.Integer(),
      busiestZones: Type.Array(
        Type.Object({
          id: Type.String(),
          name: ZoneSummary.properties.name,
          sessions: Type.Integer(),
          capacity: Type.Integer(),
        }),
      ),
    }),
  },
  home: { activeSessions: Type.Array(ParkingSession) },
  refusals: {
    stayTooLong: refusal<{ maxMinutes: number; availableMinutes: number }>(
      422,
      'The stay would pass the zone’s maximum',
    ),
    vehicleAlreadyParked: refusal<{ sessionId: string }>(409, 'The vehicle has an active session'),
    sessionNotActive: refusal(409, 'The session is over'),
    correctionClosed: refusal(409, 'The session can no longer be corrected'),
    correctionTooLong: refusal<{ maxMinutes: number }>(422, 'The stay does not fit in that zone'),
    correctionPriceDiffers: refusal<{ amountFils: number }>(
      422,
      'The stay would have another price',
    ),
  },
};
