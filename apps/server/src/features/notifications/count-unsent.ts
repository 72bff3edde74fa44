import type { OutsideService } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

export const countUnsent = ({ db, clock }: Context) =>
  db
    .selectFrom('deliveries')
    .select([
      sql<OutsideService>`case channel when 'email' then 'mail' else 'push' end`.as('service'),
      db.fn.countAll<number>().as('waiting'),
    ])
    .where((eb) => eb('due_at', '<=', clock.now()).or('failures', '>', 0))
    .groupBy('channel')
    .execute();
