import { searchKey, type AuditAction, type Localised } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';

interface Entry {
  /** Null for a command that is run on the server. */
  staffId: string | null;
  now: Date;
  action: AuditAction;
  /** What people call the thing, such as a reference or a zone's code. Never a resident's name. */
  subject: string;
  details?: Localised;
  /** The file that was opened. Its name is shown for as long as we keep it. */
  fileId?: string;
}

/** Give it the transaction that makes the change, so that neither is ever saved without the other. */
export async function audit(
  tx: Database,
  { staffId, now, fileId, ...entry }: Entry,
): Promise<void> {
  await tx
    .insertInto('audit_log')
    .values({
      ...entry,
      at: now,
      staff_id: staffId,
      file_id: fileId,
      subject_key: searchKey(entry.subject),
    })
    .execute();
}
