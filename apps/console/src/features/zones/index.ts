import { defineFeature } from '../../define-feature.ts';
import { holidaysSection } from './holidays-page.tsx';
import { refusals } from './refusals.ts';
import { zonesSection } from './zones-page.tsx';

export const zones = defineFeature({ sections: [zonesSection, holidaysSection], refusals });
