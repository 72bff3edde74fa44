import { keysOf, type DeletionObstacle } from '@city/domain';
import { sql } from 'kysely';
import type { PrivacyContext } from './context.ts';

export async function listObstacles(
  { db, clock, blocksDeletion }: PrivacyContext,
  userId: string,
): Promise<DeletionObstacle[]> {
  const obstacles = keysOf(blocksDeletion);
  const owner = { userId, now: clock.now() };
  const present = await db
    .selectNoFrom(
      obstacles.map((name) => sql<boolean>`exists ${blocksDeletion[name](db, owner)}`.as(name)),
    )
    .executeTakeFirstOrThrow();
  return obstacles.filter((name) => present[name]);
}
