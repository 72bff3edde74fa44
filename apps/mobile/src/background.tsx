import { useFollowHome } from './features/dashboard/index.ts';
import { useDocumentsAhead } from './features/documents/deferred.ts';
import { useWholeHistory } from './features/history/index.ts';
import { useLocationsQuery } from './features/locations/index.ts';
import { useNotificationTaps } from './features/notifications/deferred.ts';
import { useLocalReminders } from './features/parking/deferred.ts';
import { useCheckPayment, useFollowPayments } from './features/payments/index.ts';
import { useReportSender } from './features/reports/deferred.ts';
import { useZonesQuery } from './features/zones/index.ts';

/** What goes on for a signed-in user, whichever screen is open. */
export function Background() {
  useCheckPayment();
  useFollowHome();
  useFollowPayments();
  useNotificationTaps();
  useReportSender();
  useLocalReminders();
  // Read ahead, to be there with no signal even if their screens were never opened.
  useDocumentsAhead();
  useWholeHistory();
  useZonesQuery(undefined, { refetchOnFocus: false });
  useLocationsQuery(undefined, { refetchOnFocus: false });
  return null;
}
