import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { readInputFile } from '../../platform/read-input-file.ts';
import { importZones } from './import-zones.ts';
import { parseZoneFile } from './parse-zone-file.ts';

const MAX_FILE_MEGABYTES = 50;
const MAX_PROBLEMS_SHOWN = 50;

export const importZonesCommand: AdminCommand = {
  name: 'import-zones',
  usage: 'FILE [--dry-run]',
  async run({ db }, args) {
    const { operand: path, values } = readArguments(this, args, { 'dry-run': { type: 'boolean' } });
    const { zones, problems } = parseZoneFile(await readInputFile(path, MAX_FILE_MEGABYTES));
    if (problems.length > 0) {
      const shown = problems.slice(0, MAX_PROBLEMS_SHOWN);
      throw new OperatorError(
        [...shown, `Nothing was imported. Problems found: ${problems.length}.`].join('\n'),
      );
    }

    const isDryRun = values['dry-run'];
    const { added, changed, unchanged } = await importZones(db, zones, { isDryRun });
    const counts = `${added.length} added, ${changed.length} changed, ${unchanged.length} unchanged.`;
    return [
      ...changed.map((zone) => `Changed: ${zone.id} ${zone.name.en}`),
      isDryRun ? `Dry run, nothing saved: ${counts}` : `Zones imported: ${counts}`,
    ].join('\n');
  },
};
