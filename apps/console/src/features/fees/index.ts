import { defineFeature } from '../../define-feature.ts';
import { feesSection } from './fees-page.tsx';

export const fees = defineFeature({ sections: [feesSection] });
