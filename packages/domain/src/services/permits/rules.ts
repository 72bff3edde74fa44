import { addDays, lastDayOfTerm } from '../../basics/calendar.ts';
import { dubaiDate, type Instant } from '../../basics/time.ts';
import { FEE_LIMITS } from '../define-service.ts';

export const PERMIT_TYPES = ['senior', 'determination', 'resident', 'commercial'] as const;
export type PermitType = (typeof PERMIT_TYPES)[number];

export const PERMIT_STATUSES = [
  'draft',
  'submitted',
  'underReview',
  'approved',
  'rejected',
  'active',
  'expired',
  'cancelled',
] as const;
export type PermitStatus = (typeof PERMIT_STATUSES)[number];

export const MAX_PERMIT_DOCUMENTS = 5;
export const MAX_PERMIT_DRAFTS = 10;
export const MAX_APPLICATIONS_A_DAY = 30;
export const PERMIT_RENEWAL_DAYS = 30;

/** The types that are free and valid in every zone, each with the registry's flag that it needs. */
export const CONCESSIONS = { senior: 'seniorCitizen', determination: 'determination' } as const;

export const isConcession = (type: PermitType): type is keyof typeof CONCESSIONS =>
  type in CONCESSIONS;

type PermitFeeKey = `${'resident' | 'commercial'}PermitFeeFils` | `${PermitType}PermitTermMonths`;

export function permitTerms(type: PermitType, fees: Record<PermitFeeKey, number>) {
  return {
    feeFils: isConcession(type) ? 0 : fees[`${type}PermitFeeFils`],
    termMonths: fees[`${type}PermitTermMonths`],
  };
}

/** Both days are included. */
export interface Validity {
  validFrom: string;
  validTo: string;
}

interface Dated {
  status: PermitStatus;
  validFrom: string | null;
  validTo: string | null;
}

/** Reads right from midnight in Dubai, before any job has recorded the change. */
export function permitStatus({ status, validFrom, validTo }: Dated, now: Instant): PermitStatus {
  if ((status !== 'approved' && status !== 'active') || !validFrom || !validTo) return status;
  if (dubaiDate(now) > validTo) return 'expired';
  return dubaiDate(now) < validFrom ? 'approved' : 'active';
}

export const renewalOpensOn = (validTo: string) => addDays(validTo, -PERMIT_RENEWAL_DAYS);

export function isRenewable(permit: Dated & { renewalId: string | null }, now: Instant): boolean {
  if (permitStatus(permit, now) !== 'active' || permit.renewalId || !permit.validTo) return false;
  return dubaiDate(now) >= renewalOpensOn(permit.validTo);
}

export const isPermitOver = (status: PermitStatus) =>
  ['rejected', 'expired', 'cancelled'].includes(status);

export const canCancelPermit = (status: PermitStatus) =>
  status === 'submitted' || status === 'approved' || status === 'active';

/** A renewal starts on the day that is set for it, and any other permit within the coming year. */
export function isGrantable(
  { validFrom, validTo }: Validity,
  renewalStartsOn: string | null,
  now: Instant,
): boolean {
  const today = dubaiDate(now);
  const startsRight = renewalStartsOn
    ? validFrom === renewalStartsOn
    : validFrom >= today && validFrom <= lastDayOfTerm(today, 12);
  return (
    startsRight &&
    validTo >= validFrom &&
    validTo >= today &&
    validTo <= lastDayOfTerm(validFrom, FEE_LIMITS.months.max)
  );
}

export const PERMIT_STATUS_TONES = {
  draft: 'warning',
  submitted: 'primary',
  underReview: 'primary',
  approved: 'good',
  rejected: 'bad',
  active: 'good',
  expired: 'muted',
  cancelled: 'muted',
} as const;
