import { DAY_MS } from '@city/domain';
import type { Feature } from '../../platform/feature.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { PrivacyContext } from './context.ts';
import { deleteAccount, isDeleted } from './delete-account.ts';
import { enforceRetention } from './enforce-retention.ts';
import { exportData } from './export-data.ts';
import { listObstacles } from './list-obstacles.ts';

export function privacyFeature(context: PrivacyContext): Feature {
  const { db, clock } = context;
  return {
    routes: {
      'GET /v1/privacy/export': ({ userId }) => exportData(context, userId),
      'GET /v1/privacy/deletion': async ({ userId }) => ({
        obstacles: await listObstacles(db, userId, clock.now()),
      }),
      'POST /v1/privacy/deletion': async ({ userId, body }) => {
        if (body.userId.toLowerCase() !== userId) throw new Refusal('notFound');
        await deleteAccount(context, userId);
      },
      'GET /v1/privacy/deletions/:id': async ({ params }) => ({
        isDeleted: await isDeleted(db, params.id),
      }),
    },
    schedules: [
      { name: 'enforce-retention', everyMs: DAY_MS, run: () => enforceRetention(context) },
    ],
  };
}
