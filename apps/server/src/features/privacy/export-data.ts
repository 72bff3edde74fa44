import { DATA_EXPORT_FILE } from '@city/domain';
import { sql } from 'kysely';
import { download } from '../../platform/http/raw-replies.ts';
import { found } from '../../platform/refusal.ts';
import { zipStream } from '../../platform/zip-stream.ts';
import { readBytes } from '../files/index.ts';
import { readOwnProfile } from '../profile/index.ts';
import { refreshRegistrations } from '../vehicles/index.ts';
import { personalTables, type PrivacyContext } from './context.ts';

interface Records {
  files: { id: string; name: string; is_stored: boolean }[];
}

/** One statement, so that the tables agree with each other. */
function selectRecords(context: PrivacyContext, userId: string) {
  const lists = personalTables(context).map(
    ([name, { rows, withheld = [] }]) => sql`to_jsonb(array(
      select to_jsonb(${sql.table(name)}.*) - ${withheld}::text[]
      from ${sql.table(name)} where ${rows(userId)})) as ${sql.id(name)}`,
  );
  return sql<Records>`select ${sql.join(lists)}`;
}

/** Without the signs that Windows refuses to unpack. */
const portable = (name: string) => name.replace(/[<>:"/\\|?*]/g, '_');

export async function exportData(context: PrivacyContext, userId: string) {
  const { db, clock } = context;
  const profile = await readOwnProfile(context, userId);
  // Plate checks are given only up to the registry's last word on a car, which can be a week old.
  if (profile.nationalId) await refreshRegistrations(context, userId);
  const records = found((await selectRecords(context, userId).execute(db)).rows[0]);

  async function* entries() {
    const missingFiles = [];
    for (const { id, name } of records.files.filter((file) => file.is_stored)) {
      const bytes = await readBytes(context, id);
      if (bytes) yield { name: `files/${id}/${portable(name)}`, bytes };
      else missingFiles.push({ id, name });
    }
    const data = { exportedAt: clock.now(), missingFiles, profile, records };
    yield { name: 'data.json', bytes: Buffer.from(JSON.stringify(data, null, 2)) };
  }
  return download({ ...DATA_EXPORT_FILE, bytes: zipStream(entries()) });
}
