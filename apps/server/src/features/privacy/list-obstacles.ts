import { DELETION_OBSTACLES, type DeletionObstacle } from '@city/domain';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import { selectOpenLoads } from '../accounts/index.ts';
import { selectOpenRenewal } from '../licence/index.ts';
import { selectActiveSessions } from '../parking/index.ts';
import { selectCurrentPermits, selectUnreportedPermits } from '../permits/index.ts';
import { selectComingTests } from '../vehicle-tests/index.ts';

const selectObstacles = compileOnce((db, params: { userId: string; now: Date }) => {
  const awaitingGateway = db
    .selectFrom('transactions')
    .select('id')
    .where('user_id', '=', params.userId)
    .where('next_check_at', 'is not', null);
  const permits = selectCurrentPermits(db, params);
  return db.selectNoFrom((eb) => [
    eb.exists(awaitingGateway).as('payment'),
    eb.exists(selectOpenLoads(db, params)).as('recharge'),
    eb.exists(selectOpenRenewal(db, params)).as('renewal'),
    // Without its session or permit, a parked car would be fined.
    eb.exists(selectActiveSessions(db, params)).as('parking'),
    eb
      .exists(permits.where('permits.status', '<>', 'underReview'))
      .or(eb.exists(selectUnreportedPermits(db, params)))
      .as('permit'),
    // Told apart, since it cannot be cancelled.
    eb.exists(permits.where('permits.status', '=', 'underReview')).as('review'),
    eb.exists(selectComingTests(db, params)).as('test'),
  ]);
});

export async function listObstacles(
  db: Database,
  userId: string,
  now: Date,
): Promise<DeletionObstacle[]> {
  const [present] = await selectObstacles(db, { userId, now });
  return DELETION_OBSTACLES.filter((obstacle) => present?.[obstacle]);
}
