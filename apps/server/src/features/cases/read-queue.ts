import type { QueueFilter } from '@city/contract';
import {
  CASE_KINDS,
  MAX_QUEUE_COUNT,
  searchWords,
  type CaseKind,
  type QueueView,
} from '@city/domain';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { containing, isoText } from '../../platform/database/expressions.ts';
import { toPage } from '../../platform/database/pages.ts';
import { withOwnPlan } from '../../platform/database/with-own-plan.ts';

const PAGE_SIZE = 25;
const MAX_SEARCH_WORDS = 6;

type Queue = { kind: CaseKind; staffId: string };
export type OfficersFilter = QueueFilter & { staffId: string };
type Filter = Queue & QueueFilter & { cursor?: string };

const ORDERS = {
  waiting: ['opened_at', 'asc'],
  mine: ['opened_at', 'asc'],
  decided: ['closed_at', 'desc'],
  all: ['opened_at', 'desc'],
} as const;

const isInView = (view: QueueView, staffId: string) =>
  ({
    waiting: sql<boolean>`closed_at is null`,
    mine: sql<boolean>`closed_at is null and assignee_id = ${staffId}`,
    decided: sql<boolean>`closed_at is not null`,
    all: sql<boolean>`true`,
  })[view];

export function selectCases(db: Database, kind: CaseKind) {
  return db
    .selectFrom('cases')
    .select((eb) => [
      'cases.id',
      'reference',
      'cases.category',
      'cases.status',
      isoText(eb.ref('opened_at')).as('openedAt'),
      isoText(eb.ref('closed_at')).as('closedAt'),
      jsonObjectFrom(
        eb
          .selectFrom('staff')
          .select(['staff.id', 'name'])
          .whereRef('staff.id', '=', 'assignee_id'),
      ).as('assignee'),
    ])
    .where('kind', '=', kind);
}

const searchPatterns = (search = '') =>
  searchWords(search).slice(0, MAX_SEARCH_WORDS).map(containing);

/** A search is planned for its own words. */
const planned = <T>(
  db: Database,
  { search }: { search?: string },
  read: (from: Database) => Promise<T>,
) => (search ? withOwnPlan(db, read) : read(db));

export function selectQueue(
  db: Database,
  { kind, staffId, view, category, search, cursor }: Filter,
) {
  const [column, direction] = ORDERS[view];
  const place = sql`${sql.ref(column)}, position`;
  const isPastCursor = sql<boolean>`(${place}) ${sql.raw(direction === 'asc' ? '>' : '<')}
    (select ${place} from cases where id = ${cursor})`;
  return selectCases(db, kind)
    .where(isInView(view, staffId))
    .where((eb) => eb.and({ 'cases.category': category }))
    .where((eb) => eb.and(searchPatterns(search).map((word) => eb('search_text', 'like', word))))
    .$if(cursor !== undefined, (query) => query.where(isPastCursor))
    .orderBy(column, direction)
    .orderBy('position', direction);
}

export async function listQueue(db: Database, filter: Filter) {
  const rows = await planned(db, filter, (from) =>
    selectQueue(from, filter)
      .limit(sql.lit(PAGE_SIZE + 1))
      .execute(),
  );
  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return { cases: page, nextCursor };
}

export function countQueue(db: Database, filter: Omit<Filter, 'view'>) {
  const count = (view: QueueView) => {
    const matching = selectQueue(db, { ...filter, view })
      .clearSelect()
      .clearOrderBy()
      .limit(sql.lit(MAX_QUEUE_COUNT));
    return sql<number>`(select count(*) from ${matching} counted)`;
  };
  return planned(db, filter, (from) =>
    from
      .selectNoFrom([count('waiting').as('waiting'), count('mine').as('mine')])
      .executeTakeFirstOrThrow(),
  );
}

export const summariseQueues = ({ db }: Context) =>
  Array.fromAsync(CASE_KINDS, async (kind) => {
    const summary = await db
      .selectFrom('cases')
      .select((eb) => [
        eb.fn.countAll<number>().as('waiting'),
        isoText(eb.fn.min<Date | null>('opened_at')).as('oldestAt'),
      ])
      .where('kind', '=', kind)
      .where('closed_at', 'is', null)
      .executeTakeFirstOrThrow();
    return { kind, ...summary };
  });
