import type { Profile } from '@city/contract';
import type { Locale } from '@city/domain';
import type { Identity } from '../../integrations/identity/index.ts';
import type { Person } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import { refreshJob } from '../registry/index.ts';
import { readOwnProfile } from './read-profile.ts';

/** Creates the user, or refreshes what is known of them. Without `person`, the registry's last word stands. */
export async function saveIdentity(
  { db, clock, encryption }: Context,
  identity: Identity,
  person: Person | undefined,
  locale: Locale,
): Promise<Profile> {
  const attributes = {
    account_level: identity.accountLevel,
    // Bound to UAE PASS's id, since a new user has none of ours yet.
    encrypted_national_id: identity.nationalId
      ? encryption.encrypt(identity.nationalId, identity.uuid)
      : null,
    national_id_fingerprint: identity.nationalId
      ? encryption.fingerprint(identity.nationalId)
      : null,
    name: identity.name,
    first_name: identity.firstName,
    last_name_en: identity.lastNameEn,
    identity_email: identity.email,
    dob: identity.dob ?? person?.dateOfBirth,
    is_determination: person?.determination,
    is_senior_citizen: person?.seniorCitizen,
    records_due_at: identity.nationalId ? clock.now() : null,
  };
  const { id } = await db
    .insertInto('users')
    .values({ ...attributes, uae_pass_uuid: identity.uuid, locale, created_at: clock.now() })
    .onConflict((conflict) => conflict.column('uae_pass_uuid').doUpdateSet(attributes))
    .returning('id')
    .executeTakeFirstOrThrow();
  // Without waiting for the job's next round, so that the first Home has their fines and expiries.
  if (identity.nationalId) await refreshJob.enqueue(db, 'soon', {});
  return readOwnProfile({ db, encryption }, id);
}
