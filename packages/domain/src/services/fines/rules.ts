/** All but the last are the city's own parking fines. `other` is any other authority's. */
export const OFFENCES = ['unpaidParking', 'overstay', 'otherParking', 'other'] as const;
export type Offence = (typeof OFFENCES)[number];

/** `paying` and `cancelling` are settled here, and wait for the registry to confirm. */
export const FINE_STATUSES = ['unpaid', 'paying', 'paid', 'cancelling', 'cancelled'] as const;
export type FineStatus = (typeof FINE_STATUSES)[number];

export const fineTotalFils = (fine: { amountFils: number; feesFils: number }) =>
  fine.amountFils + fine.feesFils;

export const DISPUTE_GROUNDS = [
  'hadPaid',
  'wrongZone',
  'wrongPlate',
  'couldNotPay',
  'notThere',
  'other',
] as const;
export type DisputeGround = (typeof DISPUTE_GROUNDS)[number];

/** Why we put a fine before an officer, unasked. */
export const REFERRAL_GROUNDS = ['lateEvidence', 'cancellationRefused'] as const;
export type ReferralGround = (typeof REFERRAL_GROUNDS)[number];

/** A dispute is `overtaken` when its fine is cancelled before an officer has decided. */
export const DISPUTE_STATUSES = [
  'received',
  'inProgress',
  'upheld',
  'rejected',
  'overtaken',
] as const;
export type DisputeStatus = (typeof DISPUTE_STATUSES)[number];

export const DISPUTE_OUTCOMES = ['upheld', 'rejected'] as const;
export type DisputeOutcome = (typeof DISPUTE_OUTCOMES)[number];

export const MAX_DISPUTE_FILES = 3;

/** A driver's sessions within this time of a fine go with their dispute. */
export const NEARBY_SESSION_MINUTES = 120;

interface Disputable {
  offence: Offence;
  status: FineStatus;
  disputes: { status: DisputeStatus; isOwn: boolean }[];
}

export const isWithOfficer = ({ disputes }: Pick<Disputable, 'disputes'>) =>
  disputes.some(({ status }) => status === 'received' || status === 'inProgress');

export const isCancelled = ({ status }: Pick<Disputable, 'status'>) =>
  status === 'cancelling' || status === 'cancelled';

/** The refusal that a dispute would meet. A referral of ours does not use up the driver's own say. */
export function disputeObstacle(fine: Disputable) {
  if (isCancelled(fine)) return 'fineCancelled';
  if (fine.offence === 'other') return 'notOursToJudge';
  const isDisputed = isWithOfficer(fine) || fine.disputes.some(({ isOwn }) => isOwn);
  return isDisputed ? 'alreadyDisputed' : undefined;
}
