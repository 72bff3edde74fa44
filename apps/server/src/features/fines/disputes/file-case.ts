import { randomUUID } from 'node:crypto';
import type { FineDetails, NearbySession } from '@city/contract';
import type { DisputeGround, Localised, ReferralGround } from '@city/domain';
import type { Database } from '../../../platform/database/connection.ts';
import { NOBODY } from '../../../platform/database/owners.ts';
import { audit } from '../../audit/index.ts';
import { fileCase, recordStep } from '../../cases/index.ts';
import { ensureNobody } from '../../privacy/index.ts';
import { selectOpenCase, type FineRow } from '../lock-fine.ts';

interface NewDispute {
  userId: string;
  ground: DisputeGround | ReferralGround;
  now: Date;
  explanation?: string;
  sessions?: NearbySession[];
  names?: string[];
}

/** Puts a fine in the officers' queue, and resolves to the dispute's id. */
export async function fileDispute(
  tx: Database,
  fine: { id: string; details: FineDetails },
  { userId, ground, now, explanation = '', sessions = [], names = [] }: NewDispute,
): Promise<string> {
  const id = randomUUID();
  const searchTerms = [fine.details.number, ...names];
  await fileCase(tx, {
    id,
    kind: 'dispute',
    category: ground,
    userId,
    status: 'received',
    now,
    searchTerms,
    plate: fine.details.plate,
  });
  await tx
    .insertInto('disputes')
    .values({ id, fine_id: fine.id, explanation, sessions: JSON.stringify(sessions) })
    .execute();
  return id;
}

const findOpenCase = (tx: Database, fineId: string) =>
  selectOpenCase(tx, fineId).select(['cases.id', 'status']).executeTakeFirst();

/**
 * Has an officer look at a fine, unasked. The case is nobody's, since the owner may have no
 * account. One that is open already gets the news, so that no decision is made without it.
 */
export async function referFine(
  tx: Database,
  fine: FineRow,
  {
    ground,
    note,
    references,
    now,
  }: { ground: ReferralGround; note: Localised; references?: Localised; now: Date },
): Promise<void> {
  const open = await findOpenCase(tx, fine.id);
  if (open) {
    await recordStep(tx, open.id, { status: open.status, note, now });
  } else {
    await ensureNobody(tx, now);
    await fileDispute(tx, fine, { userId: NOBODY, ground, now });
  }
  const details = references ?? note;
  await audit(tx, { staffId: null, now, action: 'fineReferred', subject: fine.number, details });
}

/** For a fine that is cancelled before an officer has come to it. */
export async function overtakeCase(tx: Database, fineId: string, now: Date): Promise<void> {
  const open = await findOpenCase(tx, fineId);
  if (open) await recordStep(tx, open.id, { status: 'overtaken', now, queue: 'leave' });
}
