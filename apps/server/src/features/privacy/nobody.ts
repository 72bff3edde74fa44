import type { Database } from '../../platform/database/connection.ts';
import { NOBODY } from '../../platform/database/owners.ts';

const NAME = { en: 'Deleted account', ar: 'حساب محذوف' };

export async function ensureNobody(db: Database, now: Date): Promise<void> {
  await db
    .insertInto('users')
    .values({
      id: NOBODY,
      uae_pass_uuid: null,
      account_level: 'basic',
      name: NAME,
      first_name: NAME,
      last_name_en: '',
      locale: 'en',
      created_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('vehicles')
    .values({
      id: NOBODY,
      user_id: NOBODY,
      plate_emirate: 'dubai',
      plate_code: '',
      plate_number: '',
      is_default: false,
      added_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
