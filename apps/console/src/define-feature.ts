import type { Share } from '@city/domain';
import type { RefusalParts } from './api/index.ts';
import type { OverviewParts } from './features/overview/parts.ts';
import type { PaymentParts } from './features/payments/parts.ts';
import type { Section } from './ui/index.ts';

/** All that a feature can declare. */
export interface Parts extends RefusalParts, OverviewParts, PaymentParts {
  sections: Section[];
}

export const defineFeature = <const Feature extends Share<Parts>>(feature: Feature) => feature;
