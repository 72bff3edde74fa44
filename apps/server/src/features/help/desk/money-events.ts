import {
  localise,
  PURCHASE_STANDINGS,
  purchaseStage,
  REFUND_REASON_NAMES,
  STAFF_ROLE_NAMES,
} from '@city/domain';
import { sql } from 'kysely';
import { latestBefore } from '../../../platform/database/pages.ts';
import { correctionText } from '../../history/index.ts';
import {
  isPastRefunding,
  listPaymentsOf,
  listRefundsOf,
  summariseItem,
} from '../../payments/index.ts';
import { confidentialKinds } from '../confidential.ts';
import type { HelpContext } from '../context.ts';
import { factLine, type Happening, type TimelineScope, type TimelineSource } from '../parts.ts';
import { selectDeskRefunds } from './agent-refunds.ts';

const names = {
  duplicate: { en: 'Likely duplicate', ar: 'دفعة مكررة على الأرجح' },
  declined: { en: 'Declined, not charged', ar: 'مرفوضة، لم يُخصم المبلغ' },
  held: { en: 'Hold of', ar: 'حجز بمبلغ' },
  refund: { en: 'Refund', ar: 'رد مبلغ' },
  owed: { en: 'Not sent yet', ar: 'لم يُرسل بعد' },
  sent: { en: 'Sent', ar: 'أُرسل' },
  passedOn: { en: 'Refund passed to finance', ar: 'إحالة طلب رد مبلغ إلى المالية' },
};

const DECISIONS = {
  waiting: { tone: 'warning', name: { en: 'Waiting', ar: 'قيد الانتظار' } },
  approved: { tone: 'good', name: { en: 'Approved', ar: 'مقبول' } },
  declined: { tone: 'bad', name: { en: 'Declined', ar: 'مرفوض' } },
} as const;

type Payment = Awaited<ReturnType<typeof listPaymentsOf>>[number];

function standingOf(line: Payment, now: Date): Happening['standing'] {
  if (line.isLikelyDuplicate) return { tone: 'warning', name: names.duplicate };
  if (line.failureReason === 'declined') return { tone: 'muted', name: names.declined };
  const stage = purchaseStage(line, now);
  return stage === 'delivered' ? undefined : PURCHASE_STANDINGS[stage];
}

async function toEvent(context: HelpContext, line: Payment): Promise<Happening> {
  const { id: lineId, amountFils, leftFils, heldFils } = line;
  const isRefundable = leftFils > 0 && !(await isPastRefunding(context, line));
  return {
    at: line.datedAt,
    title: localise((locale) => summariseItem(context.products, line.item, locale).title),
    detail: factLine((locale, { code, money }) => [
      summariseItem(context.products, line.item, locale).detail,
      correctionText(context.products, line, locale),
      heldFils !== null && `${names.held[locale]} ${money(heldFils)}`,
      line.cardDigits && code(`•••• ${line.cardDigits}`),
      line.receiptRef && code(line.receiptRef),
    ]),
    amountFils,
    standing: standingOf(line, context.clock.now()),
    refundable: isRefundable ? { lineId, leftFils } : undefined,
  };
}

/** A fee would tell one type of permit from another, and so would a payment with its amount left out. */
const openPart = (context: HelpContext, scope: TimelineScope) => ({
  ...scope,
  exceptKinds: confidentialKinds(context),
});

const payments: TimelineSource<HelpContext> = {
  group: 'money',
  read: async (context, scope, page) =>
    Array.fromAsync(await listPaymentsOf(context.db, openPart(context, scope), page), (line) =>
      toEvent(context, line),
    ),
};

const refunds: TimelineSource<HelpContext> = {
  group: 'money',
  read: async (context, scope, page) =>
    (await listRefundsOf(context.db, openPart(context, scope), page)).map(
      ({ orderedAt, refundedAt, amountFils, reason, receiptRef, creditNoteRef }) => ({
        at: orderedAt,
        title: names.refund,
        detail: factLine((locale, { code, dateTime }) => [
          REFUND_REASON_NAMES[reason][locale],
          receiptRef && code(receiptRef),
          creditNoteRef && code(creditNoteRef),
          refundedAt && dateTime(refundedAt),
        ]),
        amountFils,
        standing: refundedAt
          ? { tone: 'good', name: names.sent }
          : { tone: 'primary', name: names.owed },
      }),
    ),
};

const passedRefunds: TimelineSource = {
  group: 'money',
  async read({ db }, { anyUserId }, page) {
    const rows = await selectDeskRefunds(db)
      .select(['desk_refunds.status', 'decision_reason as answer'])
      .where('desk_refunds.user_id', '=', anyUserId)
      .where('desk_refunds.status', '<>', 'made')
      .$narrowType<{ status: keyof typeof DECISIONS }>()
      .$call(latestBefore(sql`asked_at`, page))
      .execute();
    return rows.map(({ askedAt, receiptRef, agentName, reason, answer, amountFils, status }) => ({
      at: askedAt,
      title: names.passedOn,
      detail: factLine((locale, { code }) => [
        code(receiptRef),
        `${agentName}: ${reason}`,
        answer && `${STAFF_ROLE_NAMES.finance[locale]}: ${answer}`,
      ]),
      amountFils,
      standing: DECISIONS[status],
    }));
  },
};

export const moneySources = [refunds, passedRefunds, payments];
