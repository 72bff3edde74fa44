import type { Routes } from '../../platform/http/routes.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { PrivacyContext } from './context.ts';
import { deleteAccount, isDeleted } from './delete-account.ts';
import { exportData } from './export-data.ts';
import { listObstacles } from './list-obstacles.ts';

export function routes(context: PrivacyContext): Partial<Routes> {
  const { db } = context;
  return {
    'GET /v1/privacy/export': ({ userId }) => exportData(context, userId),
    'GET /v1/privacy/deletion': async ({ userId }) => ({
      obstacles: await listObstacles(context, userId),
    }),
    'POST /v1/privacy/deletion': async ({ userId, body }) => {
      if (body.userId.toLowerCase() !== userId) throw new Refusal('notFound');
      await deleteAccount(context, userId);
    },
    'GET /v1/privacy/deletions/:id': async ({ params }) => ({
      isDeleted: await isDeleted(db, params.id),
    }),
  };
}
