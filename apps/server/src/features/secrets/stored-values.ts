import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { NOBODY } from '../../platform/database/owners.ts';
import type { Encryption } from '../../platform/encryption.ts';
import type { EncryptedData } from './parts.ts';

const BATCH_SIZE = 200;

export const fingerprintOf = (encryption: Encryption) => encryption.fingerprint('the secret');

export async function listIds(db: Database, { table }: EncryptedData, after: string = NOBODY) {
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(table)} where id > ${after} order by id limit ${BATCH_SIZE}
  `.execute(db);
  return rows.map(({ id }) => id);
}

/** Undefined for a value that another secret encrypted. */
export function tryToOpen(
  encryption: Encryption,
  { bytes, ownerId }: { bytes: Buffer; ownerId: string },
) {
  try {
    return encryption.decryptBytes(bytes, ownerId);
  } catch {
    return undefined;
  }
}
