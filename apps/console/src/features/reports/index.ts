import { defineFeature } from '../../define-feature.ts';
import { reportsSection } from './section.ts';

export const reports = defineFeature({ sections: [reportsSection] });
