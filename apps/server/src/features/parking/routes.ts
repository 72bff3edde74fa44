import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { correctSession } from './corrections/correct-session.ts';
import { previewCorrection } from './corrections/plan-correction.ts';
import { endSession } from './end-sessions.ts';
import { extendAtNoCost } from './extend-session.ts';
import { readHabits } from './read-habits.ts';
import { listSessions, readSession } from './read-sessions.ts';

export function routes(context: Context): Partial<Routes> {
  const { db, clock } = context;
  return {
    'GET /v1/parking/habits': ({ userId }) => readHabits(db, userId, clock.now()),
    'GET /v1/parking/sessions': ({ userId, query }) =>
      listSessions(db, userId, query.cursor, clock.now()),
    'GET /v1/parking/sessions/:id': ({ userId, params }) =>
      readSession(db, userId, params.id, clock.now()),
    'GET /v1/parking/sessions/:id/correction': ({ userId, params: { id }, query }) =>
      previewCorrection(context, { userId, id }, query),
    'POST /v1/parking/sessions/:id/correct': ({ userId, params: { id }, body }) =>
      correctSession(context, { userId, id }, body),
    'POST /v1/parking/sessions/:id/extend': ({ userId, params, body }) =>
      extendAtNoCost(context, userId, params.id, body.totalMinutes),
    'POST /v1/parking/sessions/:id/end': ({ userId, params }) =>
      endSession(context, userId, params.id),
    'POST /v1/parking/sessions/:id/stop': ({ userId, params, body }) =>
      endSession(context, userId, params.id, body.tappedAt),
  };
}
