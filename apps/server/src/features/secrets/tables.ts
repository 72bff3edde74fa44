import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    encryption_secret: {
      fingerprint: string;
      next_fingerprint: string | null;
      progress: Generated<Record<string, string>>;
    };
  }
}
