import type { Static, TSchema } from 'typebox';
import { assistantEndpoints } from './features/assistant.ts';
import { auditEndpoints } from './features/audit.ts';
import { authEndpoints } from './features/auth.ts';
import { bookEndpoints } from './features/books.ts';
import { caseEndpoints } from './features/cases.ts';
import { dashboardEndpoints } from './features/dashboard.ts';
import { documentEndpoints } from './features/documents.ts';
import { enforcementEndpoints } from './features/enforcement.ts';
import { feeEndpoints } from './features/fees.ts';
import { fileEndpoints } from './features/files.ts';
import { forecastEndpoints } from './features/forecast.ts';
import { historyEndpoints } from './features/history.ts';
import { notificationEndpoints } from './features/notifications.ts';
import { overviewEndpoints } from './features/overview.ts';
import { paymentEndpoints } from './features/payments.ts';
import { paymentStaffEndpoints } from './features/payments-staff.ts';
import { privacyEndpoints } from './features/privacy.ts';
import { profileEndpoints } from './features/profile.ts';
import { serviceEndpoints } from './features/services.ts';
import { staffEndpoints } from './features/staff.ts';
import { zoneStaffEndpoints } from './features/zones-staff.ts';
import { services } from './services.ts';

export const endpoints = {
  ...authEndpoints,
  ...profileEndpoints,
  ...privacyEndpoints,
  ...dashboardEndpoints,
  ...services.endpoints,
  ...paymentEndpoints,
  ...serviceEndpoints,
  ...notificationEndpoints,
  ...fileEndpoints,
  ...forecastEndpoints,
  ...assistantEndpoints,
  ...enforcementEndpoints,
  ...documentEndpoints,
  ...historyEndpoints,
  ...staffEndpoints,
  ...zoneStaffEndpoints,
  ...paymentStaffEndpoints,
  ...bookEndpoints,
  ...overviewEndpoints,
  ...auditEndpoints,
  ...caseEndpoints,
  ...feeEndpoints,
};

type Endpoints = typeof endpoints;
type StaticOf<Schema> = Schema extends TSchema ? Static<Schema> : never;

export type Route = keyof Endpoints;
export type AudienceOf<R extends Route> = FlatArray<Endpoints[R]['audience'], 1>;

export type InputOf<R extends Route> = {
  [Part in keyof Endpoints[R] & ('params' | 'query' | 'body')]: StaticOf<Endpoints[R][Part]>;
};

export type OutputOf<R extends Route> = Endpoints[R] extends { response: infer Schema }
  ? StaticOf<Schema>
  : void;
