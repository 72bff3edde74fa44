import type { Registration } from '@city/contract';
import type { Plate } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { sumFinesOnTheirWay } from '../fines/index.ts';
import { readNationalId } from '../profile/index.ts';
import type { RegistryContext } from '../registry/index.ts';
import { saveExpiries } from '../vehicles/index.ts';

/** Fines that are settled here no longer hold it up, though the registry has yet to hear of them. */
export async function findChecklist(db: Database, userId: string, plate: Plate) {
  const copy = await db
    .selectFrom('registration_checklists')
    .select((eb) => ['plate', 'expiry', 'renewal', isoText(eb.ref('read_at')).as('readAt')])
    .where((eb) => eb.and({ user_id: userId, plate }))
    .executeTakeFirst();
  if (copy?.renewal.state !== 'open' || copy.renewal.finesFils === 0) return copy;
  const owedFils = copy.renewal.finesFils - (await sumFinesOnTheirWay(db, userId, plate));
  return { ...copy, renewal: { ...copy.renewal, finesFils: Math.max(0, owedFils) } };
}

/** `askedAt` keeps a slow reply from replacing a later one. */
export async function saveChecklists(
  db: Database,
  userId: string,
  registrations: Registration[],
  askedAt: Date,
): Promise<void> {
  await sql`
    insert into registration_checklists (user_id, plate, expiry, renewal, read_at)
    select distinct on (plate) ${userId}, plate, expiry, renewal, ${askedAt}
    from jsonb_to_recordset(${JSON.stringify(registrations)}) as listed (plate jsonb, expiry date, renewal jsonb)
    order by plate
    on conflict (user_id, plate) do update
    set expiry = excluded.expiry, renewal = excluded.renewal, read_at = excluded.read_at
    where registration_checklists.read_at <= excluded.read_at
  `.execute(db);
  await saveExpiries(db, userId, registrations, askedAt);
}

/** Resolves to false while the registry does not answer. */
export async function refreshChecklists(
  context: RegistryContext,
  userId: string,
): Promise<boolean> {
  const { db, clock, log, registry } = context;
  const nationalId = await readNationalId(context, userId);
  const askedAt = clock.now();
  const listed = nationalId ? await unlessOutage(log, registry.listRegistrations(nationalId)) : [];
  if (!listed) return false;

  await saveChecklists(db, userId, listed, askedAt);
  const plates = JSON.stringify(listed.map(({ plate }) => plate));
  await db
    .deleteFrom('registration_checklists')
    .where('user_id', '=', userId)
    .where('read_at', '<=', askedAt)
    .where(sql<boolean>`plate not in (select jsonb_array_elements(${plates}))`)
    .execute();
  return true;
}
