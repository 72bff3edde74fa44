export { decideCase, readNote, type Decision } from './decide-case.ts';
export { casesFeature } from './feature.ts';
export { fileCase, recordStep } from './record-steps.ts';
export { hasCase, openAttachment, openCase, selectTimeline } from './read-case.ts';
export { selectQueue, type OfficersFilter } from './read-queue.ts';
