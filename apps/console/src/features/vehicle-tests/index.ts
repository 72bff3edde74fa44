import { defineFeature } from '../../define-feature.ts';
import { vehicleTestsSection } from './centre-day-page.tsx';
import { refusals } from './refusals.ts';

export const vehicleTests = defineFeature({ sections: [vehicleTestsSection], refusals });
