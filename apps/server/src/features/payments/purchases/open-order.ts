import { Outage, unlessOutage } from '../../../platform/outside-service.ts';
import type { PaymentsContext } from '../context.ts';
import { recordStatus } from '../settlement/settle.ts';
import { storeOrder } from '../transaction.ts';
import { abandonOrder, failUnopened } from './abandon-order.ts';
import { createOrder, type Payable } from './create-order.ts';

/**
 * Only the order that is stored first is ever revealed or charged, and only by the request that
 * stored it. One that loses a race with a replay, or whose reply never reached us, is never paid.
 */
export async function openOrder(context: PaymentsContext, transaction: Payable): Promise<void> {
  const order = await createOrder(context, transaction).catch(async (error: unknown) => {
    if (!(error instanceof Outage)) throw error;
    context.log.warn({ err: error }, 'an order could not be opened');
    await failUnopened(context, transaction, error);
    return undefined;
  });
  if (!order) return;

  const { reference, payUrl, chargeCard } = order;
  const isStored = await storeOrder(context, {
    id: transaction.id,
    replaces: null,
    gateway_ref: reference,
    pay_url: chargeCard ? null : payUrl,
  });
  if (!isStored || !chargeCard) return;

  const charged = { ...transaction, gateway_ref: reference };
  const answer = await unlessOutage(context.log, chargeCard());
  await (answer ? recordStatus(context, charged, answer) : abandonOrder(context, charged));
}
