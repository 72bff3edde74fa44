import type { PermitRecord } from '../../apps/server/src/integrations/permit-office/index.ts';
import { table } from './page.ts';
import { requireApiKey } from './require-api-key.ts';
import type { StandIn, StandInContext } from './stand-in.ts';

const API_KEY = 'permit-office-development-key';

export function createPermitOffice({ store }: StandInContext) {
  const permits = store.collection<PermitRecord>('permit-office');
  const standIn: StandIn = {
    title: 'Permit back office',
    path: 'permit-office',
    environment: (url) => ({ PERMIT_OFFICE_URL: url, PERMIT_OFFICE_API_KEY: API_KEY }),

    routes(http) {
      http.addHook('onRequest', requireApiKey(API_KEY));
      http.put<{ Body: PermitRecord }>('/permits/:reference', async ({ body }, reply) => {
        if (body.version > (permits.get(body.reference)?.version ?? 0))
          await permits.set(body.reference, body);
        return reply.code(204).send();
      });
    },

    panel: () =>
      table(
        ['Reference', 'Type', 'Status', 'Last day'],
        permits
          .values()
          .map(({ reference, type, status, validTo }) => [reference, type, status, validTo ?? '']),
      ),
  };
  return { ...standIn, permits };
}
