import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Exact, Id, Moment, Nullable, Plate } from '../shapes.ts';
import { TypedZoneCode } from './zones.ts';

/** What lets a vehicle stand in a zone. It says nothing of who arranged it. */
const Cover = Type.Object({
  kind: Type.Enum(['session', 'permit', 'freeHours']),
  /** Given only for a session. */
  from: Nullable(Moment),
  /** Null for free hours with no end in sight. */
  until: Nullable(Moment),
});
export type Cover = Static<typeof Cover>;

const PlateCheck = Type.Object({
  id: Id,
  checkedAt: Moment,
  plate: Plate,
  zoneId: Type.String(),
  isCovered: Type.Boolean(),
  /** Of several, the one that lasts longest. */
  cover: Nullable(Cover),
  /** The last cover to have ended in the past 15 minutes. */
  recentlyEnded: Nullable(Cover),
});
export type PlateCheck = Static<typeof PlateCheck>;

const check = {
  summary: 'Say whether a plate is covered in a zone, and record the check',
  body: Exact({ plate: Plate, zoneId: TypedZoneCode }),
  response: PlateCheck,
};

export const enforcementEndpoints = defineEndpoints({
  'POST /v1/enforcement/checks': { audience: 'machine', ...check },
  'POST /v1/staff/plate-checks': { audience: 'inspector', ...check },
});
