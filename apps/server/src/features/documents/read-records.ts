import { addMinutes, hasPassed } from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Registry } from '../../integrations/registry/index.ts';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Context } from '../../platform/feature.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { found } from '../../platform/refusal.ts';
import { selectPayments } from '../history/index.ts';
import { readFreshLicence, selectLicenceExpiry } from '../licence/index.ts';
import { selectCurrentPermits } from '../permits/index.ts';
import { requireNationalId } from '../profile/index.ts';
import { selectComingTests } from '../vehicle-tests/index.ts';

export interface DocumentsContext extends Context {
  registry: Registry;
}

const RECENT_RECEIPTS = 10;
const REGISTRY_FRESH_MINUTES = 15;

const selectRecords = compileOnce((db, params: { userId: string; now: Date }) => {
  const receipts = selectPayments(db, params)
    .where('receipt_ref', 'is not', null)
    .limit(sql.lit(RECENT_RECEIPTS));
  return db
    .selectFrom('users')
    .leftJoin('registrations', 'registrations.user_id', 'users.id')
    .select([
      'name',
      'account_level as accountLevel',
      'registrations.vehicles',
      'registrations.read_at as registryReadAt',
      jsonObjectFrom(selectLicenceExpiry(db, params).select(['number', 'class'])).as('licence'),
      jsonArrayFrom(selectCurrentPermits(db, params)).as('permits'),
      jsonArrayFrom(selectComingTests(db, params).select('qr_code as qrCode')).as('passes'),
      jsonArrayFrom(receipts).as('receipts'),
    ])
    .where('users.id', '=', params.userId);
});

/** Resolves to whether the registry answered. */
async function askRegistry(context: DocumentsContext, userId: string) {
  const { db, clock, log, registry } = context;
  const nationalId = await requireNationalId(context, userId);
  const askedAt = clock.now();
  const [vehicles, { isStale }] = await Promise.all([
    unlessOutage(log, registry.listVehicles(nationalId)),
    readFreshLicence(context, userId),
  ]);
  if (!vehicles || isStale) return false;

  const copy = { vehicles: JSON.stringify(vehicles), read_at: askedAt };
  await db
    .insertInto('registrations')
    .values({ ...copy, user_id: userId })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(copy))
    .execute();
  return true;
}

/** One round trip, unless our copy of the registry's records has aged. */
export async function readRecords(context: DocumentsContext, userId: string) {
  const now = context.clock.now();
  const read = async () => found((await selectRecords(context.db, { userId, now }))[0]);

  const records = await read();
  const { accountLevel, registryReadAt } = records;
  const isFresh =
    registryReadAt && !hasPassed(addMinutes(registryReadAt, REGISTRY_FRESH_MINUTES), now);
  if (isFresh || accountLevel !== 'verified') return { ...records, isStale: false };

  const hasAnswered = await askRegistry(context, userId);
  return { ...(await read()), isStale: !hasAnswered };
}

export type Records = Awaited<ReturnType<typeof readRecords>>;
