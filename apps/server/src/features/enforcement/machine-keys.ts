import type { Context } from '../../platform/context.ts';
import { askOnce } from '../../platform/database/ask-together.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { hashSecret } from '../../platform/secrets.ts';

export const selectLiveKeys = (db: Database) =>
  db.selectFrom('machine_keys').where('revoked_at', 'is', null);

const selectKey = compileOnce((db, { keyHash }: Params<{ keyHash: string }>) =>
  selectLiveKeys(db)
    .select(['id as machineKeyId', 'name as operator', 'scope'])
    .where('key_hash', '=', keyHash),
);

/** Looked up for every request, so that a revoked key stops working at once. */
export const authenticateKeysFor =
  (scope: Tables['machine_keys']['scope']) =>
  ({ db }: Context) => {
    const lookUp = askOnce((key: string) => selectKey(db, { keyHash: hashSecret(key) }));
    return async (key: string) => {
      const [caller] = await lookUp(key);
      if (caller?.scope !== scope) throw new Refusal('machineKeyRequired');
      return caller;
    };
  };
