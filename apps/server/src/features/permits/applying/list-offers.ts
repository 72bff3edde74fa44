import { isConcession, offeredPermits, type PermitType } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { unlessOutage } from '../../../platform/outside-service.ts';
import { readFees } from '../../fees/index.ts';
import { selectMatching } from '../../payments/index.ts';
import { refreshEligibility } from '../../profile/index.ts';
import { summaryOfZone } from '../../zones/index.ts';
import type { PermitsContext } from '../context.ts';
import { isEligible, listOwnPlates } from './eligibility.ts';
import { readPermit } from '../read-permits.ts';

/** Where the user last paid to park. Failing that any zone serves, since a concession is valid in all. */
async function findUsualZone(db: Database, userId: string, now: Date) {
  const lastPaid = selectMatching(db, userId, { kind: 'parking' }, 'desc')
    .clearSelect()
    .select('zone_id')
    .limit(sql.lit(1));
  const inUse = db
    .selectFrom('zones')
    .select(summaryOfZone(now).as('zone'))
    .where('retired_at', 'is', null)
    .orderBy('id')
    .limit(sql.lit(1));
  const usual =
    (await inUse.where('id', '=', lastPaid).executeTakeFirst()) ?? (await inUse.executeTakeFirst());
  return usual?.zone ?? null;
}

export async function listOffers(
  context: PermitsContext,
  userId: string,
  draftType: PermitType | undefined,
) {
  const { db, clock, log } = context;
  const [flags, ownPlates = [], fees, usualZone, draft] = await Promise.all([
    unlessOutage(log, refreshEligibility(context, userId)),
    unlessOutage(log, listOwnPlates(context, userId)),
    readFees(db),
    findUsualZone(db, userId, clock.now()),
    db
      .selectFrom('permits')
      .select('id')
      .where((eb) => eb.and({ user_id: userId, status: 'draft', type: draftType }))
      .where('renews_id', 'is', null)
      .orderBy('position', 'desc')
      .executeTakeFirst(),
  ]);
  return {
    offers: offeredPermits(fees).map(({ type, feeFils, termMonths }) => ({
      type,
      feeFils,
      termMonths,
      isEligible: flags ? isEligible(type, flags) : !isConcession(type) || null,
    })),
    draft: draft ? await readPermit(db, { userId, id: draft.id }, clock.now()) : null,
    ownPlates,
    usualZone,
  };
}
