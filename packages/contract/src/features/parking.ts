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

/** "Until I leave". The duration is its limit. */
const MeteredOrder = Exact({ ...ParkingOrder.properties, product: Type.Literal('meteredParking') });

const wanted = { vehicleId: Type.Optional(Id), zoneId: Type.Optional(TypedZoneCode) };

/** Pays the difference of a correction that costs more. */
const CorrectionOrder = Exact({
  product: Type.Literal('parkingCorrection'),
  sessionId: Id,
  ...wanted,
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
  /** Where a permit made some of it free: the end of the last such minute. */
  needsPermitUntil: Type.Optional(Moment),
};
const ParkingItem = Type.Object({ product: Type.Literal('parking'), ...pricedStay });
const ExtensionItem = Type.Object({
  product: Type.Literal('parkingExtension'),
  ...pricedStay,
});

/** The whole charge for one half hour, for two, and so on up to the limit. */
const feesFils = Type.Array(Fils);
const Meter = Type.Object({ heldFils: Fils, feesFils });

const MeteredItem = Type.Object({
  product: Type.Literal('meteredParking'),
  ...pricedStay,
  feesFils,
});

const CorrectionItem = Type.Object({
  product: Type.Literal('parkingCorrection'),
  ...stay,
  points: pricedStay.points,
  tariffVersionId: pricedStay.tariffVersionId,
  needsPermitUntil: pricedStay.needsPermitUntil,
  formerVehicleId: Id,
});

/** What a correction would do. A duration of 0 ends the session. */
const CorrectionPlan = Type.Object({
  ...stay,
  /** Of the whole stay, for the new vehicle in the new zone. */
  priceFils: Fils,
  /** To pay, or below zero to be returned. */
  differenceFils: Type.Integer(),
  /** What stays charged although the new price is lower, and why. */
  kept: Nullable(Type.Object({ amountFils: Fils, reason: Type.Enum(['checked', 'dailyLimit']) })),
  meter: Nullable(Meter),
});
export type CorrectionPlan = Static<typeof CorrectionPlan>;

/** Free time, given because the bank could not be reached. */
const OutageCover = Type.Object({
  id: Id,
  zone: ZoneSummary,
  vehicleId: Id,
  plate: Plate,
  endsAt: Moment,
});
export type OutageCover = Static<typeof OutageCover>;

export const ParkingSession = Type.Object({
  id: Id,
  status: Type.Enum(SESSION_STATUSES),
  ...stay,
  startsAt: Moment,
  /** The end of the paid time, which ending early leaves as it was. */
  endsAt: Moment,
  endedAt: Nullable(Moment),
  correctedAt: Nullable(Moment),
  /** It runs to its end all the same, but no more time can be bought there. */
  isZoneRetired: Type.Boolean(),
  feeFils: Fils,
  pointsEarned: Type.Integer(),
  /** For "Until I leave", whose fee is 0 while it runs. */
  meter: Nullable(Meter),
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
  'GET /v1/parking/sessions/:id/correction': {
    audience: 'user',
    summary: 'Say what correcting a session would cost or return, changing nothing',
    params: ById,
    query: Type.Object(wanted),
    response: CorrectionPlan,
  },
  'POST /v1/parking/sessions/:id/correct': {
    audience: 'user',
    summary:
      'Change a session’s vehicle or zone where that costs no more: once, in its first 5 minutes',
    params: ById,
    body: Exact({
      ...wanted,
      /** As it was shown. The correction is refused if less would be returned. */
      refundFils: Type.Optional(Fils),
    }),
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
  'POST /v1/parking/sessions/:id/stop': {
    audience: 'user',
    summary: 'End a session. “Until I leave” ends as of the tap, up to 15 minutes back',
    params: ById,
    body: Exact({ tappedAt: Moment }),
    response: ParkingSession,
  },
});

export const parking = {
  endpoints,
  products: [
    { order: ParkingOrder, item: ParkingItem },
    { order: ExtensionOrder, item: ExtensionItem },
    { order: MeteredOrder, item: MeteredItem },
    { order: CorrectionOrder, item: CorrectionItem },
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
  home: { activeSessions: Type.Array(ParkingSession), outageCovers: Type.Array(OutageCover) },
  refusals: {
    meteredLimitTooLong: refusal<{ maxMinutes: number }>(
      422,
      '“Until I leave” is switched off, or not offered for so long',
    ),
    sessionMetered: refusal(409, 'A session that runs until the driver leaves cannot be extended'),
    stayTooLong: refusal<{ maxMinutes: number; availableMinutes: number }>(
      422,
      'The stay would pass the zone’s maximum',
    ),
    vehicleAlreadyParked: refusal<{ sessionId: string }>(409, 'The vehicle has an active session'),
    permitInUse: refusal<{ until: string }>(409, 'A running session was priced with the permit'),
    sessionNotActive: refusal(409, 'The session is over'),
    correctionClosed: refusal(409, 'The session can no longer be corrected'),

    correctionPriceDiffers: refusal<{ amountFils: number }>(
      422,
      'The stay costs more there, or less would be returned than was shown',
    ),
  },
};
