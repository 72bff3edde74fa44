/** A case is something that a resident sends in and an officer decides. Each kind has a queue. */
export const CASE_KINDS = ['permit', 'report'] as const;
export type CaseKind = (typeof CASE_KINDS)[number];

export const QUEUE_VIEWS = ['waiting', 'mine', 'decided', 'all'] as const;
export type QueueView = (typeof QUEUE_VIEWS)[number];

/** Counting stops here, so that a flood of cases cannot slow the console. */
export const MAX_QUEUE_COUNT = 5000;

export const MAX_NOTE_LENGTH = 500;
