import type { Context, Feature } from '../../platform/feature.ts';
import { listEntries } from './list-entries.ts';

export function auditFeature({ db }: Context): Feature {
  return { routes: { 'GET /v1/staff/audit': ({ query }) => listEntries(db, query) } };
}
