import { formats, normaliseDigits, readDirhams } from '@city/domain';
import { readArguments, type AdminCommand } from '../../../platform/admin-command.ts';
import { OperatorError } from '../../../platform/operator-error.ts';
import type { PaymentParts } from '../parts.ts';
import {
  findTransaction,
  kindsText,
  readReceiptRef,
  withLock,
  type Locked,
} from '../transaction.ts';
import { grantPart, grantRefund } from './grant-refund.ts';

const OPTIONS = { amount: { type: 'string' }, line: { type: 'string' } } as const;
const { date, money } = formats.en;

function chooseLine({ lines }: Locked, number = lines.length === 1 ? '1' : '') {
  const line = lines[Number(normaliseDigits(number)) - 1];
  if (line) return line;
  const choices = lines.map(
    (each, index) =>
      `\n  --line ${index + 1}: ${kindsText([each], 'en')}, ${money(each.amount_fils)}`,
  );
  throw new OperatorError(`Say which line to refund:${choices.join('')}`);
}

function grant(locked: Locked, { amount, line }: { amount?: string; line?: string }) {
  if (amount === undefined)
    return grantRefund(locked, line === undefined ? undefined : [chooseLine(locked, line)]);
  const amountFils = readDirhams(amount);
  if (!amountFils) throw new OperatorError('--amount takes dirhams above zero, such as 3.50.');
  return grantPart(locked, chooseLine(locked, line), amountFils);
}

export const refundCommand: AdminCommand<PaymentParts> = {
  name: 'refund',
  usage: 'RECEIPT [--amount 3.50] [--line 2]',
  async run(context, args) {
    const { operand, values } = readArguments(this, args, OPTIONS);
    const receiptRef = readReceiptRef(operand);
    const transaction = await findTransaction(context.db, { receipt_ref: receiptRef });
    if (!transaction) throw new OperatorError(`No payment has the receipt number ${receiptRef}.`);

    const ordered = await withLock(context, transaction, (locked) => grant(locked, values));
    if (!ordered) return `Nothing of that is left to refund on ${receiptRef}.`;
    const wait = ordered.waitsUntil
      ? ` It will be sent on ${date(ordered.waitsUntil)}, once the payment has settled.`
      : '';
    return `A refund of ${money(ordered.amountFils)} is ordered for ${receiptRef}.${wait}`;
  },
};
