import { sql, type Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { sweepTime } from './sweep-time.ts';

export const isUnattached = sql<boolean>`not exists (select from attachments where file_id = files.id)`;

export const selectStoredFiles = (db: Database) =>
  db
    .selectFrom('files')
    .select(['files.id', 'files.name', 'content_type as contentType', 'size_bytes as sizeBytes'])
    .where(sql<boolean>`is_stored`);

/** A record's files in their order, to nest in its query: `attachmentsOf(db, eb.ref('permits.id'))`. */
export function attachmentsOf(db: Database, recordId: Expression<string>) {
  return jsonArrayFrom(
    selectStoredFiles(db)
      .innerJoin('attachments', 'file_id', 'files.id')
      .where('record_id', '=', recordId)
      .orderBy('attachments.position'),
  );
}

/** Makes these the record's files, in place of any that it had. Each must be the user's own. */
export async function attachFiles(
  tx: Database,
  {
    userId,
    recordId,
    fileIds,
    now,
  }: { userId: string; recordId: string; fileIds: string[]; now: Date },
): Promise<void> {
  const ids = [...new Set(fileIds)];
  await sql`
    with detached as (delete from attachments where record_id = ${recordId} returning file_id)
    update files set sweep_at = ${sweepTime(now)} from detached where id = file_id
  `.execute(tx);
  const { rows } = await sql`
    with kept as (
      update files set sweep_at = null where id = any(${ids}) and user_id = ${userId} and is_stored returning id)
    insert into attachments (record_id, file_id, position)
    select ${recordId}, id, array_position(${ids}::uuid[], id) from kept
    returning file_id
  `.execute(tx);
  if (rows.length < ids.length) throw new Refusal('fileMissing');
}

/** Null once the file is gone, or its owner is. */
export const nameOfFile = (id: Expression<string | null>) =>
  sql<string | null>`(select name from files where files.id = ${id} and is_stored)`;
