import type { InputOf } from '@city/contract';
import { linkTo, localise } from '@city/domain';
import type { Context } from '../../../platform/context.ts';
import { found } from '../../../platform/refusal.ts';
import { decideCase, readNote, recordStep, type Decision } from '../../cases/index.ts';
import { notify } from '../../notifications/index.ts';
import { orderCancellation } from '../cancel-fine.ts';
import { lockRow } from '../lock-fine.ts';
import { rejectedNews } from '../news.ts';
import { readDisputedFine } from './open-dispute.ts';

type Closing = Decision & InputOf<'POST /v1/staff/disputes/:id/close'>['body'];

const AUDIT_ACTIONS = { upheld: 'disputeUpheld', rejected: 'disputeRejected' } as const;
const FINE = { en: 'Fine', ar: 'المخالفة' };

export function takeDispute(context: Context, decision: Decision): Promise<void> {
  return decideCase(context, 'dispute', decision, async (tx, { id, now }) => {
    await recordStep(tx, id, { status: 'inProgress', now, staffId: decision.staffId });
    return { action: 'caseTaken' };
  });
}

/** Of an upheld dispute the owner is told once the registry has cancelled the fine. */
export function closeDispute(context: Context, closing: Closing): Promise<void> {
  const { staffId, status } = closing;
  const note = readNote(closing.note);
  return decideCase(context, 'dispute', closing, async (tx, { id, now }) => {
    const fine = found(await lockRow(tx, (await readDisputedFine(tx, id)).id));
    await recordStep(tx, id, { status, now, staffId, note, queue: 'leave' });
    if (status === 'upheld') {
      await orderCancellation(tx, fine.id, note, now);
    } else if (fine.user_id && fine.status !== 'cancelled') {
      const link = linkTo('/fines/:id', { id: fine.id });
      await notify(tx, { userId: fine.user_id, now, link, text: rejectedNews(fine.details, note) });
    }
    const details = localise((locale) => `${FINE[locale]} ${fine.number}`);
    return { action: AUDIT_ACTIONS[status], details };
  });
}
