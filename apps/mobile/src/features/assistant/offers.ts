import { isAction, SERVICES, type Action, type Localised, type ServiceKey } from '@city/domain';
import { ENTRANCES } from '../services/index.ts';

interface Offer {
  name: Localised;
  link: string;
}

const service = (key: ServiceKey): Offer => ({
  name: SERVICES.filter((each) => each.key === key)[0]?.name as Localised,
  link: ENTRANCES[key].link,
});

function screenOf({ name, params }: Action, session: string | undefined): Offer {
  const sessions = service('parkingSessions');
  const offers: Record<Action['name'], Offer> = {
    'parking.map': service('parkingMap'),
    'parking.start': service('payForParking'),
    'parking.extend': session
      ? {
          name: { en: 'Extend parking', ar: 'تمديد الوقوف' },
          link: `${sessions.link}/${session}/extend`,
        }
      : sessions,
    'parking.session': session ? { ...sessions, link: `${sessions.link}/${session}` } : sessions,
    'permit.apply': service('applyForPermit'),
    'permit.list': service('permits'),
    'licence.renew': service('renewLicence'),
    'test.book': service('bookVehicleTest'),
    'test.list': service('vehicleTests'),
    documents: service('documents'),
    locations: service('locations'),
    'fareCard.recharge': service('fareCardRecharge'),
    'toll.recharge': service('tollRecharge'),
    'account.link': {
      name: { en: 'Link an account', ar: 'ربط حساب' },
      link: params.kind
        ? `/accounts/${params.kind === 'toll' ? 'toll' : 'fare-card'}/link`
        : '/accounts',
    },
    accounts: service('accounts'),
    'report.new': { name: { en: 'Make a report', ar: 'تقديم بلاغ' }, link: '/reports/new' },
    'report.list': service('reports'),
    history: service('history'),
    'vehicle.add': { name: { en: 'Add a vehicle', ar: 'إضافة مركبة' }, link: '/vehicles/add' },
    settings: { name: { en: 'Profile', ar: 'الملف الشخصي' }, link: '/profile' },
  };
  return offers[name];
}

/** Undefined for an action that this release does not know, or whose parameters fail their checks. */
export function offerOf(
  action: { name: string; params: object },
  runningSessionIds: string[],
): Offer | undefined {
  if (!isAction(action)) return undefined;
  // With several sessions running, the user must say which is meant.
  const { name, link } = screenOf(
    action,
    runningSessionIds.length === 1 ? runningSessionIds[0] : undefined,
  );
  const query = new URLSearchParams(
    Object.entries(action.params).map(([key, value]) => [key, String(value)]),
  ).toString();
  return { name, link: query ? `${link}?${query}` : link };
}
