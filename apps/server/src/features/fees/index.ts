import { defineFeature } from '../../define-feature.ts';
import { routes } from './routes.ts';

export type { FeeEffect } from './parts.ts';
export { readFees, valueOfFee } from './read-fees.ts';

export const fees = defineFeature({ routes: [routes] });
