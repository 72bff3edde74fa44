import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

/** Cuts rows that were read with a limit of `size + 1` into a page, and the cursor of the next. */
export function toPage<Row extends { id: unknown }>(rows: Row[], size: number) {
  const page = rows.slice(0, size);
  const nextCursor: Row['id'] | null = rows.length > size ? page.at(-1)?.id : null;
  return { page, nextCursor };
}

const STREAMED_PAGE_SIZE = 1000;

/** Every row, read a page at a time, so that no connection waits for a slow reader. */
export async function* streamRows<Row extends { id: string }>(
  readPage: (cursor: string | undefined, size: number) => Promise<Row[]>,
) {
  let page: Row[] = [];
  do {
    page = await readPage(page.at(-1)?.id, STREAMED_PAGE_SIZE);
    yield* page;
  } while (page.length === STREAMED_PAGE_SIZE);
}

/** A page of a list that is merged from several queries, by time. */
export interface TimePage {
  before: Date;
  size: number;
}

/** For `$call`. Rows of the same moment stay together, so that the next page can start before it. */
export const latestBefore =
  (moment: Expression<Date | null>, { before, size }: TimePage) =>
  <Tables, From extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, From, Row>) =>
    query
      .where(sql<boolean>`${moment} < ${before}`)
      .orderBy(moment, 'desc')
      .fetch(size, 'with ties');
