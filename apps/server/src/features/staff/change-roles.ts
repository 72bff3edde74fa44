import type { EditOptions, InputOf, StaffMember } from '@city/contract';
import { formats, localise, STAFF_ROLE_NAMES, STAFF_ROLES, type StaffRole } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { takeLock } from '../../platform/database/locks.ts';
import { applyEdit, type Editor } from '../../platform/edits.ts';
import { Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { releaseCases } from '../cases/index.ts';
import { countOthersWith, effectsOfRoles } from './effects.ts';
import { describeRoles, readMember } from './members.ts';

/** Changes take turns, or two administrators could each remove the other. */
const withMember = <T>(
  db: Database,
  id: string,
  change: (tx: Database, member: StaffMember) => Promise<T>,
) =>
  db.transaction().execute(async (tx) => {
    await takeLock(tx, 'staff');
    const member = await readMember(tx, id);
    if (member.hasLeft) throw new Refusal('notFound');
    return change(tx, member);
  });

async function setRoles(
  tx: Database,
  request: Editor & { query: EditOptions },
  member: StaffMember,
  roles: StaffRole[],
  record: () => Promise<void>,
) {
  const { id } = member;
  const lost = member.roles.filter((role) => !roles.includes(role));
  if (lost.includes('administrator') && (await countOthersWith(tx, 'administrator', id)) === 0)
    throw new Refusal('lastAdministrator');

  return applyEdit(request, {
    stored: member.roles,
    current: localise(
      (locale) =>
        formats[locale].list(member.roles.map((one) => STAFF_ROLE_NAMES[one][locale])) || '–',
    ),
    effects: await effectsOfRoles(tx, member, roles, request.staffId),
    async save() {
      await tx.updateTable('staff').set({ roles }).where('id', '=', id).execute();
      await releaseCases(tx, id, lost);
      // Someone who has left frees their address for whoever is given it next.
      if (roles.length === 0) {
        await tx.updateTable('staff').set({ subject: null }).where('id', '=', id).execute();
        await tx.deleteFrom('staff_sign_ins').where('staff_id', '=', id).execute();
      }
      await record();
    },
  });
}

export function changeRole(
  { db, clock }: Context,
  request: Editor & InputOf<'PATCH /v1/staff/members/:id'>,
) {
  const {
    staffId,
    params,
    body: { role, isGranted },
  } = request;
  return withMember(db, params.id, async (tx, member) => {
    const roles = STAFF_ROLES.filter((one) =>
      one === role ? isGranted : member.roles.includes(one),
    );
    const review = await setRoles(tx, request, member, roles, async () => {
      if (member.roles.includes(role) === isGranted) return;
      const details = describeRoles(isGranted ? '+' : '−', [role]);
      await audit(tx, {
        staffId,
        now: clock.now(),
        action: 'rolesChanged',
        subject: member.email,
        details,
      });
    });
    return { ...member, roles, ...review };
  });
}

/** Someone who has signed in is only hidden, since the audit log names them. */
export function removeMember(
  { db, clock }: Context,
  request: Editor & InputOf<'DELETE /v1/staff/members/:id'>,
) {
  const { staffId, params } = request;
  return withMember(db, params.id, (tx, member) =>
    setRoles(tx, request, member, [], async () => {
      if (member.lastSignedInAt)
        await tx.updateTable('staff').set({ has_left: true }).where('id', '=', member.id).execute();
      else await tx.deleteFrom('staff').where('id', '=', member.id).execute();
      await audit(tx, { staffId, now: clock.now(), action: 'staffRemoved', subject: member.email });
    }),
  );
}
