import type { Case } from '@city/contract';
import type { CaseKind } from '@city/domain';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { FileStore } from '../../integrations/file-store/index.ts';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isoText, type Operand } from '../../platform/database/expressions.ts';
import { found } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { sendAttachment } from '../files/index.ts';
import { selectCases } from './read-queue.ts';

/** The steps as the resident sees them, oldest first. */
export function selectTimeline<Status extends string>(db: Database, caseId: Operand<string>) {
  return db
    .selectFrom('case_steps')
    .select((eb) => [
      eb.ref('case_steps.status').$castTo<Status>().as('status'),
      isoText(eb.ref('at')).as('at'),
      'note',
    ])
    .where('case_id', '=', caseId)
    .orderBy('case_steps.id');
}

const selectCase = (db: Database, { kind, id }: { kind: CaseKind; id: string }) =>
  selectCases(db, kind)
    .select((eb) => [
      'version',
      'user_id as userId',
      jsonObjectFrom(
        eb.selectFrom('users').select(['name', 'locale']).whereRef('users.id', '=', 'user_id'),
      )
        .$notNull()
        .as('resident'),
      jsonArrayFrom(
        selectTimeline(db, id)
          .leftJoin('staff', 'staff.id', 'staff_id')
          .select('staff.name as staffName'),
      ).as('timeline'),
    ])
    .where('id', '=', id);

/** The only way to read a case for an officer, so that no opening goes unaudited. */
export async function openCase(
  { db, clock }: Context,
  kind: CaseKind,
  { id, staffId, fileId }: { id: string; staffId: string; fileId?: string },
  action: 'caseOpened' | 'documentOpened' = 'caseOpened',
): Promise<{ userId: string; case: Case }> {
  const { userId, ...opened } = found(await selectCase(db, { kind, id }).executeTakeFirst());
  await audit(db, { staffId, now: clock.now(), action, subject: opened.reference, fileId });
  return { userId, case: opened };
}

export async function openAttachment(
  context: Context & { fileStore: FileStore },
  kind: CaseKind,
  opening: { id: string; fileId: string; staffId: string },
) {
  const reply = await sendAttachment(context, opening.id, opening.fileId);
  await openCase(context, kind, opening, 'documentOpened');
  return reply;
}

/** Apps choose the ids of new records, and must not choose that of a case of any kind. */
export const hasCase = async (db: Database, id: string) =>
  (await db.selectFrom('cases').select('id').where('id', '=', id).execute()).length > 0;

/** By a normalised reference. */
export const findByCaseReference = (db: Database, code: string) =>
  db
    .selectFrom('cases')
    .select('user_id as userId')
    .where('reference', '=', code.replace(/(.{4})(.{4})$/, '-$1-$2'));
