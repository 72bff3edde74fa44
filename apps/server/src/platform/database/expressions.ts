import { sql, type Expression } from 'kysely';

/** A value, or SQL that gives one. */
export type Operand<T> = T | Expression<T>;

/** A timestamp as the API's ISO text, which reads the same in a row and in nested JSON. */
export function isoText<T extends Date | null>(timestamp: Expression<T>) {
  return sql<
    T extends Date ? string : null
  >`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const dubaiDay = (moment: Operand<Date>) =>
  sql<string>`(${moment}::timestamptz at time zone 'Asia/Dubai')::date`;

/** A `like` pattern in which the text stands for itself. */
export const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;
