import type { Figures } from '@city/contract';
import {
  filsToDecimal,
  formats,
  MONTH_PATTERN,
  normaliseDigits,
  TRANSACTION_KIND_NAMES,
} from '@city/domain';
import { readArguments, type AdminCommand } from '../../platform/admin-command.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import type { BookParts } from './parts.ts';
import { readStatement } from './read-statement.ts';

const { money, month: monthName } = formats.en;

const line = (name: string, cells: string[]) =>
  name.padEnd(20) + cells.map((cell) => cell.padStart(15)).join('');

const row = (name: string, { grossFils, refundsFils, netFils, vatFils }: Figures) =>
  line(name, [grossFils, refundsFils, netFils, vatFils].map(filsToDecimal));

export const statementCommand: AdminCommand<BookParts> = {
  name: 'statement',
  usage: 'YYYY-MM',
  async run(context, args) {
    const month = normaliseDigits(readArguments(this, args, {}).operand).trim();
    if (!MONTH_PATTERN.test(month))
      throw new OperatorError('Give the month as YYYY-MM, such as 2030-01.');
    const { isClosed, total, byService, byDay, reconciled, vatReturn, costs } = await readStatement(
      context,
      month,
    );

    return [
      `Statement for ${monthName(month)}${isClosed ? '' : ', which is not closed yet'}`,
      '',
      line('AED', ['Gross', 'Refunds', 'Net', 'VAT in net']),
      ...byService.map((service) => row(TRANSACTION_KIND_NAMES[service.kind].en, service)),
      row('Total', total),
      '',
      `VAT return, box 1b: amount ${money(vatReturn.amountFils)}, VAT ${money(vatReturn.vatFils)}`,
      `Rewards: ${money(costs.rewards.costFils)} of nol credit, for ${costs.rewards.points} points`,
      `Days reconciled: ${reconciled.days} of ${byDay.length}. Their net is ${money(reconciled.netFils)}, and ${money(reconciled.bankFils)} at the bank.`,
    ].join('\n');
  },
};
