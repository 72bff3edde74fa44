import { defineFeature } from '../../define-feature.ts';
import { auditSection } from './audit-page.tsx';

export const audit = defineFeature({ sections: [auditSection] });
