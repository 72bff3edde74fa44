import { defineFeature } from '../../define-feature.ts';
import { forecastSection } from './forecast-page.tsx';

export const forecast = defineFeature({ sections: [forecastSection] });
