import { unlessOutage } from '../../platform/outside-service.ts';
import type { RefreshCopy, RegistryContext } from '../registry/index.ts';
import { requireNationalId } from './national-ids.ts';

/** Asks the registry for the user's flags and keeps them, with a birth date that a sign-in missed. */
export async function refreshEligibility(context: RegistryContext, userId: string) {
  const { db, registry } = context;
  const person = await registry.findPerson(await requireNationalId(context, userId));
  const { determination = false, seniorCitizen = false, dateOfBirth = null } = person ?? {};
  const flags = { is_determination: determination, is_senior_citizen: seniorCitizen };
  await db
    .updateTable('users')
    .set((eb) => ({ ...flags, dob: eb.fn.coalesce('dob', eb.val(dateOfBirth)) }))
    .where('id', '=', userId)
    .where((eb) => eb.not(eb.and(flags)).or('dob', 'is', null))
    .execute();
  return { determination, seniorCitizen };
}

/** Nothing of it expires. */
export const refreshPerson: RefreshCopy = async (context, userId) =>
  (await unlessOutage(context.log, refreshEligibility(context, userId))) && [];
