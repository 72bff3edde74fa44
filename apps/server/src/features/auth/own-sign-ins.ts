import type { SignIn } from '@city/contract';
import { addMs } from '@city/domain';
import { found } from '../../platform/refusal.ts';
import type { AuthContext } from './context.ts';
import { SIGN_IN_IDLE_MS } from './sign-in-tokens.ts';

/** The caller's own comes first, then the most lately used. */
export async function listSignIns(
  { db, clock }: AuthContext,
  { userId, signInId }: { userId: string; signInId: string },
): Promise<SignIn[]> {
  const rows = await db
    .selectFrom('sign_ins')
    .selectAll()
    .where('user_id', '=', userId)
    .where('ended_at', 'is', null)
    .where('expires_at', '>', clock.now())
    .orderBy((eb) => eb('id', '<>', signInId))
    .orderBy('expires_at', 'desc')
    .execute();
  return rows.map(({ id, device, created_at, expires_at }) => ({
    id,
    device,
    isCurrent: id === signInId,
    signedInAt: created_at.toISOString(),
    lastUsedAt: addMs(expires_at, -SIGN_IN_IDLE_MS).toISOString(),
  }));
}

export async function endSignIn(
  { db, clock, accessTokens }: AuthContext,
  userId: string,
  id: string,
): Promise<void> {
  found(
    await db
      .updateTable('sign_ins')
      .set({ ended_at: clock.now() })
      .where((eb) => eb.and({ id, user_id: userId }))
      .returning('id')
      .executeTakeFirst(),
  );
  accessTokens.noteEndedSignIn();
}
