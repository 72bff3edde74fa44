import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { Exact, Fils, Id, Moment, Nullable } from '../shapes.ts';
import { Load } from './accounts.ts';

const EntryId = Type.String({ pattern: '^\\d{1,15}$' });

const entry = { id: EntryId, points: Type.Integer(), at: Moment, amountFils: Fils };

/** Its points are below zero for a refund. */
const RewardEntry = Type.Object({ ...entry, sessionId: Id });
export type RewardEntry = Static<typeof RewardEntry>;

/** Its points are below zero when spent, and above when they came back. */
const RedemptionEntry = Type.Object({ ...entry, loadId: Id });
export type RedemptionEntry = Static<typeof RedemptionEntry>;

const PointsBalance = Type.Object({
  /** Below zero when a refund took back points that were already spent. */
  points: Type.Integer(),
  /** Those of them that cannot be spent until their session has ended. */
  pendingPoints: Type.Integer(),
  /** Null until an administrator has set the rate. */
  terms: Nullable(Type.Object({ pointValueFils: Fils, leastRewardFils: Fils })),
});
export type PointsBalance = Static<typeof PointsBalance>;

const endpoints = defineEndpoints({
  'GET /v1/rewards': {
    audience: 'user',
    summary: 'Read the user’s points and their ledger, newest first, a page at a time',
    query: Type.Object({ cursor: Type.Optional(EntryId) }),
    response: Type.Object({
      ...PointsBalance.properties,
      entries: Type.Array(RewardEntry),
      /** The rest of the page. Ids give the order of the two lists together. */
      redemptions: Type.Array(RedemptionEntry),
      nextCursor: Nullable(EntryId),
    }),
  },
  'POST /v1/rewards/redemptions': {
    audience: 'user',
    summary: 'Turn points into credit on the linked fare card; the same key gives the same load',
    body: Exact({
      idempotencyKey: Id,
      points: Type.Integer({ minimum: 1, maximum: 10_000_000 }),
      /** As the user was shown it. */
      creditFils: Fils,
    }),
    response: Load,
  },
});

export const rewards = {
  endpoints,
  home: { rewardPoints: Type.Integer() },
  refusals: {
    notEnoughPoints: refusal(409, 'The user cannot spend that many points'),
    rewardChanged: refusal(409, 'Those points do not buy that credit'),
    fareCardRequired: refusal(409, 'No fare card is linked'),
  },
};
