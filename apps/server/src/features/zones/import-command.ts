import type { Localised } from '@city/domain';
import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { readInputFile } from '../../platform/read-input-file.ts';
import { importExceptions } from './import-exceptions.ts';
import { MAX_PROBLEMS_SHOWN, type Import } from './import-records.ts';
import { importZones } from './import-zones.ts';
import { parseExceptionFile } from './parse-exception-file.ts';
import type { Parsed } from './parse-records.ts';
import { parseZoneFile } from './parse-zone-file.ts';

const MAX_FILE_MEGABYTES = 50;

function importCommand<T extends { id: string; name: Localised }>(
  subject: string,
  parse: (bytes: Uint8Array) => Parsed<T>,
  importRecords: Import<T>,
): AdminCommand {
  return {
    name: `import-${subject.toLowerCase().replaceAll(' ', '-')}`,
    usage: 'FILE [--dry-run]',
    async run({ db }, args) {
      const { operand: path, values } = readArguments(this, args, {
        'dry-run': { type: 'boolean' },
      });
      const { records, problems } = parse(await readInputFile(path, MAX_FILE_MEGABYTES));
      if (problems.length > 0) {
        const shown = problems.slice(0, MAX_PROBLEMS_SHOWN);
        throw new OperatorError(
          [...shown, `Nothing was imported. Problems found: ${problems.length}.`].join('\n'),
        );
      }

      const isDryRun = values['dry-run'];
      const { added, changed, unchanged } = await importRecords(db, records, { isDryRun });
      const counts = `${added.length} added, ${changed.length} changed, ${unchanged.length} unchanged.`;
      return [
        ...changed.map(({ id, name }) => `Changed: ${id} ${name.en}`),
        isDryRun ? `Dry run, nothing saved: ${counts}` : `${subject} imported: ${counts}`,
      ].join('\n');
    },
  };
}

export const importZonesCommand = importCommand('Zones', parseZoneFile, importZones);
export const importExceptionsCommand = importCommand(
  'Tariff exceptions',
  parseExceptionFile,
  importExceptions,
);
