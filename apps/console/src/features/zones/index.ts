import { defineFeature } from '../../define-feature.ts';
import { calendarSection } from './calendar/calendar-page.tsx';
import { refusals } from './refusals.ts';
import { tariffsSection } from './tariffs/tariffs-page.tsx';
import { zonesSection } from './zones-page.tsx';

export const zones = defineFeature({
  sections: [zonesSection, tariffsSection, calendarSection],
  refusals,
});
export { useZonesQuery } from './queries.ts';
