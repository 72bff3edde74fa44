import { DAY_MS } from '@city/domain';
import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { ownRows } from '../../platform/database/owners.ts';
import { enforceRetention } from './enforce-retention.ts';
import { routes } from './routes.ts';

export { ensureNobody } from './nobody.ts';

export const privacy = defineFeature({
  routes: [routes],
  schedules: [{ name: 'enforce-retention', everyMs: DAY_MS, run: enforceRetention }],
  personalData: {
    attempts: { rows: (userId) => sql`key like ${`%${userId}`}` },
    outbox: { rows: ownRows },
  },
});
