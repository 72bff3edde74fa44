import type { Dashboard } from '@city/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { askTogether } from '../../platform/database/ask-together.ts';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Context } from '../../platform/feature.ts';
import { selectAccounts, selectOpenLoads } from '../accounts/index.ts';
import { selectLicenceExpiry, selectOpenRenewal } from '../licence/index.ts';
import { hasUnread } from '../notifications/index.ts';
import { selectActiveSessions } from '../parking/index.ts';
import {
  selectFailedPurchases,
  selectLatestStatus,
  selectOpenPurchases,
  toPurchase,
} from '../payments/index.ts';
import { permitAsOf, selectCurrentPermits } from '../permits/index.ts';
import { pointsOf } from '../rewards/index.ts';
import { mostUsedServices } from '../services/index.ts';
import { selectComingTests } from '../vehicle-tests/index.ts';
import { selectVehicles } from '../vehicles/index.ts';

type Question = { userId: string; now: Date };

/** Each feature lends its own query, and together they make one round trip. */
const selectDashboards = compileOnce((db, { askedJson }: { askedJson: string }) => {
  const asked = sql<{ place: number }>`rows from (
    jsonb_to_recordset(${askedJson}) as ("userId" uuid, now timestamptz)) with ordinality`;
  const params = { userId: sql<string>`asked.who`, now: sql<Date>`asked.moment` };
  return db
    .selectFrom(asked.as<'asked'>(sql`asked (who, moment, place)`))
    .orderBy('place')
    .select([
      jsonArrayFrom(selectActiveSessions(db, params)).as('activeSessions'),
      jsonArrayFrom(selectOpenPurchases(db, params)).as('openPurchases'),
      jsonArrayFrom(selectFailedPurchases(db, params)).as('failedPurchases'),
      selectLatestStatus(db, params).as('latestStatus'),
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
    ]);
});

export function createDashboardReader({ db, clock }: Context) {
  const read = askTogether((asked: Question[]) =>
    selectDashboards(db, { askedJson: JSON.stringify(asked) }),
  );
  return async (userId: string): Promise<Dashboard> => {
    const now = clock.now();
    const { latestStatus, ...dashboard } = await read({ userId, now });
    return {
      ...dashboard,
      openPurchases: dashboard.openPurchases.map((row) => toPurchase(row, now)),
      failedPurchases: dashboard.failedPurchases.map((row) => toPurchase(row, now)),
      paymentsRevision: [
        latestStatus,
        ...dashboard.openPurchases.map(({ id, status }) => `${id} ${status}`),
      ].join(),
      permits: dashboard.permits.map((permit) => permitAsOf(permit, now)),
    };
  };
}
