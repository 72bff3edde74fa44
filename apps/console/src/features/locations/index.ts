import { defineFeature } from '../../define-feature.ts';
import { locationsSection } from './locations-page.tsx';

export { useLocationsQuery } from './queries.ts';

export const locations = defineFeature({ sections: [locationsSection] });
