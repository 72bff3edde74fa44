import { msBetween, parkingReminder, reminderTime } from '@city/domain';
import { useEffect } from 'react';
import { serverNow } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useLocale } from '../../i18n/index.ts';
import { useHome } from '../dashboard/index.ts';
import { useReachQuery } from '../notifications/index.ts';
import { useTariffs } from '../zones/index.ts';

/** A phone that the server cannot push to reminds its driver itself. Never both. */
export function useLocalReminders(): void {
  const activeSessions = useHome()?.activeSessions;
  const tariffOf = useTariffs();
  const { notifications } = useDevice();
  const locale = useLocale();
  const { data: reach } = useReachQuery();

  useEffect(() => {
    // Until both are known, as on a start with no connection, what was scheduled stands.
    if (!reach || !activeSessions) return;
    const isNeeded = reach.permission === 'granted' && reach.wantsPush && !reach.hasPushToken;
    const reminders = activeSessions.map((session) => {
      const { text, link } = parkingReminder(session, tariffOf(session.zone.id));
      return {
        id: session.id,
        ...text[locale],
        link,
        inMs: msBetween(serverNow(), reminderTime(session.endsAt)),
      };
    });
    void notifications.schedule(reminders.filter(({ inMs }) => isNeeded && inMs > 0));
  }, [notifications, locale, reach, activeSessions, tariffOf]);
}
