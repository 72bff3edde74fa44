import type { Share } from '@city/domain';
import type { KnownValueParts } from './api/index.ts';
import type { DashboardParts } from './features/dashboard/index.ts';
import type { PaymentParts } from './features/payments/index.ts';

/** All that the hubs need. Each interface is its hub's own. */
export type Parts = DashboardParts & PaymentParts & KnownValueParts;

export const defineService = <const Declaration extends Share<Parts>>(service: Declaration) =>
  service;
