import { SERVICES, type Service, type ServiceKey } from './catalogue.ts';
import type { Persona } from './profile.ts';

export const QUICK_ACCESS_SIZE = 4;

const DEFAULTS: Record<Persona, ServiceKey[]> = {
  driver: ['payForParking', 'parkingMap', 'parkingSessions', 'vehicles'],
  rider: ['fareCardRecharge', 'accounts', 'rewards', 'payForParking'],
  permit: ['permits', 'applyForPermit', 'parkingMap', 'vehicles'],
};

/** The most used services, then the persona's own. A key that this release lacks is passed over. */
export function quickAccess(mostUsed: string[], persona: Persona): Service[] {
  return [...new Set([...mostUsed, ...DEFAULTS[persona]])]
    .flatMap((key) => SERVICES.filter((service) => service.key === key))
    .slice(0, QUICK_ACCESS_SIZE);
}

export const VISITED_SERVICES = SERVICES.filter((service) => 'onlyShows' in service).map(
  ({ key }) => key,
);
