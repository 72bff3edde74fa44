import { defineFeature } from '../../define-feature.ts';
import { refusals } from './refusals.ts';
import { staffSection } from './staff-page.tsx';

export { useHasRole, useMembersQuery, useMe } from './queries.ts';
export { StaffGate } from './staff-gate.tsx';
export { useDraft, useDraftForm } from './use-draft.ts';

export const staff = defineFeature({ sections: [staffSection], refusals });
