import type { Database } from '../../../platform/database/connection.ts';
import { found } from '../../../platform/refusal.ts';
import { openCase } from '../../cases/index.ts';
import type { FinesContext } from '../context.ts';
import { findCheck } from '../gather-evidence.ts';
import { selectFines, toFine } from '../read-fines.ts';
import { sendPhoto } from '../send-photo.ts';

type Opening = { id: string; staffId: string };

export async function readDisputedFine(db: Database, disputeId: string) {
  return found(
    await db
      .selectFrom('disputes')
      .innerJoin('fines', 'fines.id', 'fine_id')
      .select(['fines.id', 'details', 'evidence'])
      .where('disputes.id', '=', disputeId)
      .executeTakeFirst(),
  );
}

export async function openDispute(context: FinesContext, opening: Opening) {
  const { db } = context;
  const { userId, case: opened } = await openCase(context, 'dispute', opening);
  const { id, evidence } = await readDisputedFine(db, opened.id);
  const fine = toFine(await selectFines(db, userId).where('id', '=', id).executeTakeFirstOrThrow());
  return {
    case: opened,
    dispute: found(fine.disputes.find((dispute) => dispute.id === opened.id)),
    fine,
    check: (await findCheck(context, fine)) ?? null,
    evidence,
  };
}

export async function openPhoto(context: FinesContext, opening: Opening) {
  const reply = await sendPhoto(context, (await readDisputedFine(context.db, opening.id)).details);
  await openCase(context, 'dispute', opening, 'documentOpened');
  return reply;
}
