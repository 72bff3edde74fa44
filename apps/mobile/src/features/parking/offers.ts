import type { Dashboard, ParkingSession } from '@city/contract';
import { isCorrectable, linkTo, serviceName, type Localised } from '@city/domain';
import { extendLink, sessionLink } from './links.ts';

type SessionOffer = (session: ParkingSession, now: Date) => { name: Localised; link: string };

/** With several sessions running, the user must say which is meant. */
const ofOnlySession =
  (offerFor: SessionOffer) =>
  (_params: object, { home, now }: { home?: Dashboard; now: Date }) => {
    const [session, another] = home?.activeSessions ?? [];
    return session && !another ? offerFor(session, now) : ('parkingSessions' as const);
  };

const show = ({ id }: ParkingSession) => ({
  name: serviceName('parkingSessions'),
  link: sessionLink(id),
});

/** Where it cannot be extended, its own screen says what can be done. */
const extend: SessionOffer = (session) =>
  session.meter || session.isZoneRetired
    ? show(session)
    : { name: { en: 'Extend parking', ar: 'تمديد الوقوف' }, link: extendLink(session.id) };

const correct: SessionOffer = (session, now) =>
  isCorrectable(session, now)
    ? {
        name: { en: 'Correct the vehicle or zone', ar: 'تصحيح المركبة أو المنطقة' },
        link: linkTo('/parking/sessions/:id/correct', { id: session.id }),
      }
    : show(session);

export const offers = {
  'parking.map': 'parkingMap',
  'parking.start': 'payForParking',
  'parking.extend': ofOnlySession(extend),
  'parking.session': ofOnlySession(show),
  'parking.correct': ofOnlySession(correct),
} as const;
