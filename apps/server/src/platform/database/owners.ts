import { sql } from 'kysely';
import type { Tables } from './connection.ts';
import type { Operand } from './expressions.ts';

/** A record's id, with the user who must own it. */
export type OwnedKey = { userId: string; id: string };

/** Whose records a query reads. */
export type Owner = { userId: Operand<string> };
export type OwnerAsOf = Owner & { now: Operand<Date> };

/** One user and vehicle take over what every deleted account leaves, so nothing ties one person's rows together. */
export const NOBODY = '00000000-0000-0000-0000-000000000000';

export const ownRows = (userId: string) => sql`user_id = ${userId}`;

export const rowsThrough = (column: string, parent: keyof Tables) => (userId: string) =>
  sql`${sql.ref(column)} in (select id from ${sql.table(parent)} where ${ownRows(userId)})`;

/** The id that a normalised code spells, if it does. */
export const idOfCode = (code: string) =>
  /^([\dA-F]{8})([\dA-F]{4})([\dA-F]{4})([\dA-F]{4})([\dA-F]{12})$/
    .exec(code)
    ?.slice(1)
    .join('-')
    .toLowerCase();
