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
/** Of a concession, the one in use included. */
export const MAX_PERMIT_VEHICLES = 3;

/** The types that are free and valid in every zone, each with the registry's flag that it needs. */
export const CONCESSIONS = { senior: 'seniorCitizen', determination: 'determination' } as const;

export const isConcession = (type: PermitType): type is keyof typeof CONCESSIONS =>
  type in CONCESSIONS;

type PermitFees = Record<`${'resident' | 'commercial'}PermitFeeFils`, number | null> &
  Record<`${PermitType}PermitTermMonths`, number>;

/** Undefined for a type that is not offered, because nobody has set its fee. */
export function permitTerms(type: PermitType, fees: PermitFees) {
  const feeFils = isConcession(type) ? 0 : fees[`${type}PermitFeeFils`];
  return feeFils === null
    ? undefined
    : { type, feeFils, termMonths: fees[`${type}PermitTermMonths`] };
}

export const offeredPermits = (fees: PermitFees) =>
  PERMIT_TYPES.flatMap((type) => permitTerms(type, fees) ?? []);

/** What a permit covers, or a draft would. */
export interface PermitScope {
  type: PermitType;
  vehicleId: string | null;
  zoneId: string | null;
}

/** Sent with a submission, so that a draft which another phone has changed is not submitted unseen. */
export const scopeKey = ({ type, vehicleId, zoneId }: PermitScope) =>
  [type, vehicleId, zoneId].join();

/** A determination permit adds the accessible bays to what a senior's gives. */
const givesAsMuch = (held: PermitScope, wanted: PermitScope) =>
  isConcession(wanted.type)
    ? held.type === wanted.type || held.type === 'determination'
    : isConcession(held.type) || held.zoneId === wanted.zoneId;

/** Why a permit would add nothing to those that its applicant has, if so. */
export function whyNeedless(wanted: PermitScope, held: PermitScope[]) {
  const equals = held.filter((permit) => givesAsMuch(permit, wanted));
  if (equals.some(({ vehicleId }) => vehicleId === wanted.vehicleId)) return 'permitAlreadyHeld';
  return isConcession(wanted.type) && equals.length > 0 ? 'permitFollowsHolder' : undefined;
}

/** The queue shows renewals, and filters them, as categories of their own. */
export const renewalCategory = (type: PermitType) => `${type}Renewal`;

/** Both days are included. */
export interface Validity {
  validFrom: string;
  validTo: string;
}

interface Dated {
  status: PermitStatus;
  validFrom: string | null;
  validTo: string | null;
  extendedTo?: string | null;
}

/** Reads right from midnight in Dubai, before any job has recorded the change. */
export function permitStatus(
  { status, validFrom, validTo, extendedTo }: Dated,
  now: Instant,
): PermitStatus {
  if ((status !== 'approved' && status !== 'active') || !validFrom || !validTo) return status;
  if (dubaiDate(now) > (extendedTo ?? validTo)) return 'expired';
  return dubaiDate(now) < validFrom ? 'approved' : 'active';
}

export const renewalOpensOn = (validTo: string) => addDays(validTo, -PERMIT_RENEWAL_DAYS);

export function isRenewable(permit: Dated & { renewalId: string | null }, now: Instant): boolean {
  if (permitStatus(permit, now) !== 'active' || permit.renewalId || !permit.validTo) return false;
  // Or one withdrawn renewal after another would extend it for ever.
  return !permit.extendedTo && dubaiDate(now) >= renewalOpensOn(permit.validTo);
}

export const isPermitGranted = (status: PermitStatus) =>
  status === 'approved' || status === 'active';

export const isPermitOver = (status: PermitStatus) =>
  ['rejected', 'expired', 'cancelled'].includes(status);

const BY_IMPORTANCE: PermitStatus[] = ['draft', 'submitted', 'underReview', 'approved', 'active'];

/** The active ones first, and those that are over last. */
export const inOrderOfUse = <Permit extends { status: PermitStatus }>(permits: Permit[]) =>
  [...permits].sort((a, b) => BY_IMPORTANCE.indexOf(b.status) - BY_IMPORTANCE.indexOf(a.status));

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
