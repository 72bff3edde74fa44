import type { Context, Feature } from '../../platform/feature.ts';
import { readOwnProfile } from './read-profile.ts';

export function profileFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: {
      'GET /v1/profile': ({ userId }) => readOwnProfile(context, userId),
      'PATCH /v1/profile': async ({ userId, body: { persona, locale } }) => {
        if (persona || locale)
          await db.updateTable('users').set({ persona, locale }).where('id', '=', userId).execute();
        return readOwnProfile(context, userId);
      },
    },
  };
}
