import type { Licence, RegisteredLicence } from '@city/contract';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import type { Owner } from '../../platform/database/owners.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { sumFinesOnTheirWay } from '../fines/index.ts';
import { requireNationalId } from '../profile/index.ts';
import type { RefreshCopy, RegistryContext } from '../registry/index.ts';

export const selectLicenceExpiry = (db: Database, { userId }: Owner) =>
  db.selectFrom('licences').select('expiry').where('user_id', '=', userId);

const selectLicence = (db: Database, params: Owner) =>
  selectLicenceExpiry(db, params).select((eb) => [
    'number',
    'class',
    'eye_test_valid_until as eyeTestValidUntil',
    'is_eye_test_waived as isEyeTestWaived',
    'renewal',
    isoText(eb.ref('read_at')).as('readAt'),
  ]);

/** Fines that are settled here no longer hold it up, though the registry has yet to hear of them. */
export async function readLicence(db: Database, userId: string): Promise<Licence | null> {
  const licence = await selectLicence(db, { userId }).executeTakeFirst();
  if (licence?.renewal.state !== 'finesUnpaid') return licence ?? null;
  const { renewal } = licence;
  const finesFils = renewal.finesFils - (await sumFinesOnTheirWay(db, userId));
  if (finesFils > 0) return { ...licence, renewal: { ...renewal, finesFils } };
  return renewal.offer ? { ...licence, renewal: { state: 'open', ...renewal.offer } } : licence;
}

/** `askedAt` keeps a slow reply from replacing a later one. */
export async function saveLicence(
  db: Database,
  userId: string,
  { eyeTestValidUntil, isEyeTestWaived = false, ...licence }: RegisteredLicence,
  askedAt: Date,
): Promise<void> {
  const copy = {
    ...licence,
    eye_test_valid_until: eyeTestValidUntil,
    is_eye_test_waived: isEyeTestWaived,
    read_at: askedAt,
  };
  await db
    .insertInto('licences')
    .values({ ...copy, user_id: userId })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet(copy).where('licences.read_at', '<=', askedAt),
    )
    .execute();
}

/** Asks the registry, and falls back on our copy. It refuses an account with no Emirates ID. */
export async function readFreshLicence(context: RegistryContext, userId: string) {
  const { db, clock, log, registry } = context;
  const askedAt = clock.now();
  const answer = await unlessOutage(
    log,
    registry.findLicence(await requireNationalId(context, userId)),
  );
  if (answer) await saveLicence(db, userId, answer, askedAt);
  if (answer === null) await db.deleteFrom('licences').where('user_id', '=', userId).execute();
  return { licence: await readLicence(db, userId), isStale: answer === undefined };
}

export const refreshLicence: RefreshCopy = async (context, userId) => {
  const { licence, isStale } = await readFreshLicence(context, userId);
  if (isStale) return undefined;
  return licence ? [licence.expiry] : [];
};
