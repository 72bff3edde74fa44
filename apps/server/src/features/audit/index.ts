import { defineFeature } from '../../define-feature.ts';
import { routes } from './routes.ts';

export { audit } from './record-entry.ts';

export const auditLog = defineFeature({ routes: [routes] });
