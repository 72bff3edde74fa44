import type { InputOf, SignIn, Tokens } from '@city/contract';
import { addMs, DAY_MS } from '@city/domain';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { checkReturnUrl } from '../../platform/return-urls.ts';
import { hashSecret, randomSecret } from '../../platform/secrets.ts';
import type { AuthContext } from './context.ts';
import { spendRefreshToken } from './spend-refresh-token.ts';

/** A sign-in lapses after this long without use. */
export const SIGN_IN_IDLE_MS = 90 * DAY_MS;
const MAX_SIGN_INS = 20;

/** Past the limit, the least lately used one ends. A refusal could lock out someone with a new phone. */
export async function openSignIn(
  { db, clock, accessTokens }: AuthContext,
  userId: string,
  device: SignIn['device'],
): Promise<Tokens> {
  const now = clock.now();
  const refreshToken = randomSecret();
  const { signInId, hasEndedOthers } = await inUserTransaction(db, userId, async (tx) => {
    const surplus = tx
      .selectFrom('sign_ins')
      .select('id')
      .where('user_id', '=', userId)
      .where('ended_at', 'is', null)
      .orderBy('expires_at', 'desc')
      .offset(MAX_SIGN_INS - 1);
    const { numUpdatedRows } = await tx
      .updateTable('sign_ins')
      .set({ ended_at: now })
      .where('id', 'in', surplus)
      .executeTakeFirst();
    const { id } = await tx
      .insertInto('sign_ins')
      .values({ user_id: userId, device, created_at: now, expires_at: addMs(now, SIGN_IN_IDLE_MS) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await tx
      .insertInto('refresh_tokens')
      .values({ token_hash: hashSecret(refreshToken), sign_in_id: id })
      .execute();
    return { signInId: id, hasEndedOthers: numUpdatedRows > 0 };
  });
  if (hasEndedOthers) accessTokens.noteEndedSignIn();
  return { ...accessTokens.issue(userId, signInId), refreshToken };
}

/** Nearly every opening of the app begins with a refresh, so Home comes in the same reply. */
export async function refreshSignIn(context: AuthContext, refreshToken: string) {
  const rotated = await rotate(context, refreshToken);
  if (!rotated) {
    // A token that was replaced and comes back has been copied, and the thief cannot be told from the owner.
    await revoke(context, refreshToken);
    throw new Refusal('signInRequired');
  }
  // The old token is spent, so a fault in Home must not cost the user the new one.
  const dashboard = await context.readDashboard(rotated.userId).catch((err: unknown) => {
    context.log.error({ err }, 'Home could not be read with a refresh');
    return undefined;
  });
  return { ...rotated.tokens, dashboard };
}

function rotate(
  { db, clock, settings, accessTokens }: AuthContext,
  refreshToken: string,
): Promise<{ userId: string; tokens: Tokens } | undefined> {
  const now = clock.now();
  return db.transaction().execute(async (tx) => {
    const spent = await spendRefreshToken(tx, settings.TOKEN_SECRET, refreshToken, now);
    if (!spent) return undefined;

    const signIn = await tx
      .updateTable('sign_ins')
      .set({ expires_at: addMs(now, SIGN_IN_IDLE_MS) })
      .where('id', '=', spent.signInId)
      .where('ended_at', 'is', null)
      .where('expires_at', '>', now)
      .returning(['id', 'user_id'])
      .executeTakeFirst();
    if (!signIn) return undefined;

    const access = accessTokens.issue(signIn.user_id, signIn.id);
    return { userId: signIn.user_id, tokens: { ...access, refreshToken: spent.successor } };
  });
}

export async function signOut(
  context: AuthContext,
  { refreshToken, returnUrl }: InputOf<'POST /v1/auth/sign-out'>['body'],
) {
  await revoke(context, refreshToken);
  checkReturnUrl(context.settings, returnUrl);
  return { logoutUrl: context.identity.logoutUrl(returnUrl) };
}

async function revoke(
  { db, clock, accessTokens }: AuthContext,
  refreshToken: string,
): Promise<void> {
  const owner = db
    .selectFrom('refresh_tokens')
    .select('sign_in_id')
    .where('token_hash', '=', hashSecret(refreshToken));
  const { numUpdatedRows } = await db
    .updateTable('sign_ins')
    .set({ ended_at: clock.now() })
    .where('id', '=', owner)
    .where('ended_at', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) accessTokens.noteEndedSignIn();
}
