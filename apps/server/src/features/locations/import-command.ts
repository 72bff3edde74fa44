import { LOCATION_CATEGORIES } from '@city/domain';
import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { importPath } from '../../platform/imports/importer.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { locationImporter } from './importer.ts';
import { findCategory } from './location-fields.ts';

export const importLocationsCommand: AdminCommand = {
  name: 'import-locations',
  usage: 'FILE [--category C] [--dry-run]',
  async run({ db, clock }, args) {
    const { operand: path, values } = readArguments(this, args, {
      category: { type: 'string' },
      'dry-run': { type: 'boolean' },
    });
    const category = findCategory(values.category);
    if (values.category !== undefined && !category)
      throw new OperatorError(`The category must be one of ${LOCATION_CATEGORIES.join(', ')}.`);

    return importPath(db, locationImporter(db, category, clock.now()), {
      subject: 'Locations',
      path,
      isDryRun: values['dry-run'],
    });
  },
};
