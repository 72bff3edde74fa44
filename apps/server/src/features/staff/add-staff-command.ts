import { STAFF_ROLES } from '@city/domain';
import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { addMember } from './members.ts';

export const addStaffCommand: AdminCommand = {
  name: 'add-staff',
  usage: 'EMAIL [--role ROLE]...',
  async run(context, args) {
    const { operand: email, values } = readArguments(this, args, {
      role: { type: 'string', multiple: true, default: ['administrator'] },
    });
    const roles = STAFF_ROLES.filter((role) => values.role.includes(role));
    if (roles.length < new Set(values.role).size)
      throw new OperatorError(`--role takes: ${STAFF_ROLES.join(', ')}.`);

    const member = await addMember(context, null, { email, roles });
    return `${member.email} can now sign in to the console as: ${roles.join(', ')}.`;
  },
};
