import {
  addMs,
  DAY_MS,
  EXPIRY_NOTICE_DAYS,
  HOUR_MS,
  msBetween,
  nextDubaiBoundary,
} from '@city/domain';
import { amongFirst, workThrough } from '../../platform/jobs/sweeps.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { readNationalId } from '../profile/index.ts';
import { saveRegistrations } from '../vehicles/index.ts';
import type { RegistryContext } from './context.ts';
import { readFreshLicence } from './licence-copy.ts';

const USUAL_REFRESH_DAYS = 7;

/** Nightly around an expiry, so that a renewal made elsewhere stops the reminder and clears Home. */
function nextRefresh(expiries: string[], now: Date): Date {
  const nearMs = (EXPIRY_NOTICE_DAYS + USUAL_REFRESH_DAYS) * DAY_MS;
  const isNear = expiries.some((expiry) => Math.abs(msBetween(now, expiry)) <= nearMs);
  return isNear ? nextDubaiBoundary(now, DAY_MS) : addMs(now, USUAL_REFRESH_DAYS * DAY_MS);
}

async function refreshUser(context: RegistryContext, userId: string) {
  const { db, clock, log, registry } = context;
  const nationalId = await readNationalId(context, userId);
  const vehicles = nationalId && (await unlessOutage(log, registry.listVehicles(nationalId)));
  if (!vehicles) return;
  await saveRegistrations(context, userId, vehicles);
  const { licence, isStale } = await readFreshLicence(context, userId);
  if (isStale) return;

  const expiries = vehicles.map((one) => one.registrationExpiry).concat(licence?.expiry ?? []);
  await db
    .updateTable('users')
    .set({ records_due_at: nextRefresh(expiries, clock.now()) })
    .where('id', '=', userId)
    .execute();
}

/** Keeps our copies fresh for those who never look. The claim is also the retry after an outage. */
export function refreshRecords(context: RegistryContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const due = db
    .selectFrom('users')
    .select('id')
    .where('records_due_at', '<=', now)
    .where('encrypted_national_id', 'is not', null);
  const claim = db
    .updateTable('users')
    .set({ records_due_at: addMs(now, HOUR_MS) })
    .where('id', '=', amongFirst(due))
    .returning('id');
  return workThrough(claim, ({ id }) => refreshUser(context, id));
}
