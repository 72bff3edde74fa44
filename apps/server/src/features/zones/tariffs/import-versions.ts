import type { Database } from '../../../platform/database/connection.ts';
import { defineImport } from '../../../platform/imports/define-import.ts';
import type { Importer } from '../../../platform/imports/importer.ts';
import { describeVersion } from '../describe-changes.ts';
import { parseTariffFile } from '../files/parse-tariff-file.ts';
import { inZonesTransaction } from '../zones-transaction.ts';
import { effectsOfVersions } from './effects.ts';
import { keyOf, listVersions, saveVersions, type NewVersion } from './versions.ts';

type KeyedVersion = NewVersion & { id: string };

const importRecords = defineImport<KeyedVersion, KeyedVersion>({
  locked: inZonesTransaction,
  list: async (tx) =>
    (await listVersions(tx)).map(({ versionId: _versionId, ...version }) => ({
      ...version,
      id: keyOf(version),
    })),
  complete: (given) => given,
  save: saveVersions,
});

export const versionImporter = (tx: Database, now: Date): Importer<KeyedVersion> => ({
  parse: ({ bytes }) => parseTariffFile(bytes),
  importRecords,
  describe: describeVersion,
  effectsOf: (changes) => effectsOfVersions(tx, { saved: changes.map(({ after }) => after) }, now),
});
