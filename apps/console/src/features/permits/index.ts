import { defineFeature } from '../../define-feature.ts';
import { refusals } from './refusals.ts';
import { permitsSection } from './section.ts';

export const permits = defineFeature({ sections: [permitsSection], refusals });
