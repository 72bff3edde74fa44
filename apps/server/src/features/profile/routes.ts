import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { readOwnProfile } from './read-profile.ts';

export function routes(context: Context): Partial<Routes> {
  const { db } = context;
  return {
    'GET /v1/profile': ({ userId }) => readOwnProfile(context, userId),
    'PATCH /v1/profile': async ({ userId, body: { persona, locale } }) => {
      if (persona || locale)
        await db.updateTable('users').set({ persona, locale }).where('id', '=', userId).execute();
      return readOwnProfile(context, userId);
    },
  };
}
