import type { Licence, RegisteredLicence } from '@city/contract';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import type { Owner } from '../../platform/database/owners.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { requireNationalId } from '../profile/index.ts';
import type { RefreshCopy, RegistryContext } from '../registry/index.ts';

export const selectLicenceExpiry = (db: Database, { userId }: Owner) =>
  db.selectFrom('licences').select('expiry').where('user_id', '=', userId);

const selectLicence = (db: Database, params: Owner) =>
  selectLicenceExpiry(db, params).select((eb) => [
    'number',
    'class',
    'eye_test_valid_until as eyeTestValidUntil',
    'renewal',
    isoText(eb.ref('read_at')).as('readAt'),
  ]);

export async function readLicence(db: Database, userId: string): Promise<Licence | null> {
  return (await selectLicence(db, { userId }).executeTakeFirst()) ?? null;
}

/** `askedAt` keeps a slow reply from replacing a later one. */
export async function saveLicence(
  db: Database,
  userId: string,
  { eyeTestValidUntil, ...licence }: RegisteredLicence,
  askedAt: Date,
): Promise<void> {
  const copy = { ...licence, eye_test_valid_until: eyeTestValidUntil, read_at: askedAt };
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
