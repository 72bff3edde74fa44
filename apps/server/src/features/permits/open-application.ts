import { openCase } from '../cases/index.ts';
import { readNationalId } from '../profile/index.ts';
import type { PermitsContext } from './context.ts';
import { readPermit } from './read-permits.ts';

type Opening = { id: string; staffId: string };

export async function openApplication(context: PermitsContext, opening: Opening) {
  const { db, clock } = context;
  const { userId, case: opened } = await openCase(context, 'permit', opening);
  const [permit, nationalId] = await Promise.all([
    readPermit(db, { userId, id: opening.id }, clock.now()),
    readNationalId(context, userId),
  ]);
  return { case: opened, permit, nationalId };
}
