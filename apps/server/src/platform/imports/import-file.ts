import type { Localised } from '@city/domain';
import type { Database } from '../database/connection.ts';
import { OperatorError } from '../operator-error.ts';
import { readInputFile } from '../read-input-file.ts';
import { MAX_PROBLEMS_SHOWN, type Import, type Named } from './define-import.ts';
import type { Parsed } from './parse-records.ts';

const MAX_FILE_MEGABYTES = 50;

const firstInEnglish = (lines: Localised[]) =>
  lines.slice(0, MAX_PROBLEMS_SHOWN).map(({ en }) => en);

interface FileImport<T extends Named, Given extends { id: string }> {
  subject: string;
  path: string;
  parse: (bytes: Buffer) => Parsed<Given> | Promise<Parsed<Given>>;
  importRecords: Import<T, Given>;
  isDryRun: boolean | undefined;
}

/** The work of an import command. Resolves to its report. */
export async function importFile<T extends Named, Given extends { id: string }>(
  db: Database,
  { subject, path, parse, importRecords, isDryRun }: FileImport<T, Given>,
): Promise<string> {
  const bytes = await readInputFile(path, MAX_FILE_MEGABYTES);
  const { records, problems, remarks = [] } = await parse(bytes);
  if (problems.length > 0) {
    const shown = firstInEnglish(problems);
    throw new OperatorError(
      [...shown, `Nothing was imported. Problems found: ${problems.length}.`].join('\n'),
    );
  }

  const { added, changed, unchanged } = await importRecords(db, records, { isDryRun });
  const counts = `${added.length} added, ${changed.length} changed, ${unchanged.length} unchanged.`;
  return [
    ...firstInEnglish(remarks),
    ...changed.map(({ id, name }) => `Changed: ${id} ${name.en}`),
    isDryRun ? `Dry run, nothing saved: ${counts}` : `${subject} imported: ${counts}`,
  ].join('\n');
}
