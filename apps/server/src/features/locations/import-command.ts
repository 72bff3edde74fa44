import { LOCATION_CATEGORIES } from '@city/domain';
import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { importPath, PLACE_IMPORT_ARGUMENTS } from '../../platform/imports/import-path.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { inLocationsTransaction } from './import-locations.ts';
import { locationImporter, usersOfLocations } from './importer.ts';
import { findCategory } from './location-fields.ts';
import { parseLocationFile } from './parse-location-file.ts';
import type { LocationParts } from './parts.ts';

export const importLocationsCommand: AdminCommand<LocationParts> = {
  name: 'import-locations',
  usage: `${PLACE_IMPORT_ARGUMENTS.usage} [--category C] [--cancel-bookings] [--move-bookings]`,
  async run(context, args) {
    const commandLine = readArguments(this, args, {
      ...PLACE_IMPORT_ARGUMENTS.options,
      category: { type: 'string' },
      'cancel-bookings': { type: 'boolean' },
      'move-bookings': { type: 'boolean' },
    });
    const category = findCategory(commandLine.values.category);
    if (commandLine.values.category !== undefined && !category)
      throw new OperatorError(`The category must be one of ${LOCATION_CATEGORIES.join(', ')}.`);

    return inLocationsTransaction(context.db, (tx) => {
      const users = usersOfLocations(tx, context, context.clock.now());
      const importer = locationImporter(tx, (file) => parseLocationFile(file, category), users);
      return importPath(tx, importer, 'Locations', commandLine);
    });
  },
};
