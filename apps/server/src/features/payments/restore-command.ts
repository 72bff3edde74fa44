import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { skipIssuedNumbers } from './settlement/invoicing.ts';

export const restoreCommand: AdminCommand = {
  name: 'restore',
  usage: 'BACKUP',
  async prepare(databaseUrl, args) {
    const { operand } = readArguments(this, args, {});
    const options = ['--single-transaction', '--no-owner', `--dbname=${databaseUrl}`];
    // The error's own message quotes the address, password and all.
    await promisify(execFile)('pg_restore', [...options, '--', operand]).catch(
      ({ stderr }: { stderr: string }) => {
        throw new OperatorError(
          `Nothing was restored. It needs pg_restore, a backup and an empty database.\n${stderr}`,
        );
      },
    );
  },
  async run({ db, clock }) {
    await skipIssuedNumbers(db, clock.now());
    return 'Restored. Receipts and credit notes go on from past any number issued since the backup.';
  },
};
