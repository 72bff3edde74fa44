import type { PermitSummary } from '@city/contract';
import type { Plate } from '@city/domain';
import { jsonService } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';

export interface PermitRecord extends Pick<
  PermitSummary,
  'type' | 'status' | 'plate' | 'validFrom' | 'validTo' | 'awaitsRenewal'
> {
  reference: string;
  /** Grows with each change. The office keeps the highest, so order and repeats do not matter. */
  version: number;
  emiratesId: string | null;
  /** Null for a permit that is valid in every zone. */
  zoneId: string | null;
  /** When `plate` came into use, unless the permit was granted for it. */
  plateSince: string | null;
  /** Listed, and not covered. */
  sparePlates: Plate[];
}

/** The government's permit back office. It is told of each status, and decides none. */
export interface PermitOffice {
  report(record: PermitRecord): Promise<void>;
}

const DEADLINE_MS = 10_000;

export function connectPermitOffice(settings: Settings): PermitOffice {
  const { PERMIT_OFFICE_URL, PERMIT_OFFICE_API_KEY } = settings;
  const send = jsonService('permitOffice', DEADLINE_MS, PERMIT_OFFICE_URL, PERMIT_OFFICE_API_KEY);
  return {
    report: async (record) =>
      (await send('PUT', `/permits/${record.reference}`, record)).expectSuccess(),
  };
}
