import { LOCATION_CATEGORIES } from '@city/domain';
import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { importFile } from '../../platform/imports/import-file.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { importLocations } from './import-locations.ts';
import { findCategory } from './location-fields.ts';
import { parseLocationFile } from './parse-location-file.ts';

export const importLocationsCommand: AdminCommand = {
  name: 'import-locations',
  usage: 'FILE [--category C] [--dry-run]',
  async run({ db }, args) {
    const { operand: path, values } = readArguments(this, args, {
      category: { type: 'string' },
      'dry-run': { type: 'boolean' },
    });
    const category = findCategory(values.category);
    if (values.category !== undefined && !category)
      throw new OperatorError(`The category must be one of ${LOCATION_CATEGORIES.join(', ')}.`);

    return importFile(db, {
      subject: 'Locations',
      path,
      parse: (bytes) => parseLocationFile(bytes, category),
      importRecords: importLocations,
      isDryRun: values['dry-run'],
    });
  },
};
