import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Fils, Id, Moment, Nullable } from '../shapes.ts';

const EntryId = Type.String({ pattern: '^\\d{1,15}$' });

const RewardEntry = Type.Object({
  id: EntryId,
  /** Below zero for a refund. */
  points: Type.Integer(),
  at: Moment,
  sessionId: Id,
  amountFils: Fils,
});
export type RewardEntry = Static<typeof RewardEntry>;

const endpoints = defineEndpoints({
  'GET /v1/rewards': {
    audience: 'user',
    summary: 'Read the user’s points and their ledger, newest first, a page at a time',
    query: Type.Object({ cursor: Type.Optional(EntryId) }),
    response: Type.Object({
      points: Type.Integer(),
      entries: Type.Array(RewardEntry),
      nextCursor: Nullable(EntryId),
    }),
  },
});

export const rewards = { endpoints, home: { rewardPoints: Type.Integer() } };
