import {
  ACCOUNT_LEVELS,
  MAX_NOTE_LENGTH,
  PLATE_KEY_PATTERN,
  TIMELINE_GROUPS,
  TRANSACTION_KINDS,
} from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import {
  ById,
  Day,
  Exact,
  Fils,
  Id,
  Locale,
  Localised,
  Moment,
  Nullable,
  Plate,
  Text,
} from '../shapes.ts';
import { PlateCheck } from './enforcement.ts';
import { TypedZoneCode } from './zones.ts';

const PlateKey = Type.String({ pattern: PLATE_KEY_PATTERN.source });

const Sighting = Exact({ plate: Plate, zoneId: TypedZoneCode, at: Moment });
export type Sighting = Static<typeof Sighting>;

const TimelineEvent = Type.Object({
  at: Moment,
  group: Type.Enum(TIMELINE_GROUPS),
  title: Localised,
  detail: Localised,
  amountFils: Type.Optional(Fils),
  standing: Type.Optional(
    Type.Object({
      name: Localised,
      tone: Type.Enum(['good', 'warning', 'bad', 'primary', 'muted']),
    }),
  ),
  /** A payment of which something can still go back. */
  refundable: Type.Optional(Type.Object({ lineId: Id, leftFils: Fils })),
  /** Where and when a vehicle was seen, to ask whether it was covered. */
  sighting: Type.Optional(Sighting),
});
export type TimelineEvent = Static<typeof TimelineEvent>;

/** All that an agent sees of a person. */
const DeskPerson = Type.Object({
  id: Id,
  name: Localised,
  locale: Locale,
  accountLevel: Type.Enum(ACCOUNT_LEVELS),
  vehicles: Type.Array(Type.Object({ plate: Plate, isRegisteredOwner: Type.Boolean() })),
});
export type DeskPerson = Static<typeof DeskPerson>;

const reason = Text(MAX_NOTE_LENGTH);

export const deskEndpoints = defineEndpoints({
  'POST /v1/staff/desk/searches': {
    audience: 'support',
    summary: 'Find people and plates by whatever a caller can give; the kind of search is audited',
    body: Exact({ text: Text(100) }),
    response: Type.Object({
      people: Type.Array(DeskPerson),
      plates: Type.Array(Plate),
      hasMore: Type.Boolean(),
    }),
  },
  'GET /v1/staff/desk/timelines/:subject': {
    audience: 'support',
    summary:
      'Read what happened to a person or a plate, newest first, a page at a time; it is audited',
    params: Type.Object({ subject: Type.Union([Id, PlateKey]) }),
    query: Type.Object({
      group: Type.Optional(Type.Enum(TIMELINE_GROUPS)),
      /** The last day to show. */
      day: Type.Optional(Day),
      cursor: Type.Optional(Moment),
    }),
    response: Type.Object({
      people: Type.Array(DeskPerson),
      events: Type.Array(TimelineEvent),
      nextCursor: Nullable(Moment),
    }),
  },
  'POST /v1/staff/desk/cover': {
    audience: 'support',
    summary: 'Say whether a plate was covered in a zone at a moment, by what we know today',
    body: Sighting,
    response: Type.Pick(PlateCheck, ['cover', 'paidElsewhere']),
  },
  'POST /v1/staff/desk/refunds': {
    audience: 'support',
    summary:
      'Refund a payment to its card within the agent’s limits, or pass the refund to finance',
    body: Exact({
      lineId: Id,
      amountFils: Type.Integer({ minimum: 1, maximum: 1_000_000_000 }),
      /** As the agent saw it, so that a repeated request refunds nothing more. */
      leftFils: Fils,
      reason,
      isForFinance: Type.Boolean(),
    }),
  },
  'GET /v1/staff/desk/refunds/waiting': {
    audience: 'finance',
    summary: 'List the refunds that agents have passed on, oldest first',
    response: Type.Array(
      Type.Object({
        id: Id,
        askedAt: Moment,
        agentName: Type.String(),
        /** The caller asked for it, and so cannot approve it. */
        isOwn: Type.Boolean(),
        receiptRef: Type.String(),
        kind: Type.Enum(TRANSACTION_KINDS),
        paidFils: Fils,
        /** What has not been refunded, by anyone. */
        leftFils: Fils,
        amountFils: Fils,
        reason: Type.String(),
      }),
    ),
  },
  'POST /v1/staff/desk/refunds/:id/decision': {
    audience: 'finance',
    summary: 'Make such a refund, or decline it',
    params: ById,
    body: Exact({
      isApproved: Type.Boolean(),
      reason,
      /** As finance saw it, so that a colleague's refund of the same payment is not repeated. */
      leftFils: Type.Optional(Fils),
    }),
  },
});
