import { MINUTE_MS } from '@city/domain';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';

type Caller = Partial<Record<'userId' | 'staffId' | 'machineKeyId', string>>;

const versions = new Intl.Collator('en', { numeric: true });

const callerOf = (request: FastifyRequest) => request.getDecorator<Caller>('caller');
const personOf = (request: FastifyRequest) => callerOf(request).userId ?? callerOf(request).staffId;
/** Thousands of phones share a carrier's address, so a person is counted as themselves. */
export const callerKeyOf = (request: FastifyRequest) =>
  personOf(request) ?? callerOf(request).machineKeyId ?? request.ip;

/**
 * Turns away an app that is too old, and a caller who asks too often. The counts only shed load, so
 * each process keeps its own. Limits on guessing are in the database: see attempt-limits.ts.
 */
export async function createAdmission(http: FastifyInstance, settings: Settings) {
  await http.register(rateLimit, { global: false });
  const count = http.createRateLimit({
    timeWindow: MINUTE_MS,
    keyGenerator: callerKeyOf,
    max: (request) =>
      personOf(request) ? settings.PERSON_REQUESTS_PER_MINUTE : settings.SHARED_REQUESTS_PER_MINUTE,
  });

  return async (request: FastifyRequest): Promise<void> => {
    const version = request.headers['app-version'];
    if (typeof version === 'string' && versions.compare(version, settings.MIN_APP_VERSION) < 0) {
      throw new Refusal('updateRequired', { updateUrl: settings.APP_UPDATE_URL ?? null });
    }

    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded)
      throw new Refusal('tooManyRequests', { waitSeconds: usage.ttlInSeconds });
  };
}

export type Admission = Awaited<ReturnType<typeof createAdmission>>;
