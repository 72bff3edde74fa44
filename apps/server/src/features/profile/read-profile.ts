import type { Profile } from '@city/contract';
import { sql, type Expression, type InferResult } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import { found } from '../../platform/refusal.ts';

const selectUser = compileOnce((db, { userId }: Params<{ userId: string }>) =>
  db.selectFrom('users').selectAll().where('id', '=', userId),
);

const readUser = async (db: Database, userId: string) =>
  found((await selectUser(db, { userId }))[0]);

function toProfile(user: Awaited<ReturnType<typeof readUser>>): Omit<Profile, 'nationalId'> {
  return {
    id: user.id,
    name: user.name,
    firstName: user.first_name,
    accountLevel: user.account_level,
    dob: user.dob,
    persona: user.persona,
    locale: user.locale,
    eligibility: { determination: user.is_determination, seniorCitizen: user.is_senior_citizen },
  };
}

export const readProfile = async (db: Database, userId: string) =>
  toProfile(await readUser(db, userId));

/** With the Emirates ID, decrypted. */
export async function readOwnProfile(
  { db, encryption }: Pick<Context, 'db' | 'encryption'>,
  userId: string,
): Promise<Profile> {
  const user = await readUser(db, userId);
  const { encrypted_national_id: stored, uae_pass_uuid: owner } = user;
  return { ...toProfile(user), nationalId: stored && owner && encryption.decrypt(stored, owner) };
}

export const hasNationalId = async (db: Database, userId: string) =>
  (await readUser(db, userId)).encrypted_national_id !== null;

/** All that the acquirer is told about a user. */
export const selectPayer = (db: Database, userId: Expression<string>) =>
  db
    .selectFrom('users')
    .select([
      sql<string>`first_name ->> 'en'`.as('firstName'),
      'last_name_en as lastName',
      'identity_email as email',
      'locale',
    ])
    .where('users.id', '=', userId);

export type Payer = InferResult<ReturnType<typeof selectPayer>>[number];
