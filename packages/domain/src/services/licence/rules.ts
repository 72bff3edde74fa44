import type { Instant } from '../../basics/time.ts';
import { hasExpired } from '../../hubs/renewals.ts';

interface Renewable {
  eyeTestValidUntil: string | null;
  isEyeTestWaived?: boolean;
  renewal:
    | { state: 'open' | 'roadTestRequired' }
    | { state: 'tooEarly'; opensOn: string }
    | { state: 'finesUnpaid'; finesFils: number };
}

/** The refusal that a renewal would meet. The eye test comes before whatever the registry says. */
export function renewalObstacle(licence: Renewable, now: Instant) {
  const { eyeTestValidUntil, isEyeTestWaived, renewal } = licence;
  if (!isEyeTestWaived && (!eyeTestValidUntil || hasExpired(eyeTestValidUntil, now)))
    return { code: 'eyeTestRequired' } as const;
  if (renewal.state === 'tooEarly')
    return { code: 'renewalTooEarly', params: { opensOn: renewal.opensOn } } as const;
  if (renewal.state === 'finesUnpaid')
    return { code: 'finesUnpaid', params: { finesFils: renewal.finesFils } } as const;
  return renewal.state === 'open' ? undefined : { code: renewal.state };
}

export type RenewalObstacle = NonNullable<ReturnType<typeof renewalObstacle>>;
