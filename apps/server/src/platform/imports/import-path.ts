import type { ImportColumns } from '@city/contract';
import type { Localised } from '@city/domain';
import type { Database } from '../database/connection.ts';
import { OperatorError } from '../operator-error.ts';
import { readInputFile } from '../read-input-file.ts';
import { listHeadings } from './columns.ts';
import type { Named } from './define-import.ts';
import { MAX_IMPORT_MEGABYTES } from './formats/contents.ts';
import { rehearse, type Importer } from './importer.ts';

export const IMPORT_ARGUMENTS = {
  usage: 'FILE [--dry-run]',
  options: { 'dry-run': { type: 'boolean' } },
} as const;

export const PLACE_IMPORT_ARGUMENTS = {
  usage: `${IMPORT_ARGUMENTS.usage} [--column FIELD=HEADING]...`,
  options: { ...IMPORT_ARGUMENTS.options, column: { type: 'string', multiple: true } },
} as const;

interface CommandLine {
  operand: string;
  values: { 'dry-run'?: boolean; column?: string[]; [flag: string]: unknown };
}

const inEnglish = (lines: Localised[]) => lines.map(({ en }) => en);

function columnLines({ fields, unused }: ImportColumns): string[] {
  const fed = fields.filter(({ headings }) => headings.length > 0);
  const unfed = fields.filter((one) => !fed.includes(one)).map(({ field }) => field);
  return [
    ...fed.map(
      ({ field, headings, example }) =>
        `${field} is read from ${listHeadings(headings)}${example && `, such as ${example}`}`,
    ),
    ...(unfed.length > 0 ? [`Fields with no column: ${unfed.join(', ')}`] : []),
    ...(unused.length > 0 ? [`Columns not used: ${listHeadings(unused)}`] : []),
  ];
}

/** The work of an import command. It resolves to all that the console's preview says. */
export async function importPath<T extends Named, Given extends { id: string }>(
  tx: Database,
  importer: Importer<T, Given>,
  subject: string,
  { operand: path, values }: CommandLine,
): Promise<string> {
  const file = { bytes: await readInputFile(path, MAX_IMPORT_MEGABYTES), columns: values.column };
  const { columns, problems, remarks, added, changed, unchangedCount, effects, save } =
    await rehearse(tx, importer, file);

  const report = (...ending: string[]) =>
    [
      ...(columns ? columnLines(columns) : []),
      ...added.map(({ after, words }) => `New: ${after.id}. ${words.en}`),
      ...changed.map(({ after, words }) => `Changed: ${after.id} ${after.name.en}. ${words.en}`),
      ...inEnglish([...effects, ...remarks, ...problems]),
      ...ending,
    ].join('\n');
  const refusal = (wanted: string[]) =>
    new OperatorError(
      report(
        `Nothing was imported.${wanted.length > 0 ? ` To go on, add ${wanted.join(' ')}` : ''}`,
      ),
    );

  if (problems.length > 0) {
    const doubtful = columns?.fields.filter(({ isInDoubt }) => isInDoubt) ?? [];
    throw refusal(doubtful.map(({ field }) => `--column ${field}=HEADING`));
  }
  const counts = `${added.length} added, ${changed.length} changed, ${unchangedCount} unchanged.`;
  if (values['dry-run']) return report(`Dry run, nothing saved: ${counts}`);

  const missingFlags = effects.flatMap(({ flag }) => (flag && !values[flag] ? `--${flag}` : []));
  if (missingFlags.length > 0) throw refusal(missingFlags);
  await save();
  return report(`${subject} imported: ${counts}`);
}
