import { MINUTE_MS, msBetween, type Instant } from '../../basics/time.ts';
import type { Offence } from './rules.ts';

/** A `payment` was begun before the check, and confirmed after it. */
export const EVIDENCE_KINDS = [
  'session',
  'ticket',
  'permit',
  'freeHours',
  'outage',
  'payment',
] as const;
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];

export const PAYMENT_GRACE_MINUTES = 2;

/** How long after a check we may come to record something that covered it. */
const GRACE_MINUTES: Partial<Record<EvidenceKind, number>> = {
  ticket: 5,
  payment: PAYMENT_GRACE_MINUTES,
};

/** These can be dated back, honestly or not, so a late one needs a person's judgement. */
const REFERRED_WHEN_LATE: EvidenceKind[] = ['permit', 'ticket'];

/** Our records can disprove only a failure to pay. */
export const canCancelItself = (offence: Offence) =>
  offence === 'unpaidParking' || offence === 'overstay';

/** What follows from all that covers the moment of a check, and which of it decides that. */
export function weighEvidence<Piece extends { kind: EvidenceKind; recordedAt: Instant | null }>(
  pieces: Piece[],
  checkedAt: Instant,
): { verdict: 'cancel' | 'refer'; evidence: [Piece, ...Piece[]] } | undefined {
  const inOrder = EVIDENCE_KINDS.flatMap((kind) => pieces.filter((piece) => piece.kind === kind));
  const isTimely = ({ kind, recordedAt }: Piece) =>
    msBetween(checkedAt, recordedAt ?? checkedAt) <= (GRACE_MINUTES[kind] ?? 0) * MINUTE_MS;

  const [timely, ...moreTimely] = inOrder.filter(isTimely);
  if (timely) return { verdict: 'cancel', evidence: [timely, ...moreTimely] };
  const [late, ...moreLate] = inOrder.filter(({ kind }) => REFERRED_WHEN_LATE.includes(kind));
  return late && { verdict: 'refer', evidence: [late, ...moreLate] };
}
