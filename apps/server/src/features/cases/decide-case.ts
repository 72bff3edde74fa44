import {
  localise,
  normaliseLine,
  type AuditAction,
  type CaseKind,
  type Localised,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { maskNationalIds } from '../profile/index.ts';

/** Who decides which case, having seen which version of it. */
export interface Decision {
  id: string;
  staffId: string;
  version: number;
}

type Work = (
  tx: Database,
  facts: OwnedKey & { now: Date },
) => Promise<{ action: AuditAction; details?: Localised }>;

/**
 * Runs an officer's change to an open case, or to several as one, and audits it as `work` describes
 * it. It takes the residents' locks, so it cannot cross another decision or a resident's own change.
 */
export async function decideCase(
  { db, clock }: Context,
  kind: CaseKind,
  decided: Decision | Decision[],
  work: Work,
): Promise<void> {
  const read = async (from: Database, id: string) =>
    found(
      await from
        .selectFrom('cases')
        .select(['user_id as userId', 'reference', 'version', 'closed_at'])
        .where((eb) => eb.and({ id, kind }))
        .executeTakeFirst(),
    );

  const decisions = [decided].flat();
  const userIds = await Promise.all(decisions.map(async ({ id }) => (await read(db, id)).userId));
  await inUserTransaction(db, userIds, async (tx) => {
    const now = clock.now();
    for (const { id, staffId, version } of decisions) {
      const { userId, reference, ...current } = await read(tx, id);
      if (current.version !== version || current.closed_at) throw new Refusal('caseChanged');
      const done = await work(tx, { id, userId, now });
      await audit(tx, { ...done, staffId, now, subject: reference });
    }
  });
}

export function readNote(typed: Localised): Localised {
  const note = localise((locale) => maskNationalIds(normaliseLine(typed[locale])));
  if (!note.en || !note.ar) throw new Refusal('reasonRequired');
  return note;
}
