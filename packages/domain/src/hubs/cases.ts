import { DECLARED } from '../services/index.ts';
import type { StaffRole } from './staff.ts';

/** A case is something that a resident sends in and an officer decides. Each kind has a queue. */
export const CASE_KINDS = DECLARED.caseKinds;
export type CaseKind = (typeof CASE_KINDS)[number];

export const roleForCase = (kind: CaseKind) => (kind === 'request' ? 'support' : 'officer');

export const caseKindsOf = (role: StaffRole) =>
  CASE_KINDS.filter((kind) => roleForCase(kind) === role);

export const QUEUE_VIEWS = ['waiting', 'mine', 'decided', 'all'] as const;
export type QueueView = (typeof QUEUE_VIEWS)[number];

/** Counting stops here, so that a flood of cases cannot slow the console. */
export const MAX_QUEUE_COUNT = 5000;

export const MAX_NOTE_LENGTH = 500;

/** Passing from one officer to another is no news to the resident. */
export const statusChanges = <Step extends { status: string }>(timeline: Step[]) =>
  timeline.filter(({ status }, index) => status !== timeline[index - 1]?.status);
