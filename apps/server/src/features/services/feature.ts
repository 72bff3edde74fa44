import type { Context, Feature } from '../../platform/feature.ts';
import { countVisit } from './usage.ts';

export function servicesFeature({ db, clock }: Context): Feature {
  return {
    routes: {
      'POST /v1/services/visits': ({ userId, body: { service } }) =>
        countVisit(db, { userId, service, now: clock.now() }),
    },
  };
}
