import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import type { Import, Named } from '../../platform/imports/define-import.ts';
import { importFile } from '../../platform/imports/import-file.ts';
import type { Parsed } from '../../platform/imports/parse-records.ts';
import { importExceptions } from './import-exceptions.ts';
import { importZones } from './import-zones.ts';
import { parseExceptionFile } from './parse-exception-file.ts';
import { parseZoneFile } from './parse-zone-file.ts';

function importCommand<T extends Named, Given extends { id: string }>(
  subject: string,
  parse: (bytes: Uint8Array) => Parsed<Given>,
  importRecords: Import<T, Given>,
): AdminCommand {
  return {
    name: `import-${subject.toLowerCase().replaceAll(' ', '-')}`,
    usage: 'FILE [--dry-run]',
    async run({ db }, args) {
      const { operand: path, values } = readArguments(this, args, {
        'dry-run': { type: 'boolean' },
      });
      return importFile(db, { subject, path, parse, importRecords, isDryRun: values['dry-run'] });
    },
  };
}

export const importZonesCommand = importCommand('Zones', parseZoneFile, importZones);
export const importExceptionsCommand = importCommand(
  'Tariff exceptions',
  parseExceptionFile,
  importExceptions,
);
