import { defineFeature } from '../../define-feature.ts';
import { plateCheckSection } from './plate-check-page.tsx';
import { refusals } from './refusals.ts';

export const enforcement = defineFeature({ sections: [plateCheckSection], refusals });

export { texts as enforcementTexts } from './texts.ts';
