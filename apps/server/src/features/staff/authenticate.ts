import type { Context } from '../../platform/context.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Authenticators } from '../../platform/http/routes.ts';
import { Refusal } from '../../platform/refusal.ts';
import { hashSecret } from '../../platform/secrets.ts';
import { signInCookie } from './cookies.ts';

const selectSignedIn = compileOnce(
  (db, { tokenHash, now }: Params<{ tokenHash: string; now: Date }>) =>
    db
      .selectFrom('staff_sign_ins')
      .innerJoin('staff', 'staff.id', 'staff_id')
      .select(['id', 'roles'])
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', now),
);

/** Roles are read at every request, so that removing one takes effect at once. */
export function createAuthenticator({ db, clock, settings }: Context): Authenticators['staff'] {
  const cookie = signInCookie(settings);
  const consoleOrigin = new URL(settings.CONSOLE_URL).origin;

  return async ({ method, headers }, roles) => {
    const token = cookie.read(headers);
    if (!token) throw new Refusal('signInRequired');
    if (!['GET', 'HEAD'].includes(method) && headers.origin !== consoleOrigin)
      throw new Refusal('wrongOrigin');

    const [member] = await selectSignedIn(db, { tokenHash: hashSecret(token), now: clock.now() });
    if (!member?.roles.length) throw new Refusal('signInRequired');
    if (!roles.some((one) => member.roles.includes(one)))
      throw new Refusal('roleRequired', { role: roles[0] });
    return { staffId: member.id };
  };
}
