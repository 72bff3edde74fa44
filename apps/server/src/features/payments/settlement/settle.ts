import type { PaymentStatus } from '../../../integrations/gateway/index.ts';
import { recordAuthorisation, recordCapture } from '../captures/record-outcomes.ts';
import { saveCardIfAsked } from '../cards/saved-cards.ts';
import type { PaymentsContext } from '../context.ts';
import { moveToPayPage } from '../purchases/create-order.ts';
import { recordReturns } from '../refunds/record-returns.ts';
import { isHeld, withLock, type Locked, type Transaction } from '../transaction.ts';
import { announceFailure } from './announce-failure.ts';
import { recordFailure, recordPayment, releaseHold } from './outcomes.ts';

/**
 * Brings a Transaction into line with the gateway, believing only what it fetches from there.
 * The pay page's return, the webhook, the poller and refunds all end here, in any order or at once.
 */
async function settle(context: PaymentsContext, seen: Transaction): Promise<void> {
  if (seen.status === 'refunded') return;
  const isGivenUp = seen.status === 'pending' && !isHeld(seen, context.clock.now());
  const reference = isGivenUp ? await giveUp(context, seen) : seen.gateway_ref;
  if (!reference) return;

  if (isGivenUp) await context.gateway.cancel(reference);
  await recordStatus(context, seen, await context.gateway.getStatus(reference));
}

/** For callers who must carry on whatever happens. The poller tries until there is a final state. */
export async function settleOrLeaveToPoller(
  context: PaymentsContext,
  transaction: Transaction,
): Promise<void> {
  try {
    await settle(context, transaction);
  } catch (err) {
    context.log.error({ err, transactionId: transaction.id }, 'a payment could not be settled yet');
  }
}

/** Releases the hold before the gateway is called. Resolves to the order still to be closed, if any. */
function giveUp(context: PaymentsContext, seen: Transaction): Promise<string | null> {
  return withLock(context, seen, async (locked) => {
    const reference = locked.transaction.gateway_ref;
    await announceFailure(locked, 'cancelled');
    await (reference ? releaseHold(locked) : recordFailure(locked, 'cancelled'));
    return reference;
  });
}

export async function recordStatus(
  context: PaymentsContext,
  seen: Transaction,
  payment: PaymentStatus,
): Promise<void> {
  const { settings } = context;
  const { state } = payment;
  if (state === 'pending') return;
  if (state === 'challenged') return seen.pay_url ? undefined : moveToPayPage(context, payment);

  await withLock(context, seen, async ({ update, ...held }) => {
    if (held.transaction.gateway_ref !== payment.reference) return;
    // Whatever the outcome, it is saved with the card, in the same statement.
    const locked: Locked = {
      ...held,
      update: (changes) => update({ ...changes, card_digits: payment.cardDigits }),
    };
    // The buyer's own cancellation releases the hold first, so this one followed a lost charge.
    if (state === 'cancelled' && isHeld(locked.transaction, locked.now))
      return recordFailure(locked, 'bankUnavailable');
    if (state === 'cancelled' || state === 'declined') return recordFailure(locked, state);
    await saveCardIfAsked(context, locked, payment.card);
    if (state === 'authorised') return recordAuthorisation(locked, payment);
    if (locked.transaction.status === 'authorised') return recordCapture(locked, payment, settings);
    return recordPayment(locked, payment, settings);
  });
  if (payment.returnedFils > 0)
    await withLock(context, seen, (locked) => recordReturns(locked, payment, settings));
}
