import { SECOND_MS } from '@city/domain';
import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';

type Caller = Partial<Record<'userId' | 'staffId' | 'machineKeyId', string>>;

const versions = new Intl.Collator('en', { numeric: true });

/**
 * Turns away an app that is too old, and a caller who asks too often. The counts only shed load, so
 * each process keeps its own. Limits on guessing are in the database: see attempt-limits.ts.
 */
export function createAdmission(settings: Settings) {
  const people = new RateLimiterMemory({
    points: settings.PERSON_REQUESTS_PER_MINUTE,
    duration: 60,
  });
  const crowds = new RateLimiterMemory({
    points: settings.SHARED_REQUESTS_PER_MINUTE,
    duration: 60,
  });

  return async (
    request: FastifyRequest,
    { userId, staffId, machineKeyId }: Caller,
  ): Promise<void> => {
    const version = request.headers['app-version'];
    if (typeof version === 'string' && versions.compare(version, settings.MIN_APP_VERSION) < 0) {
      throw new Refusal('updateRequired', { updateUrl: settings.APP_UPDATE_URL ?? null });
    }

    // Thousands of phones share a carrier's address, so a person is counted as themselves.
    const person = userId ?? staffId;
    await (person ? people.consume(person) : crowds.consume(machineKeyId ?? request.ip)).catch(
      ({ msBeforeNext }: RateLimiterRes) => {
        throw new Refusal('tooManyRequests', { waitSeconds: Math.ceil(msBeforeNext / SECOND_MS) });
      },
    );
  };
}

export type Admission = ReturnType<typeof createAdmission>;
