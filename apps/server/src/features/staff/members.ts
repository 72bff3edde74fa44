import type { InputOf, StaffMember } from '@city/contract';
import {
  isEmail,
  localise,
  normaliseEmail,
  STAFF_ROLE_NAMES,
  STAFF_ROLES,
  type StaffRole,
} from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';

const selectMembers = (db: Database) =>
  db
    .selectFrom('staff')
    .select(['id', 'email', 'name', 'roles', 'has_left as hasLeft'])
    .select((eb) => isoText(eb.ref('last_signed_in_at')).as('lastSignedInAt'));

export const listMembers = (db: Database) => selectMembers(db).orderBy('email').execute();

export const readMember = async (db: Database, id: string): Promise<StaffMember> =>
  found(await selectMembers(db).where('id', '=', id).executeTakeFirst());

export const describeRoles = (sign: '+' | '−', roles: StaffRole[]) =>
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
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('staffAlreadyAdded'));
    const details = describeRoles('+', roles);
    await audit(tx, { staffId, now: clock.now(), action: 'staffAdded', subject: email, details });
    return readMember(tx, id);
  });
}

export async function readRoles(db: Database, id: string): Promise<StaffRole[]> {
  return found(await db.selectFrom('staff').select('roles').where('id', '=', id).executeTakeFirst())
    .roles;
}

export const nameOfMember = (id: Expression<string>) =>
  sql<string>`(select name from staff where staff.id = ${id})`;
