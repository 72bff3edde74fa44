import type { HelpRequest } from '@city/contract';
import type { RequestStatus } from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText } from '../../../platform/database/expressions.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { toPage } from '../../../platform/database/pages.ts';
import { found } from '../../../platform/refusal.ts';
import { attachmentsOf } from '../../files/index.ts';

const PAGE_SIZE = 20;

const selectOwn = (db: Database, userId: string) =>
  db
    .selectFrom('cases')
    .innerJoin('help_requests', 'help_requests.id', 'cases.id')
    .select((eb) => [
      'cases.id',
      'reference',
      eb.ref('status').$castTo<RequestStatus>().as('status'),
      isoText(eb.ref('opened_at')).as('openedAt'),
      'about',
    ])
    .where('user_id', '=', userId);

/** The cursor is the id of the last request on the page before. */
export async function listRequests(db: Database, userId: string, cursor: string | undefined) {
  const isOlder = sql<boolean>`position < (select position from cases where id = ${cursor} and user_id = ${userId})`;
  const rows = await selectOwn(db, userId)
    .$if(cursor !== undefined, (query) => query.where(isOlder))
    .orderBy('position', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return { requests: page, nextCursor };
}

export async function readRequest(db: Database, { userId, id }: OwnedKey): Promise<HelpRequest> {
  const messages = db
    .selectFrom('help_messages')
    .select((eb) => [
      'help_messages.id',
      isoText(eb.ref('at')).as('at'),
      sql<boolean>`staff_id is not null`.as('isFromStaff'),
      'text',
    ])
    .where('request_id', '=', id)
    .orderBy('help_messages.position');
  return found(
    await selectOwn(db, userId)
      .select((eb) => [
        attachmentsOf(db, eb.ref('cases.id')).as('files'),
        jsonArrayFrom(messages).as('messages'),
      ])
      .where('cases.id', '=', id)
      .executeTakeFirst(),
  );
}
