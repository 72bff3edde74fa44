import { SERVICES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { services } from '../services.ts';
import { Purchase } from './payments.ts';

export const Dashboard = Type.Object({
  ...services.home,
  /** Payments still waiting, and recent refunds that the user has not acknowledged. */
  openPurchases: Type.Array(Purchase),
  /** The last day's payments that were declined or lapsed, unless acknowledged or superseded. */
  failedPurchases: Type.Array(Purchase),
  /** It changes when a payment begins, is decided or is refunded. */
  paymentsRevision: Type.String(),
  /** At most four, the most used first. */
  mostUsedServices: Type.Array(Type.Enum(SERVICES.map(({ key }) => key))),
  hasUnread: Type.Boolean(),
});
export type Dashboard = Static<typeof Dashboard>;

export const dashboardEndpoints = defineEndpoints({
  'GET /v1/dashboard': {
    audience: 'user',
    summary: 'Everything that Home shows',
    response: Dashboard,
  },
});
