import type { InputOf, Report } from '@city/contract';
import { hasPassed, reopeningDeadline, type Localised } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { Refusal } from '../../platform/refusal.ts';
import { decideCase, readNote, recordStep, type Decision } from '../cases/index.ts';
import { announce } from './announce.ts';
import { listNearby } from './open-report.ts';
import { readReport } from './read-reports.ts';

type Closing = Decision & InputOf<'POST /v1/staff/reports/:id/close'>['body'];

const AUDIT_ACTIONS = { resolved: 'reportResolved', rejected: 'reportRejected' } as const;

const NOT_FIXED: Localised = {
  en: 'Reopened: reported as not fixed.',
  ar: 'أُعيد فتحه بعد الإفادة بأن المشكلة ما زالت قائمة.',
};

export function takeReport(context: Context, decision: Decision): Promise<void> {
  return decideCase(context, 'report', decision, async (tx, { now, ...key }) => {
    const { status } = await readReport(tx, key);
    await recordStep(tx, key.id, { status: 'inProgress', now, staffId: decision.staffId });
    if (status === 'received') await announce(tx, key, now, 'inProgress');
    return { action: 'caseTaken' };
  });
}

export async function closeReports(context: Context, closing: Closing): Promise<void> {
  const { staffId, status, nearby } = closing;
  const note = readNote(closing.note);
  const openIds = new Set((await listNearby(context.db, closing.id)).map(({ id }) => id));
  if (!nearby.every(({ id }) => openIds.has(id))) throw new Refusal('caseChanged');

  const decisions = [closing, ...nearby.map((other) => ({ ...other, staffId }))];
  await decideCase(context, 'report', decisions, async (tx, { now, ...key }) => {
    await recordStep(tx, key.id, { status, now, staffId, note, queue: 'leave' });
    await announce(tx, key, now, status);
    return { action: AUDIT_ACTIONS[status] };
  });
}

export function reopenReport({ db, clock }: Context, key: OwnedKey): Promise<Report> {
  return inUserTransaction(db, key.userId, async (tx) => {
    const now = clock.now();
    const deadline = reopeningDeadline((await readReport(tx, key)).timeline);
    if (!deadline || hasPassed(deadline, now)) throw new Refusal('reportNotReopenable');
    await recordStep(tx, key.id, { status: 'received', now, note: NOT_FIXED, queue: 'return' });
    return announce(tx, key, now, 'reopened');
  });
}
