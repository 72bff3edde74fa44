import type { ParkingSession } from '@city/contract';
import {
  addMinutes,
  hourlyReminder,
  msBetween,
  outageReminder,
  parkingReminder,
  reminderTime,
  type Tariff,
} from '@city/domain';
import { useEffect } from 'react';
import { serverNow } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useLocale } from '../../i18n/index.ts';
import { useHome } from '../dashboard/index.ts';
import { useReachQuery } from '../notifications/index.ts';
import { useUnsentStops } from './stops.ts';
import { useSessionTariffs } from './use-session-tariffs.ts';

function remindersOf(session: ParkingSession, tariff: Tariff | undefined) {
  const { id, meter, startsAt, endsAt, durationMinutes } = session;
  const last = { id, at: reminderTime(endsAt), ...parkingReminder(session, tariff) };
  if (!meter) return [last];
  const wholeHours = Array.from({ length: Math.ceil(durationMinutes / 60) - 1 }, (_, n) => n + 1);
  return [
    ...wholeHours.map((hours) => ({
      id: `${id}.${hours}`,
      at: addMinutes(startsAt, hours * 60),
      ...hourlyReminder(session, meter, hours),
    })),
    last,
  ];
}

/** A phone that the server cannot push to reminds its driver itself. Never both. */
export function useLocalReminders(): void {
  const { activeSessions, outageCovers } = useHome() ?? {};
  const stops = useUnsentStops();
  const tariffOf = useSessionTariffs();
  const { notifications } = useDevice();
  const locale = useLocale();
  const { data: reach } = useReachQuery();

  useEffect(() => {
    // Until both are known, as on a start with no connection, what was scheduled stands.
    if (!reach || !activeSessions || !outageCovers) return;
    const isNeeded = reach.permission === 'granted' && reach.wantsPush && !reach.hasPushToken;
    const reminders = [
      ...activeSessions
        .filter((session) => !stops?.some(({ id }) => id === session.id))
        .flatMap((session) => remindersOf(session, tariffOf(session))),
      ...outageCovers.map((cover) => ({
        id: cover.id,
        at: reminderTime(cover.endsAt),
        ...outageReminder(cover),
      })),
    ].map(({ id, at, text, link }) => ({
      id,
      ...text[locale],
      link,
      inMs: msBetween(serverNow(), at),
    }));
    void notifications.schedule(reminders.filter(({ inMs }) => isNeeded && inMs > 0));
  }, [notifications, locale, reach, activeSessions, outageCovers, stops, tariffOf]);
}
