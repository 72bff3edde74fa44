export { CaseView } from './case-view.tsx';
export { useDesk } from './desk.ts';
export { deskSection } from './desk-page.tsx';
export { NoteDialog } from './note-dialog.tsx';
export { casesApi, DECISION, KEEP_FRESH, OPEN_CASE } from './queries.ts';
export { TakeButton } from './take-button.tsx';
export { useDecision } from './use-decision.ts';
