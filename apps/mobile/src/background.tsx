import { useDashboardQuery } from './features/dashboard/index.ts';
import { useNotificationTaps } from './features/notifications/index.ts';
import { useLocalReminders } from './features/parking/index.ts';

/** What goes on for a signed-in user, whichever screen is open. */
export function Background() {
  useNotificationTaps();
  useLocalReminders(useDashboardQuery().data?.activeSessions);
  return null;
}
