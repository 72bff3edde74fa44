import {
  localise,
  normaliseLine,
  type AuditAction,
  type CaseKind,
  type Localised,
} from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/user-transaction.ts';
import type { Context } from '../../platform/feature.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';

/** Who decides which case, having seen which version of it. */
export interface Decision {
  id: string;
  staffId: string;
  version: number;
}

type Work = (
  tx: Database,
  facts: { userId: string; now: Date },
) => Promise<{ action: AuditAction; details?: Localised }>;

/**
 * Runs an officer's change to an open case, and audits it as `work` describes it. It takes the
 * resident's lock, so it cannot cross another officer's decision or the resident's own change.
 */
export async function decideCase(
  { db, clock }: Context,
  kind: CaseKind,
  { id, staffId, version }: Decision,
  work: Work,
): Promise<void> {
  const read = async (from: Database) =>
    found(
      await from
        .selectFrom('cases')
        .select(['user_id as userId', 'reference', 'version', 'closed_at'])
        .where((eb) => eb.and({ id, kind }))
        .executeTakeFirst(),
    );

  const { userId, reference } = await read(db);
  await inUserTransaction(db, userId, async (tx) => {
    const current = await read(tx);
    if (current.version !== version || current.closed_at) throw new Refusal('caseChanged');
    const now = clock.now();
    await audit(tx, { ...(await work(tx, { userId, now })), staffId, now, subject: reference });
  });
}

export function readNote(typed: Localised): Localised {
  const note = localise((locale) => normaliseLine(typed[locale]));
  if (!note.en || !note.ar) throw new Refusal('reasonRequired');
  return note;
}
