import type { Dashboard } from '@city/contract';
import { serviceName, type Localised } from '@city/domain';
import { extendLink, sessionLink } from './links.ts';

/** With several sessions running, the user must say which is meant. */
const ofOnlySession =
  (name: Localised, linkOf: (id: string) => string) =>
  (_params: object, home: Dashboard | undefined) => {
    const [session, another] = home?.activeSessions ?? [];
    return session && !another ? { name, link: linkOf(session.id) } : ('parkingSessions' as const);
  };

export const offers = {
  'parking.map': 'parkingMap',
  'parking.start': 'payForParking',
  'parking.extend': ofOnlySession({ en: 'Extend parking', ar: 'تمديد الوقوف' }, extendLink),
  'parking.session': ofOnlySession(serviceName('parkingSessions'), sessionLink),
} as const;
