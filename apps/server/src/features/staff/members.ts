import type { InputOf, StaffMember } from '@city/contract';
import {
  isEmail,
  localise,
  normaliseEmail,
  STAFF_ROLE_NAMES,
  STAFF_ROLES,
  type StaffRole,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import { takeLock } from '../../platform/database/locks.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';

const selectMembers = (db: Database) =>
  db
    .selectFrom('staff')
    .select(['id', 'email', 'name', 'roles'])
    .select((eb) => isoText(eb.ref('last_signed_in_at')).as('lastSignedInAt'));

export const listMembers = (db: Database) => selectMembers(db).orderBy('email').execute();

export const readMember = async (db: Database, id: string): Promise<StaffMember> =>
  found(await selectMembers(db).where('id', '=', id).executeTakeFirst());

const describeRoles = (sign: '+' | '−', roles: StaffRole[]) =>
  localise((locale) => roles.map((role) => `${sign} ${STAFF_ROLE_NAMES[role][locale]}`).join(' '));

export async function addMember(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  staffId: string | null,
  typed: InputOf<'POST /v1/staff/members'>['body'],
): Promise<StaffMember> {
  const email = normaliseEmail(typed.email);
  if (!isEmail(email)) throw new Refusal('invalidWorkEmail');
  const roles = STAFF_ROLES.filter((role) => typed.roles.includes(role));

  return db.transaction().execute(async (tx) => {
    const { id } = await tx
      .insertInto('staff')
      .values({ email, name: email, roles })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('staffAlreadyAdded'));
    const details = describeRoles('+', roles);
    await audit(tx, { staffId, now: clock.now(), action: 'staffAdded', subject: email, details });
    return readMember(tx, id);
  });
}

/** Someone who has left frees their address for whoever is given it next. */
async function untieAccount(tx: Database, id: string): Promise<void> {
  await tx.updateTable('staff').set({ subject: null }).where('id', '=', id).execute();
  await tx.deleteFrom('staff_sign_ins').where('staff_id', '=', id).execute();
}

export function changeRole(
  { db, clock }: Context,
  staffId: string,
  id: string,
  { role, isGranted }: InputOf<'PATCH /v1/staff/members/:id'>['body'],
): Promise<StaffMember> {
  return db.transaction().execute(async (tx) => {
    // Changes take turns, or two administrators could each remove the other.
    await takeLock(tx, 'staff');
    const member = await readMember(tx, id);
    if (member.roles.includes(role) === isGranted) return member;

    const roles = STAFF_ROLES.filter((one) =>
      one === role ? isGranted : member.roles.includes(one),
    );
    await tx.updateTable('staff').set({ roles }).where('id', '=', id).execute();
    if (roles.length === 0) await untieAccount(tx, id);
    if (!(await listMembers(tx)).some((one) => one.roles.includes('administrator')))
      throw new Refusal('lastAdministrator');

    await audit(tx, {
      staffId,
      now: clock.now(),
      action: 'rolesChanged',
      subject: member.email,
      details: describeRoles(isGranted ? '+' : '−', [role]),
    });
    return { ...member, roles };
  });
}

export async function readRoles(db: Database, id: string): Promise<StaffRole[]> {
  return found(await db.selectFrom('staff').select('roles').where('id', '=', id).executeTakeFirst())
    .roles;
}
