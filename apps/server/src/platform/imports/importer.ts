import type { Localised } from '@city/domain';
import type { Database } from '../database/connection.ts';
import { applyEdit, type Editor } from '../edits.ts';
import { toOutcome, type Import, type Named } from './define-import.ts';
import { importFile } from './import-file.ts';
import type { Parsed } from './parse-records.ts';

export interface Change<T> {
  before: T | undefined;
  after: T;
}

export type UploadRequest = Editor & { upload: { bytes: Buffer } };

/** One kind of file, for the console and for a command alike. */
export interface Importer<T extends Named, Given extends { id: string } = T> {
  parse: (bytes: Buffer) => Parsed<Given> | Promise<Parsed<Given>>;
  importRecords: Import<T, Given>;
  /** In words, for the preview and the audit log. */
  describe: (change: Change<T>) => Localised;
  effectsOf: (changes: Change<T>[]) => Localised[] | Promise<Localised[]>;
}

async function rehearse<T extends Named, Given extends { id: string }>(
  tx: Database,
  { parse, importRecords, effectsOf }: Importer<T, Given>,
  bytes: Buffer,
) {
  const parsed = await parse(bytes);
  const result = await importRecords(tx, parsed.records, { isDryRun: true });
  const changes = [...result.added, ...result.changed].map((after) => ({
    before: result.stored.get(after.id),
    after,
  }));
  return { parsed, result, changes, effects: changes.length > 0 ? await effectsOf(changes) : [] };
}

/** Its revision is that of the records which the file names, as its preview found them. */
export async function importUpload<T extends Named, Given extends { id: string }>(
  tx: Database,
  importer: Importer<T, Given>,
  request: UploadRequest,
  audit: (record: T, details: Localised) => Promise<void>,
) {
  const { importRecords, describe } = importer;
  const { parsed, result, changes, effects } = await rehearse(tx, importer, request.upload.bytes);
  const review = await applyEdit(request, {
    stored: parsed.records.map(({ id }) => result.stored.get(id)),
    effects,
    async save() {
      await importRecords(tx, parsed.records);
      for (const change of changes) await audit(change.after, describe(change));
    },
  });
  return {
    ...toOutcome(parsed, result, (before, after) => describe({ before, after })),
    ...review,
  };
}

/** A command's import, whose report says whom it affects. */
export function importPath<T extends Named, Given extends { id: string }>(
  tx: Database,
  importer: Importer<T, Given>,
  file: { subject: string; path: string; isDryRun: boolean | undefined },
): Promise<string> {
  return importFile(tx, {
    ...file,
    importRecords: importer.importRecords,
    async parse(bytes) {
      const { parsed, effects } = await rehearse(tx, importer, bytes);
      return { ...parsed, remarks: [...(parsed.remarks ?? []), ...effects] };
    },
  });
}
