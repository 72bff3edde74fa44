import type { Explanations } from '@city/client';
import { unexpected } from '../../api/index.ts';

export const refusals = {
  priceChanged: {
    en: ({ amountFils }, { money }) =>
      `The price has changed to ${money(amountFils)}. Nothing was charged.`,
    ar: ({ amountFils }, { money }) => `تغيّر السعر إلى ${money(amountFils)}، ولم يُخصم أي مبلغ.`,
  },
  nothingToPay: {
    en: 'There is nothing to pay for this now. Nothing was charged.',
    ar: 'لا يلزم الدفع الآن، ولم يُخصم أي مبلغ.',
  },
  paymentPending: {
    en: 'An earlier payment for this is still open. Finish or cancel it first, so that you do not pay twice.',
    ar: 'هناك عملية دفع سابقة لم تكتمل. أكملها أو ألغِها أولًا حتى لا تدفع مرتين.',
  },
  idempotencyKeyReused: unexpected,
  idempotencyKeyClosed: {
    en: 'The request reached us too late. Nothing was charged.',
    ar: 'وصلنا الطلب متأخرًا، ولم يُخصم أي مبلغ.',
  },
  tooManyDeclines: {
    en: 'Many payments were declined. Use another saved card, or wait a minute. Nothing was charged.',
    ar: 'رُفضت عمليات دفع كثيرة. استخدم بطاقة محفوظة أخرى أو انتظر دقيقة. لم يُخصم أي مبلغ.',
  },
  notRefundable: { en: 'This payment cannot be refunded.', ar: 'لا يمكن استرداد هذه الدفعة.' },
} satisfies Partial<Explanations>;
