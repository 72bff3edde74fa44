import type { Localised } from '@city/domain';
import type { Database } from '../database/connection.ts';
import type { Import, Named } from './define-import.ts';
import type { ImportFile } from './parse-place-file.ts';
import type { Parsed } from './parse-records.ts';

const MAX_LINES_SHOWN = 50;

export interface Change<T> {
  before: T | undefined;
  after: T;
}

export interface Effect extends Localised {
  /** It changes what is already sold, and so needs a yes. A command gives that with this flag. */
  flag?: string;
}

/** One kind of file, for the console and for a command alike. */
export interface Importer<T extends Named, Given extends { id: string } = T> {
  parse: (file: ImportFile) => Parsed<Given> | Promise<Parsed<Given>>;
  importRecords: Import<T, Given>;
  /** In words, for the preview and the audit log. */
  describe: (change: Change<T>) => Localised;
  effectsOf: (changes: Change<T>[]) => Effect[] | Promise<Effect[]>;
  /** What follows from the changes, in the transaction that saves them. */
  follow?: (changes: Change<T>[]) => Promise<void>;
}

function firstOf(lines: Localised[]): Localised[] {
  const more = lines.length - MAX_LINES_SHOWN;
  if (more <= 0) return lines;
  return [...lines.slice(0, MAX_LINES_SHOWN), { en: `And ${more} more.`, ar: `وغيرها: ${more}.` }];
}

/** Works out what a file would do, and gives a way to do it. Call it under the records' lock. */
export async function rehearse<T extends Named, Given extends { id: string }>(
  tx: Database,
  { parse, importRecords, describe, effectsOf, follow }: Importer<T, Given>,
  file: ImportFile,
) {
  const { records, problems, remarks = [], columns } = await parse(file);
  const { added, changed, unchanged, stored } = await importRecords(tx, records, {
    isDryRun: true,
  });
  const changes = [...added, ...changed].map((after) => {
    const change = { before: stored.get(after.id), after };
    return { ...change, words: describe(change) };
  });
  return {
    columns,
    problems: firstOf(problems),
    remarks: firstOf(remarks),
    stored: records.map(({ id }) => stored.get(id)),
    changes,
    added: changes.filter(({ before }) => !before),
    changed: changes.filter(({ before }) => before),
    unchangedCount: unchanged.length,
    effects: changes.length > 0 ? await effectsOf(changes) : [],
    save: async () => {
      await importRecords(tx, records);
      await follow?.(changes);
    },
  };
}
