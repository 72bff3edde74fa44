import { defineFeature } from '../../define-feature.ts';
import { purgeAttempts } from '../../platform/attempt-limits.ts';
import { ownRows } from '../../platform/database/owners.ts';
import { homeList } from '../dashboard/index.ts';
import { accountAnswers } from './answers.ts';
import { balanceChecks } from './balances.ts';
import { selectAccounts, selectOpenLoads } from './read-accounts.ts';
import { fareCardProduct, tollProduct } from './recharge-products.ts';
import { routes } from './routes.ts';
import { support } from './support.ts';
import { topUps } from './top-ups.ts';

export { selectFareCard } from './read-accounts.ts';

export const accounts = defineFeature({
  routes: [routes],
  ...support,
  deliveries: topUps,
  schedules: [purgeAttempts, ...balanceChecks],
  products: { fareCardRecharge: fareCardProduct, tollRecharge: tollProduct },
  home: { accounts: homeList(selectAccounts), openLoads: homeList(selectOpenLoads) },
  answers: accountAnswers,
  blocksDeletion: { recharge: selectOpenLoads },
  personalData: {
    taps: { rows: ownRows },
    loads: { rows: ownRows },
    linked_accounts: { rows: ownRows },
  },
});
