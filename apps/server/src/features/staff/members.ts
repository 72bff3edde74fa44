import type { InputOf, StaffMember } from '@city/contract';
import {
  formats,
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
import { applyEdit, type Editor } from '../../platform/edits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { countOthersWith, effectsOfRole } from './effects.ts';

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
  request: Editor & InputOf<'PATCH /v1/staff/members/:id'>,
) {
  const { role, isGranted } = request.body;
  return db.transaction().execute(async (tx) => {
    // Changes take turns, or two administrators could each remove the other.
    await takeLock(tx, 'staff');
    const member = await readMember(tx, request.params.id);
    const { id, email } = member;
    if (role === 'administrator' && !isGranted && (await countOthersWith(tx, role, id)) === 0)
      throw new Refusal('lastAdministrator');

    const roles = STAFF_ROLES.filter((one) =>
      one === role ? isGranted : member.roles.includes(one),
    );
    const review = await applyEdit(request, {
      stored: member.roles,
      current: localise(
        (locale) =>
          formats[locale].list(member.roles.map((one) => STAFF_ROLE_NAMES[one][locale])) || '–',
      ),
      effects: await effectsOfRole(tx, { ...member, roles }, role),
      async save() {
        if (member.roles.includes(role) === isGranted) return;
        await tx.updateTable('staff').set({ roles }).where('id', '=', id).execute();
        if (roles.length === 0) await untieAccount(tx, id);
        await audit(tx, {
          staffId: request.staffId,
          now: clock.now(),
          action: 'rolesChanged',
          subject: email,
          details: describeRoles(isGranted ? '+' : '−', [role]),
        });
      },
    });
    return { ...member, roles, ...review };
  });
}

export async function readRoles(db: Database, id: string): Promise<StaffRole[]> {
  return found(await db.selectFrom('staff').select('roles').where('id', '=', id).executeTakeFirst())
    .roles;
}
