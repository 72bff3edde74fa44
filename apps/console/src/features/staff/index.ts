export { useMembersQuery, useMeQuery } from './queries.ts';
export { StaffGate } from './staff-gate.tsx';
export { staffSection } from './staff-page.tsx';
export { useDraft, useDraftForm } from './use-draft.ts';
