import { formats } from '@city/domain';
import { readArguments, type AdminCommand } from '../../../platform/admin-command.ts';
import { OperatorError } from '../../../platform/operator-error.ts';
import type { PaymentParts } from '../parts.ts';
import { findTransaction, readReceiptRef, withLock } from '../transaction.ts';
import { grantRefund } from './refund.ts';

export const refundCommand: AdminCommand<PaymentParts> = {
  name: 'refund',
  usage: 'RECEIPT',
  async run(context, args) {
    const receiptRef = readReceiptRef(readArguments(this, args, {}).operand);
    const transaction = await findTransaction(context.db, { receipt_ref: receiptRef });
    if (!transaction) throw new OperatorError(`No payment has the receipt number ${receiptRef}.`);
    await withLock(context, transaction, grantRefund);
    return `A refund of ${formats.en.money(transaction.amount_fils)} is ordered for ${receiptRef}.`;
  },
};
