import { defineFeature } from '../../define-feature.ts';
import { OutsideServices } from './outside-services.tsx';
import { overviewSection } from './overview-page.tsx';

export const overview = defineFeature({
  sections: [overviewSection],
  overview: { outsideServices: { Panel: OutsideServices } },
});
