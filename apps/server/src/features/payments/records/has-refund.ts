import { sql, type Expression } from 'kysely';

/** Whether any part of a line has gone back, or is going to. */
export const hasRefund = (lineId: Expression<string>) =>
  sql<boolean>`exists (select from refunds where line_id = ${lineId})`;
