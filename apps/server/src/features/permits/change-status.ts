import { linkTo, type PermitStatus } from '@city/domain';
import type { UpdateObject } from 'kysely';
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
  changes: UpdateObject<Tables, 'permits'> = {},
): Promise<void> {
  await tx
    .updateTable('permits')
    .set({ ...changes, status: step.status })
    .where('id', '=', id)
    .execute();
  await recordStep(tx, id, step);
}

const about = ({ id, userId }: OwnedKey, now: Date) => ({
  userId,
  now,
  link: linkTo('/permits/:id', { id }),
});

/** Stops what waits for the morning, when something in the night has made it untrue. */
export const dropNews = (tx: Database, key: OwnedKey, now: Date) =>
  dropWaitingNews(tx, about(key, now));

/** Tells the holder and the back office how the permit now stands: once, however many steps it took. */
export async function announce(tx: Database, key: OwnedKey, now: Date, news: News): Promise<void> {
  const permit = await readPermit(tx, key, now);
  const notBefore = CALENDAR_NEWS.includes(news) ? morningOf(now) : now;
  await notify(tx, { ...about(key, now), text: permitNews(permit, news), notBefore });
  await permitOutbox.enqueue(tx, key, now);
}

export async function refundFee(tx: Database, id: string, now: Date): Promise<void> {
  const permit = await tx
    .selectFrom('permits')
    .select('line_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (permit?.line_id) await refundWithdrawn(tx, permit.line_id, now);
}
