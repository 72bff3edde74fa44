import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { containing } from '../../platform/database/expressions.ts';
import { NOBODY } from '../../platform/database/owners.ts';
import { claimBatch, inBatches } from '../../platform/jobs/sweeps.ts';

/** A literal, so that a prepared statement can use the partial index. */
const isVerified = sql<boolean>`account_level = 'verified'`;

const selectIds = (db: Database) => db.selectFrom('users').select('id as userId');

export const findByNationalId = ({ db, encryption }: Context, nationalId: string) =>
  selectIds(db)
    .where(isVerified)
    .where('national_id_fingerprint', '=', encryption.fingerprint(nationalId));

/** The words are search keys, in any order and either language. */
export const findByName = (db: Database, words: string[]) =>
  selectIds(db).where((eb) =>
    eb.and(words.map((word) => eb('search_name', 'like', containing(word)))),
  );

/** Without the Emirates ID, the birth date or what makes someone eligible for a permit. */
export const selectPeople = (db: Database) =>
  db
    .selectFrom('users')
    .select(['users.id', 'name', 'locale', 'account_level as accountLevel'])
    .where('users.id', '<>', NOBODY);

/** For Emirates IDs that were stored without one. */
export function addFingerprints({ db, encryption }: Context): Promise<void> {
  return inBatches(db, async (tx) => {
    const due = tx
      .selectFrom('users')
      .select('id')
      .where(isVerified)
      .where('national_id_fingerprint', 'is', null);
    const users = await tx
      .selectFrom('users')
      .select(['id', 'encrypted_national_id as stored', 'uae_pass_uuid as owner'])
      .where('id', '=', claimBatch(due))
      .$narrowType<{ stored: Buffer; owner: string }>()
      .execute();
    const fingerprints = users.map(({ stored, owner }) =>
      encryption.fingerprint(encryption.decrypt(stored, owner)),
    );
    await sql`
      update users set national_id_fingerprint = fingerprint
      from unnest(${users.map(({ id }) => id)}::uuid[], ${fingerprints}::text[]) given (id, fingerprint)
      where users.id = given.id`.execute(tx);
    return users.length;
  });
}
