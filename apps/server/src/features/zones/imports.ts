import type { AuditAction } from '@city/domain';
import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Named } from '../../platform/imports/define-import.ts';
import {
  IMPORT_ARGUMENTS,
  importPath,
  PLACE_IMPORT_ARGUMENTS,
} from '../../platform/imports/import-path.ts';
import { importUpload, type UploadRequest } from '../../platform/imports/import-upload.ts';
import type { Importer } from '../../platform/imports/importer.ts';
import { audit } from '../audit/index.ts';
import { exceptionImporter } from './exceptions/import-exceptions.ts';
import { zoneImporter } from './import-zones.ts';
import { versionImporter } from './tariffs/import-versions.ts';
import { inZonesTransaction } from './zones-transaction.ts';

/** A kind of file as a command, and as an upload in the console. */
function offerImport<T extends Named, Given extends { id: string }>(
  subject: string,
  { usage, options }: { usage: string; options: typeof IMPORT_ARGUMENTS.options },
  importerAt: (tx: Database, now: Date) => Importer<T, Given> | Promise<Importer<T, Given>>,
  entryOf: (record: T) => { action: AuditAction; subject: string },
) {
  const command: AdminCommand = {
    name: `import-${subject.toLowerCase().replaceAll(' ', '-')}`,
    usage,
    async run({ db, clock }, args) {
      const commandLine = readArguments(this, args, options);
      return inZonesTransaction(db, async (tx) =>
        importPath(tx, await importerAt(tx, clock.now()), subject, commandLine),
      );
    },
  };
  const upload = ({ db, clock }: Context, request: UploadRequest) =>
    inZonesTransaction(db, async (tx) => {
      const [{ staffId }, now] = [request, clock.now()];
      return importUpload(tx, await importerAt(tx, now), request, (record, details) =>
        audit(tx, { staffId, now, details, ...entryOf(record) }),
      );
    });
  return { command, upload };
}

export const zoneImport = offerImport('Zones', PLACE_IMPORT_ARGUMENTS, zoneImporter, ({ id }) => ({
  action: 'zonesImported',
  subject: id,
}));

export const tariffImport = offerImport(
  'Tariffs',
  IMPORT_ARGUMENTS,
  versionImporter,
  ({ tariffId }) => ({
    action: 'tariffChanged',
    subject: tariffId,
  }),
);

export const exceptionImport = offerImport(
  'Tariff exceptions',
  IMPORT_ARGUMENTS,
  exceptionImporter,
  ({ id }) => ({
    action: 'holidaySaved',
    subject: id,
  }),
);
