import { userInfo } from 'node:os';
import pg from 'pg';
import { OperatorError } from '../apps/server/src/platform/operator-error.ts';

/** DATABASE_URL, or a sibling database on its server. The user defaults to the system's, as in psql. */
export function databaseUrl(name?: string): string {
  const url = URL.parse(process.env.DATABASE_URL || 'postgres://localhost/city_transport');
  if (!url)
    throw new OperatorError('DATABASE_URL must look like postgres://user:password@host/name.');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (name) url.pathname = name;
  return url.href;
}

export async function withClient<T>(
  url: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

const quotedName = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
const onServer = (statement: string) =>
  withClient(databaseUrl('postgres'), (client) => client.query(statement));

const UNKNOWN_DATABASE = '3D000';

function explain(url: string, { message, code }: NodeJS.ErrnoException): never {
  throw new OperatorError(
    `Cannot use PostgreSQL at ${new URL(url).host} (${message || code}). Start it, or set DATABASE_URL to a server where you may create databases.`,
  );
}

export async function createDatabase(url: string, template = 'template1'): Promise<void> {
  const statement = `create database ${quotedName(url)} template ${pg.escapeIdentifier(template)}`;
  await onServer(statement).catch((error: Error) => explain(url, error));
}

export async function ensureDatabase(url: string): Promise<void> {
  await withClient(url, (client) => client.query('select')).catch((error: pg.DatabaseError) =>
    error.code === UNKNOWN_DATABASE ? createDatabase(url) : explain(url, error),
  );
}

export async function dropDatabase(url: string): Promise<void> {
  await onServer(`drop database if exists ${quotedName(url)} with (force)`);
}
