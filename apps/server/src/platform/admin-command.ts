import { parseArgs, type ParseArgsOptionsConfig } from 'node:util';
import type { Context } from './context.ts';
import { OperatorError } from './operator-error.ts';

export interface Terminal {
  environment: Record<string, string | undefined>;
  /** For the progress of a long command. */
  print: (line: string) => void;
}

export interface AdminCommand<Needs = object> {
  name: string;
  usage: string;
  /** Runs before the database is migrated. */
  prepare?(databaseUrl: string, args: string[]): Promise<void>;
  /** Resolves to the text to print. */
  run(context: Pick<Context, 'db' | 'clock'> & Terminal & Needs, args: string[]): Promise<string>;
}

/** Reads a command line of one operand and some options. */
export function readArguments<const Options extends ParseArgsOptionsConfig>(
  { name, usage }: Pick<AdminCommand, 'name' | 'usage'>,
  args: string[],
  options: Options,
) {
  try {
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    const [operand, ...extra] = positionals;
    if (operand === undefined || extra.length > 0) throw new Error('Give exactly one operand.');
    return { operand, values };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\nUsage: ${name} ${usage}`);
  }
}
