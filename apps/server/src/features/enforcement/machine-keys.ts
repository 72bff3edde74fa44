import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import { shareReads } from '../../platform/database/share-reads.ts';
import { Refusal } from '../../platform/refusal.ts';
import { hashSecret } from '../../platform/secrets.ts';

export const selectLiveKeys = (db: Database) =>
  db.selectFrom('machine_keys').where('revoked_at', 'is', null);

const selectKey = compileOnce((db, { keyHash }: { keyHash: string }) =>
  selectLiveKeys(db).select('id as machineKeyId').where('key_hash', '=', keyHash),
);

/** Looked up for every request, so that a revoked key stops working at once. */
export const createMachineAuthenticator = (db: Database) =>
  shareReads(async (key: string) => {
    const [caller] = await selectKey(db, { keyHash: hashSecret(key) });
    if (!caller) throw new Refusal('machineKeyRequired');
    return caller;
  });
