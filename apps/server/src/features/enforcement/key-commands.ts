import { formats, normaliseLine } from '@city/domain';
import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { hashSecret, randomSecret } from '../../platform/secrets.ts';
import { selectLiveKeys } from './machine-keys.ts';

const MAX_NAME_LENGTH = 100;

function readName({ operand }: { operand: string }): string {
  const name = normaliseLine(operand);
  if (name === '' || name.length > MAX_NAME_LENGTH)
    throw new OperatorError(`A key’s name has 1 to ${MAX_NAME_LENGTH} characters.`);
  return name;
}

const create: AdminCommand = {
  name: 'create-machine-key',
  usage: 'NAME [--tickets]',
  async run({ db, clock }, args) {
    const given = readArguments(this, args, { tickets: { type: 'boolean' } });
    const [name, key] = [readName(given), randomSecret()];
    const scope = given.values.tickets ? 'tickets' : 'checks';
    await db
      .insertInto('machine_keys')
      .values({ name, scope, key_hash: hashSecret(key), created_at: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new OperatorError(`"${name}" already has a key. Revoke it, or choose another name.`),
      );
    return `The key for "${name}" is shown only this once:\n${key}`;
  },
};

const revoke: AdminCommand = {
  name: 'revoke-machine-key',
  usage: 'NAME',
  async run({ db, clock }, args) {
    const name = readName(readArguments(this, args, {}));
    await db
      .updateTable('machine_keys')
      .set({ revoked_at: clock.now() })
      .where('name', '=', name)
      .where('revoked_at', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new OperatorError(`No key in use is named "${name}".`));
    return `The key for "${name}" is revoked.`;
  },
};

const list: AdminCommand = {
  name: 'list-machine-keys',
  usage: '',
  async run({ db }) {
    const keys = await selectLiveKeys(db)
      .select(['name', 'scope', 'created_at'])
      .orderBy('name')
      .execute();
    const lines = keys.map(
      (key) => `${key.name}: made ${formats.en.dateTime(key.created_at)}, for ${key.scope}`,
    );
    return lines.join('\n') || 'No key is in use.';
  },
};

export const machineKeyCommands = [create, revoke, list];
