import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { NOBODY, ownRows } from '../../platform/database/owners.ts';
import { rewardAnswers } from './answers.ts';
import { pointsOf } from './ledger.ts';
import { readRewardCosts } from './redemptions.ts';
import { routes } from './routes.ts';

export { recordPoints } from './ledger.ts';
export type { PendingPoints, RewardParts } from './parts.ts';
export {
  findRedemption,
  recordCredit,
  returnPoints,
  spendPoints,
  type Redemption,
} from './redemptions.ts';

export const rewards = defineFeature({
  routes: [routes],
  home: { rewardPoints: { select: (_db, owner) => pointsOf(owner) } },
  costs: { rewards: readRewardCosts },
  answers: rewardAnswers,
  personalData: {
    reward_entries: { rows: ownRows },
    redemptions: {
      rows: ownRows,
      onDeletion: () => sql`user_id = ${NOBODY}, idempotency_key = id`,
    },
  },
});
