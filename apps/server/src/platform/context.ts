import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './database/connection.ts';
import type { Encryption } from './encryption.ts';
import type { Settings } from './settings.ts';

/** What every feature is given. Each adds the outside services that it needs, and no others. */
export interface Context {
  db: Database;
  clock: Clock;
  log: Logger;
  settings: Settings;
  encryption: Encryption;
}
