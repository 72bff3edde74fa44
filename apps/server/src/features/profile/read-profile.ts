import type { Profile } from '@city/contract';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import { found, Refusal } from '../../platform/refusal.ts';

const selectUser = compileOnce((db, { userId }: { userId: string }) =>
  db.selectFrom('users').selectAll().where('id', '=', userId),
);

const readUser = async (db: Database, userId: string) =>
  found((await selectUser(db, { userId }))[0]);

export async function readProfile(db: Database, userId: string): Promise<Profile> {
  const user = await readUser(db, userId);
  return {
    id: user.id,
    name: user.name,
    firstName: user.first_name,
    accountLevel: user.account_level,
    nationalId: user.national_id,
    dob: user.dob,
    persona: user.persona,
    locale: user.locale,
    eligibility: { determination: user.is_determination, seniorCitizen: user.is_senior_citizen },
  };
}

/** Null for a basic or visitor account. */
export async function readNationalId(db: Database, userId: string): Promise<string | null> {
  return (await readUser(db, userId)).national_id;
}

export async function requireNationalId(db: Database, userId: string): Promise<string> {
  const nationalId = await readNationalId(db, userId);
  if (!nationalId) throw new Refusal('emiratesIdRequired');
  return nationalId;
}

/** All that the acquirer is told about a user. */
export async function readPayer(db: Database, userId: string) {
  const user = await readUser(db, userId);
  return {
    firstName: user.first_name.en,
    lastName: user.last_name_en,
    email: user.identity_email,
    locale: user.locale,
  };
}
