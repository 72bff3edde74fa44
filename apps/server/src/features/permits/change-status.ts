import { linkTo, type PermitStatus } from '@city/domain';
import type { Updateable } from 'kysely';
import type { Database, Tables } from '../../platform/database/connection.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { recordStep } from '../cases/index.ts';
import { dropWaitingNews, morningOf, notify } from '../notifications/index.ts';
import { refundWithdrawn } from '../payments/index.ts';
import { CALENDAR_NEWS, permitNews, type News } from './news.ts';
import { readPermit } from './read-permits.ts';
import { permitOutbox } from './report-permit.ts';

type Step = Parameters<typeof recordStep>[2] & { status: PermitStatus };

export async function changeStatus(
  tx: Database,
  id: string,
  step: Step,
  changes: Updateable<Tables['permits']> = {},
): Promise<void> {
  await tx
    .updateTable('permits')
    .set({ ...changes, status: step.status })
    .where('id', '=', id)
    .execute();
  await recordStep(tx, id, step);
}

/** Tells the holder and the back office how the permit now stands: once, however many steps it took. */
export async function announce(tx: Database, key: OwnedKey, now: Date, news: News): Promise<void> {
  const permit = await readPermit(tx, key, now);
  const about = { userId: key.userId, now, link: linkTo('/permits/:id', { id: key.id }) };
  if (news === 'cancelled') await dropWaitingNews(tx, about);
  const notBefore = CALENDAR_NEWS.includes(news) ? morningOf(now) : now;
  await notify(tx, { ...about, text: permitNews(permit, news), notBefore });
  await permitOutbox.enqueue(tx, key, now);
}

/** A renewal that is approved at night makes the morning's word of an expiry untrue. */
export async function dropNewsOfRenewed(
  tx: Database,
  { id, userId }: OwnedKey,
  now: Date,
): Promise<void> {
  const renewal = await tx
    .selectFrom('permits')
    .select('renews_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (renewal?.renews_id)
    await dropWaitingNews(tx, {
      userId,
      now,
      link: linkTo('/permits/:id', { id: renewal.renews_id }),
    });
}

export async function refundFee(tx: Database, id: string, now: Date): Promise<void> {
  const permit = await tx
    .selectFrom('permits')
    .select('line_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (permit?.line_id) await refundWithdrawn(tx, permit.line_id, now);
}
