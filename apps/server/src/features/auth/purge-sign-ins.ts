import { addMs, DAY_MS } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { SIGN_IN_IDLE_MS } from './sign-in-tokens.ts';

export async function purgeSignIns({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const yesterday = addMs(now, -DAY_MS);
  await db.deleteFrom('sign_in_attempts').where('expires_at', '<', yesterday).execute();
  await db
    .deleteFrom('sign_ins')
    .where((eb) => eb('expires_at', '<', yesterday).or('ended_at', '<', yesterday))
    .execute();
  await db
    .deleteFrom('refresh_tokens')
    .where('used_at', '<', addMs(now, -SIGN_IN_IDLE_MS))
    .execute();
}
