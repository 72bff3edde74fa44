import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../platform/database/connection.ts';
import { unlessOutage } from '../../../platform/outside-service.ts';
import { selectPayer, type Payer } from '../../profile/index.ts';
import { cardOfTransaction, decryptCard } from '../cards/saved-cards.ts';
import type { PaymentsContext } from '../context.ts';
import { recordFailure } from '../settlement/outcomes.ts';
import {
  isHeld,
  selectTransactionBy,
  storeOrder,
  withLock,
  WORKING_COLUMNS,
  type Transaction,
} from '../transaction.ts';

/** A Transaction with all that the acquirer needs besides, which `payerColumns` add to a query. */
export type Payable = Transaction & { payer: Payer; encrypted_card: Buffer | null };

export const payerColumns = (db: Database) =>
  [
    jsonObjectFrom(selectPayer(db, sql`transactions.user_id`))
      .$notNull()
      .as('payer'),
    cardOfTransaction.as('encrypted_card'),
  ] as const;

export const findPayable = (db: Database, key: { id: string } | { gateway_ref: string }) =>
  selectTransactionBy(db, key).select(WORKING_COLUMNS).select(payerColumns(db)).executeTakeFirst();

export const createOrder = (context: PaymentsContext, transaction: Payable) =>
  context.gateway.createPayment({
    transactionId: transaction.id,
    amountFils: transaction.amount_fils,
    isAuthorisation: transaction.held_fils !== null,
    returnUrl: `${context.settings.PUBLIC_URL}/v1/purchases/${transaction.id}/return`,
    payer: transaction.payer,
    card: decryptCard(context, transaction),
  });

/**
 * A saved card's charge has met 3-D Secure, which the pay page cannot resume. Nobody is shown that
 * challenge, so its order can never be paid. A new one takes its place, for the same card.
 */
export async function moveToPayPage(
  context: PaymentsContext,
  { reference }: { reference: string },
): Promise<void> {
  const { db, clock } = context;
  const transaction = await findPayable(db, { gateway_ref: reference });
  if (!transaction || transaction.pay_url) return;

  const isWanted = isHeld(transaction, clock.now());
  const order = isWanted
    ? await unlessOutage(context.log, createOrder(context, transaction))
    : undefined;
  if (order) {
    const page = { gateway_ref: order.reference, pay_url: order.payUrl };
    await storeOrder(context, { id: transaction.id, replaces: reference, ...page });
    return;
  }
  await withLock(context, transaction, async (locked) => {
    if (locked.transaction.gateway_ref === reference)
      await recordFailure(locked, isWanted ? 'bankUnavailable' : 'cancelled');
  });
}
