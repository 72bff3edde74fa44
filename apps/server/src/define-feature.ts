import type { Route } from '@city/contract';
import type { Share } from '@city/domain';
import type { AssistantParts } from './features/assistant/parts.ts';
import type { AuthTools } from './features/auth/parts.ts';
import type { BookParts } from './features/books/parts.ts';
import type { DashboardParts } from './features/dashboard/parts.ts';
import type { DocumentParts } from './features/documents/parts.ts';
import type { EnforcementParts } from './features/enforcement/parts.ts';
import type { FeeParts } from './features/fees/parts.ts';
import type { LocationParts } from './features/locations/parts.ts';
import type { HelpParts } from './features/help/parts.ts';
import type { OverviewParts } from './features/overview/parts.ts';
import type { PaymentParts } from './features/payments/parts.ts';
import type { PermitParts } from './features/permits/parts.ts';
import type { PrivacyParts } from './features/privacy/parts.ts';
import type { RegistryParts } from './features/registry/parts.ts';
import type { RewardParts } from './features/rewards/parts.ts';
import type { SecretParts } from './features/secrets/parts.ts';
import type { VehicleParts } from './features/vehicles/parts.ts';
import type { OutsideServices } from './integrations/index.ts';
import type { AdminCommand } from './platform/admin-command.ts';
import type { Context } from './platform/context.ts';
import type { Authenticators, Routes } from './platform/http/routes.ts';
import type { JobHandler, Schedule } from './platform/jobs/job.ts';
import type { DeliverySchedule } from './platform/jobs/outbox.ts';
import type { Gauge } from './platform/metrics.ts';

type HubParts = AssistantParts &
  BookParts &
  DashboardParts &
  DocumentParts &
  EnforcementParts &
  FeeParts &
  LocationParts &
  HelpParts &
  OverviewParts &
  PaymentParts &
  PermitParts &
  PrivacyParts &
  RegistryParts &
  RewardParts &
  SecretParts &
  VehicleParts;

/** A feature's own functions ask only for as much of this as they use. */
export type ServerContext = Context & OutsideServices & HubParts & AuthTools;

/** All that a feature can declare. */
export interface Parts extends HubParts {
  routes: ((context: ServerContext) => Partial<Routes>)[];
  /** The last to be turned away under load. */
  urgentRoutes: Route[];
  authenticators: {
    [Name in keyof Authenticators]: (context: ServerContext) => Authenticators[Name];
  };
  jobs: JobHandler<ServerContext>[];
  schedules: Schedule<ServerContext>[];
  deliveries: DeliverySchedule<ServerContext>[];
  gauges: Gauge[];
  commands: AdminCommand<BookParts & LocationParts & PaymentParts & SecretParts>[];
}

export const defineFeature = <const Feature extends Share<Parts>>(feature: Feature) => feature;
