import type { Updateable } from 'kysely';
import type { Database, Tables } from '../../platform/database/connection.ts';

export async function updateSession(
  tx: Database,
  id: string,
  changes: Updateable<Tables['parking_sessions']>,
): Promise<void> {
  await tx.updateTable('parking_sessions').set(changes).where('id', '=', id).execute();
}
