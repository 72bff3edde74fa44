import type { Encryption } from '../../platform/encryption.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import type { SecretParts, Stores } from './parts.ts';
import { fingerprintOf, listIds, tryToOpen } from './stored-values.ts';

type Source = Stores & SecretParts;

const wrongSecret = () =>
  new OperatorError('ENCRYPTION_SECRET is not the secret that this database is encrypted with.');

async function opensFirstValue(source: Source, encryption: Encryption): Promise<boolean> {
  for (const data of source.encryptedData) {
    for (const id of await listIds(source.db, data)) {
      const stored = await data.read(source, id);
      if (stored) return tryToOpen(encryption, stored) !== undefined;
    }
  }
  return true;
}

/** Refuses any secret but the database's. One that has no record of its own yet is asked by its data. */
export async function readSecretRecord(source: Source, encryption: Encryption) {
  const { db } = source;
  const fingerprint = fingerprintOf(encryption);
  const selectRecord = db.selectFrom('encryption_secret').selectAll();
  if (!(await selectRecord.executeTakeFirst())) {
    if (!(await opensFirstValue(source, encryption))) throw wrongSecret();
    await db
      .insertInto('encryption_secret')
      .values({ fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const record = await selectRecord.executeTakeFirstOrThrow();
  if (record.fingerprint !== fingerprint) throw wrongSecret();
  return record;
}

export async function checkSecret(source: Source, encryption: Encryption): Promise<void> {
  if ((await readSecretRecord(source, encryption)).next_fingerprint)
    throw new OperatorError('The secret is half rotated. Run rotate-secret again to finish.');
}
