import type { Context, Feature } from '../../platform/feature.ts';
import type { Authenticators } from '../../platform/http/routes.ts';
import { createPlateCheck } from './check-plate.ts';
import type { CoverSource } from './cover.ts';
import { createMachineAuthenticator } from './machine-keys.ts';

export function enforcementFeature(
  context: Context & { coverSources: CoverSource[] },
): Feature & { authenticate: Authenticators['machine'] } {
  const checkPlate = createPlateCheck(context, context.coverSources);
  return {
    authenticate: createMachineAuthenticator(context.db),
    routes: {
      'POST /v1/enforcement/checks': ({ machineKeyId, body }) => checkPlate(machineKeyId, body),
      'POST /v1/staff/plate-checks': ({ staffId, body }) => checkPlate(staffId, body),
    },
  };
}
