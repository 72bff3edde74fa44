import { addMinutes, SECOND_MS } from '@city/domain';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';

const ACCESS_TOKEN_MINUTES = 10;

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

/**
 * Access tokens are signed, so that checking one costs no query. A process rereads the short list
 * of lately ended sign-ins each second, and at once after ending one itself.
 */
export function createAccessTokens({ db, clock, settings }: Context) {
  const key = settings.TOKEN_SECRET;
  const sign = createSigner<Claims>({ key, algorithm: 'HS256', noTimestamp: true });
  // The library would judge expiry by the machine's time, not by the Clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  let ended: { readAtMs: number; ids: Promise<Set<string>> } | undefined;

  async function readEndedSignIns(): Promise<Set<string>> {
    const since = addMinutes(clock.now(), -2 * ACCESS_TOKEN_MINUTES);
    const rows = await db
      .selectFrom('sign_ins')
      .select('id')
      .where('ended_at', '>', since)
      .execute();
    return new Set(rows.map(({ id }) => id));
  }

  async function hasEnded(signInId: string): Promise<boolean> {
    if (!ended || performance.now() - ended.readAtMs > SECOND_MS) {
      ended = { readAtMs: performance.now(), ids: readEndedSignIns() };
    }
    return (await ended.ids).has(signInId);
  }

  function readClaims(token: string): Claims {
    try {
      return verify(token) as Claims;
    } catch {
      throw new Refusal('signInRequired');
    }
  }

  return {
    issue: (userId: string, signInId: string) => {
      const exp = Math.floor(addMinutes(clock.now(), ACCESS_TOKEN_MINUTES).getTime() / SECOND_MS);
      return {
        accessToken: sign({ sub: userId, sid: signInId, exp }),
        accessExpiresAt: new Date(exp * SECOND_MS).toISOString(),
      };
    },
    authenticate: async (token: string) => {
      const { sub, sid, exp } = readClaims(token);
      const isExpired = exp * SECOND_MS <= clock.now().getTime();
      if (isExpired || (await hasEnded(sid))) throw new Refusal('signInRequired');
      return { userId: sub, signInId: sid };
    },
    noteEndedSignIn: () => {
      ended = undefined;
    },
  };
}
