import { MINUTE_MS, SECOND_MS } from '@city/domain';
import type { Context, Feature } from '../../platform/feature.ts';
import { correctSession } from './correct-session.ts';
import { endSession, expireSessions } from './end-sessions.ts';
import { readHabits } from './read-habits.ts';
import { listSessions, readSession } from './read-sessions.ts';
import { remindDrivers } from './remind-drivers.ts';

export function parkingFeature(context: Context): Feature {
  const { db, clock } = context;
  return {
    routes: {
      'GET /v1/parking/habits': ({ userId }) => readHabits(db, userId),
      'GET /v1/parking/sessions': ({ userId, query }) =>
        listSessions(db, userId, query.cursor, clock.now()),
      'GET /v1/parking/sessions/:id': ({ userId, params }) =>
        readSession(db, userId, params.id, clock.now()),
      'POST /v1/parking/sessions/:id/correct': ({ userId, params, body }) =>
        correctSession(context, userId, params.id, body),
      'POST /v1/parking/sessions/:id/end': ({ userId, params }) =>
        endSession(context, userId, params.id),
    },
    schedules: [
      { name: 'remind-drivers', everyMs: 5 * SECOND_MS, run: () => remindDrivers(context) },
      { name: 'expire-sessions', everyMs: MINUTE_MS, run: () => expireSessions(context) },
    ],
  };
}
