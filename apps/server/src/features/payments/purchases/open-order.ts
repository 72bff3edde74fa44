import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { OpenedOrder } from '../../../integrations/gateway/index.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { unlessOutage } from '../../../platform/outside-service.ts';
import { selectPayer, type Payer } from '../../profile/index.ts';
import { cardOfTransaction, decryptCard } from '../cards/saved-cards.ts';
import type { PaymentsContext } from '../context.ts';
import { recordStatus } from '../settlement/settle.ts';
import { storeOrder, type Transaction } from '../transaction.ts';
import { abandonOrder } from './abandon-order.ts';

/** A Transaction with all that the acquirer needs besides, which `payerColumns` add to a query. */
export type Payable = Transaction & { payer: Payer; encrypted_card: Buffer | null };

export const payerColumns = (db: Database) =>
  [
    jsonObjectFrom(selectPayer(db, sql`transactions.user_id`))
      .$notNull()
      .as('payer'),
    cardOfTransaction.as('encrypted_card'),
  ] as const;

/**
 * Only the order that is stored first is ever revealed or charged, and only by the request that
 * stored it. One that loses a race with a replay, or whose reply never reached us, is never paid.
 */
export async function openOrder(context: PaymentsContext, transaction: Payable): Promise<void> {
  const { db, log, settings, gateway } = context;
  const order = await unlessOutage(
    log,
    gateway.createPayment({
      transactionId: transaction.id,
      amountFils: transaction.amount_fils,
      returnUrl: `${settings.PUBLIC_URL}/v1/purchases/${transaction.id}/return`,
      payer: transaction.payer,
      card: decryptCard(context, transaction),
    }),
  );

  if (!order) return abandonOrder(context, transaction);

  const [stored] = await storeOrder(db, {
    id: transaction.id,
    gateway_ref: order.reference,
    pay_url: order.chargeCard ? null : order.payUrl,
  });
  if (stored)
    await chargeSavedCard(context, { ...transaction, gateway_ref: order.reference }, order);
}

async function chargeSavedCard(
  context: PaymentsContext,
  transaction: Transaction,
  { payUrl, chargeCard }: OpenedOrder,
): Promise<void> {
  if (!chargeCard) return;
  const { db, log } = context;
  const answer = await unlessOutage(log, chargeCard());

  if (answer === 'needsPayer') {
    await db
      .updateTable('transactions')
      .set({ pay_url: payUrl })
      .where('id', '=', transaction.id)
      .execute();
  } else if (answer) {
    await recordStatus(context, transaction, answer);
  } else {
    await abandonOrder(context, transaction);
  }
}
