import type { LoadMethod } from '@city/domain';
import type { Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../../platform/database/connection.ts';

type State = Partial<Pick<Selectable<Tables['loads']>, 'status' | 'method'>>;

/** Changes a load only if it is still as `expected`, and says whether it was. */
export async function changeLoad(
  db: Database,
  id: string,
  expected: State,
  changes: Updateable<Tables['loads']>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('loads')
    .set(changes)
    .where((eb) => eb.and({ id, ...expected }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Must be committed before the load leaves us. False, changing nothing, unless it is still pending. */
export const doubtLoad = (db: Database, id: string, method: LoadMethod, now: Date) =>
  changeLoad(db, id, { status: 'pending', method }, { status: 'inDoubt', doubted_at: now });

export const withdrawLoad = (db: Database, id: string, expected: State) =>
  changeLoad(db, id, expected, { status: 'withdrawn' });
