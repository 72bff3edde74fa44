import { defineFeature } from '../../define-feature.ts';
import { disputesSection } from './section.ts';
import { WrongFines } from './wrong-fines.tsx';

export const fines = defineFeature({
  sections: [disputesSection],
  overview: { wrongFinesCancelled: { Figures: WrongFines } },
});
