import { SERVICES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Day, Id, Nullable } from '../shapes.ts';
import { Accounts } from './accounts.ts';
import { ParkingSession } from './parking.ts';
import { Purchase } from './payments.ts';
import { PermitSummary } from './permits.ts';
import { BookingSummary } from './vehicle-tests.ts';
import { Vehicle } from './vehicles.ts';

export const Dashboard = Type.Object({
  activeSessions: Type.Array(ParkingSession),
  /** Payments still waiting, and recent refunds that the user has not acknowledged. */
  openPurchases: Type.Array(Purchase),
  /** The last day's payments that were declined or lapsed, unless acknowledged or superseded. */
  failedPurchases: Type.Array(Purchase),
  /** It changes when a payment begins, is decided or is refunded. */
  paymentsRevision: Type.String(),
  vehicles: Type.Array(Vehicle),
  /** Those applied for or granted, and not over. */
  permits: Type.Array(PermitSummary),
  licenceExpiry: Nullable(Day),
  openRenewalId: Nullable(Id),
  comingTests: Type.Array(BookingSummary),
  ...Accounts.properties,
  rewardPoints: Type.Integer(),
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
