import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Context, Feature } from '../../platform/feature.ts';
import { found } from '../../platform/refusal.ts';
import { selectAccounts, selectOpenLoads } from '../accounts/index.ts';
import { selectLicenceExpiry, selectOpenRenewal } from '../licence/index.ts';
import { hasUnread } from '../notifications/index.ts';
import { selectActiveSessions } from '../parking/index.ts';
import { selectOpenPurchases, toPurchase } from '../payments/index.ts';
import { permitAsOf, selectCurrentPermits } from '../permits/index.ts';
import { pointsOf } from '../rewards/index.ts';
import { mostUsedServices } from '../services/index.ts';
import { selectComingTests } from '../vehicle-tests/index.ts';
import { selectVehicles } from '../vehicles/index.ts';

/** Each feature lends its own query, and together they make one round trip. */
const selectDashboard = compileOnce((db, params: { userId: string; now: Date }) =>
  db.selectNoFrom([
    jsonArrayFrom(selectActiveSessions(db, params)).as('activeSessions'),
    jsonArrayFrom(selectOpenPurchases(db, params)).as('openPurchases'),
    jsonArrayFrom(selectVehicles(db, params)).as('vehicles'),
    jsonArrayFrom(selectCurrentPermits(db, params)).as('permits'),
    selectLicenceExpiry(db, params).as('licenceExpiry'),
    selectOpenRenewal(db, params).as('openRenewalId'),
    jsonArrayFrom(selectComingTests(db, params)).as('comingTests'),
    jsonArrayFrom(selectAccounts(db, params)).as('accounts'),
    jsonArrayFrom(selectOpenLoads(db, params)).as('openLoads'),
    pointsOf(params).as('rewardPoints'),
    mostUsedServices(params).as('mostUsedServices'),
    hasUnread(db, params).as('hasUnread'),
  ]),
);

export async function readDashboard({ db, clock }: Context, userId: string) {
  const now = clock.now();
  const dashboard = found((await selectDashboard(db, { userId, now }))[0]);
  return {
    ...dashboard,
    openPurchases: dashboard.openPurchases.map((row) => toPurchase(row, now)),
    permits: dashboard.permits.map((permit) => permitAsOf(permit, now)),
  };
}

export function dashboardFeature(context: Context): Feature {
  return { routes: { 'GET /v1/dashboard': ({ userId }) => readDashboard(context, userId) } };
}
