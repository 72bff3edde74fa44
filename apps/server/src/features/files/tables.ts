import type { StoredFile } from '@city/contract';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    files: {
      id: string;
      user_id: string;
      name: string;
      content_type: StoredFile['contentType'];
      size_bytes: number;
      is_stored: Generated<boolean>;
      sweep_at: Date | null;
    };
    attachments: { record_id: string; file_id: string; position: number };
  }
}
