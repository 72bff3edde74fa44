import { defineFeature } from '../../define-feature.ts';
import { ownRows } from '../../platform/database/owners.ts';
import { pointsOf } from './ledger.ts';
import { routes } from './routes.ts';

export { pointsOf, recordPoints } from './ledger.ts';

export const rewards = defineFeature({
  routes: [routes],
  home: { rewardPoints: { select: (_db, owner) => pointsOf(owner) } },
  personalData: { reward_entries: { rows: ownRows } },
});
