import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { createPlateCheck } from './check-plate.ts';
import type { EnforcementParts } from './parts.ts';
import { saveTicket } from './tickets.ts';

export function routes(context: Context & EnforcementParts): Partial<Routes> {
  const checkPlate = createPlateCheck(context);
  return {
    'POST /v1/enforcement/checks': ({ machineKeyId, body }) => checkPlate(machineKeyId, body),
    'POST /v1/staff/plate-checks': ({ staffId, body }) => checkPlate(staffId, body),
    'PUT /v1/enforcement/tickets/:id': ({ operator, params: { id }, body }) =>
      saveTicket(context, { operator, id }, body),
  };
}
