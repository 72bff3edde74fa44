import type { PermitSummary } from '@city/contract';
import { outsideService } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';

export interface PermitRecord extends Pick<
  PermitSummary,
  'type' | 'status' | 'plate' | 'validFrom' | 'validTo'
> {
  reference: string;
  /** Grows with each change. The office keeps the highest, so order and repeats do not matter. */
  version: number;
  emiratesId: string | null;
  /** Null for a permit that is valid in every zone. */
  zoneId: string | null;
}

/** The government's permit back office. It is told of each status, and decides none. */
export interface PermitOffice {
  report(record: PermitRecord): Promise<void>;
}

const call = outsideService('permitOffice', 10_000);

export function connectPermitOffice(settings: Settings): PermitOffice {
  return {
    async report(record) {
      const reply = await call(`${settings.PERMIT_OFFICE_URL}/permits/${record.reference}`, {
        method: 'PUT',
        headers: {
          authorization: `Bearer ${settings.PERMIT_OFFICE_API_KEY}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(record),
      });
      reply.expectSuccess();
    },
  };
}
