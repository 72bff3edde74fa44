import type { OverviewFields } from '@city/contract';
import type { OutsideService, StaffRole } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { DeliverySchedule } from '../../platform/jobs/outbox.ts';

export type OverviewContext = Context & OverviewParts;

export interface OverviewParts {
  deliveries: Pick<DeliverySchedule, 'name' | 'service'>[];
  /** What waits for an outside service, besides the outboxes. */
  backlogs: ((context: Context) => Promise<{ service: OutsideService; waiting: number }[]>)[];
  overview: {
    [Name in keyof OverviewFields]: {
      /** Any one of them may see it. */
      roles: StaffRole[];
      read: (context: OverviewContext) => Promise<OverviewFields[Name]>;
    };
  };
}
