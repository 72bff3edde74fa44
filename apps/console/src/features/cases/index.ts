import { defineFeature } from '../../define-feature.ts';
import { WaitingCases } from './waiting-cases.tsx';

export { CaseView } from './case-view.tsx';
export { DecisionButtons } from './decision-buttons.tsx';
export { useDesk } from './desk.ts';
export { deskSection } from './desk-page.tsx';
export { NoteDialog } from './note-dialog.tsx';
export { casesApi, DECISION, KEEP_FRESH, OPEN_CASE, STEP } from './queries.ts';
export { TakeButton } from './take-button.tsx';
export { useDecision } from './use-decision.ts';

export const cases = defineFeature({ overview: { queues: { Panel: WaitingCases } } });
