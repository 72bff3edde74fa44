import type { Context, Feature } from '../../platform/feature.ts';
import { readProfile } from './read-profile.ts';

export function profileFeature({ db }: Context): Feature {
  return {
    routes: {
      'GET /v1/profile': ({ userId }) => readProfile(db, userId),
      'PATCH /v1/profile': async ({ userId, body: { persona, locale } }) => {
        if (persona || locale)
          await db.updateTable('users').set({ persona, locale }).where('id', '=', userId).execute();
        return readProfile(db, userId);
      },
    },
  };
}
