import { defineFeature } from '../../define-feature.ts';
import { approvalsSection } from './approvals-page.tsx';
import { supportDeskSection } from './desk-page.tsx';
import { refusals } from './refusals.ts';
import { requestsSection } from './requests-section.tsx';

export const help = defineFeature({
  sections: [requestsSection, supportDeskSection, approvalsSection],
  refusals,
});
