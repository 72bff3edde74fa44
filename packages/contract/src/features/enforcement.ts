import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Exact, Id, Moment, Nullable, Plate, Text } from '../shapes.ts';
import { TypedZoneCode } from './zones.ts';

/** What lets a vehicle stand in a zone. It says nothing of who arranged it. */
const Cover = Type.Object({
  kind: Type.Enum(['session', 'permit', 'freeHours', 'ticket', 'outage']),
  /** Null for a permit and for free hours. */
  from: Nullable(Moment),
  /** Null for free hours with no end in sight. */
  until: Nullable(Moment),
});
export type Cover = Static<typeof Cover>;

export const PlateCheck = Type.Object({
  id: Id,
  /** Short enough to write on a fine. */
  reference: Type.String(),
  checkedAt: Moment,
  plate: Plate,
  zoneId: Type.String(),
  isCovered: Type.Boolean(),
  /** Of several, the one that lasts longest. */
  cover: Nullable(Cover),
  /** The last cover to have ended in the past 15 minutes. */
  recentlyEnded: Nullable(Cover),
  /** A payment for the plate has begun, and the bank has not answered yet. */
  isPaymentUnderWay: Type.Boolean(),
  /** Another zone in which the plate is paid for now. */
  paidElsewhere: Nullable(Type.Object({ zoneId: Type.String(), until: Moment })),
  /** Whether a permit lets it stand in an accessible bay. Given only if the check says that it does. */
  isAccessibleBayAllowed: Type.Optional(Type.Boolean()),
});
export type PlateCheck = Static<typeof PlateCheck>;

const check = {
  summary: 'Say whether a plate is covered in a zone, and record the check',
  body: Exact({
    plate: Plate,
    zoneId: TypedZoneCode,
    isInAccessibleBay: Type.Optional(Type.Boolean()),
  }),
  response: PlateCheck,
};

export const enforcementEndpoints = defineEndpoints({
  'POST /v1/enforcement/checks': { audience: 'machine', ...check },
  'POST /v1/staff/plate-checks': { audience: 'inspector', ...check },
  'PUT /v1/enforcement/tickets/:id': {
    audience: 'ticketing',
    summary: 'Record or update a ticket that was bought at a meter or by SMS',
    params: Type.Object({ id: Text(100) }),
    body: Exact({ plate: Plate, zoneId: TypedZoneCode, from: Moment, until: Moment }),
  },
});
