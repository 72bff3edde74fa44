import { randomInt } from 'node:crypto';
import type { CaseKind, Localised, Plate } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { searchTextOf } from './search-text.ts';

const REFERENCE_PREFIXES: Record<CaseKind, string> = {
  permit: 'P',
  report: 'RP',
  dispute: 'D',
  request: 'H',
};

/** No vowels, so that it spells nothing, and no two signs that look alike. */
const REFERENCE_SIGNS = '2345679CDFGHJKLMNPQRTVWX';

const fourSigns = () =>
  Array.from({ length: 4 }, () => REFERENCE_SIGNS[randomInt(REFERENCE_SIGNS.length)]).join('');

interface NewCase {
  /** The id of the record that it is about. */
  id: string;
  kind: CaseKind;
  category: string;
  userId: string;
  status: string;
  now: Date;
  /** What an officer may search by, beside the reference. */
  searchTerms: string[];
  plate?: Plate | null;
}

/** Puts a record in the officers' queue, and resolves to its reference. */
export async function fileCase(tx: Database, newCase: NewCase): Promise<string> {
  const { id, kind, category, userId, status, now, searchTerms, plate } = newCase;

  const reference = `${REFERENCE_PREFIXES[kind]}-${fourSigns()}-${fourSigns()}`;
  const filed = await tx
    .insertInto('cases')
    .values({
      id,
      kind,
      category,
      user_id: userId,
      reference,
      status,
      search_text: searchTextOf([reference, ...searchTerms], plate),
      opened_at: now,
    })
    .onConflict((conflict) => conflict.column('reference').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!filed) return fileCase(tx, newCase);

  await recordStep(tx, id, { status, now });
  return reference;
}

interface Step {
  status: string;
  now: Date;
  /** The officer who took the step. The case becomes theirs. */
  staffId?: string;
  note?: Localised;
  /** `leave` takes the case out of the queue, and `return` puts it back for anyone to take. */
  queue?: 'leave' | 'return';
}

/** Adds to the timeline, and makes stale any decision that was prepared before it. */
export async function recordStep(
  tx: Database,
  caseId: string,
  { status, now, staffId, note, queue }: Step,
): Promise<void> {
  await tx
    .with('step', (db) =>
      db
        .insertInto('case_steps')
        .values({ case_id: caseId, status, at: now, staff_id: staffId, note }),
    )
    .updateTable('cases')
    .set((eb) => ({
      status,
      version: eb('version', '+', 1),
      assignee_id: staffId,
      ...(queue === 'leave' && { closed_at: now }),
      ...(queue === 'return' && { closed_at: null, assignee_id: null }),
    }))
    .where('id', '=', caseId)
    .execute();
}
