import type { Dashboard } from '@city/contract';
import type { Feature } from '../../platform/feature.ts';

export function dashboardFeature(read: (userId: string) => Promise<Dashboard>): Feature {
  return { routes: { 'GET /v1/dashboard': ({ userId }) => read(userId) } };
}
