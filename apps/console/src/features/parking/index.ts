import { defineFeature } from '../../define-feature.ts';
import { BusiestZones, ParkedNow } from './parked-now.tsx';

export const parking = defineFeature({
  overview: { parkedNow: { Figures: ParkedNow, Panel: BusiestZones } },
});
