import type { Explanations } from '@city/client';

export const refusals = {
  refundTooLarge: {
    en: ({ leftFils }, { money }) => `Only ${money(leftFils)} is left to refund.`,
    ar: ({ leftFils }, { money }) => `المتبقي القابل للرد هو ${money(leftFils)} فقط.`,
  },
  notRefundableInPart: {
    en: 'This can be refunded only whole, or not at all.',
    ar: 'لا يمكن رد جزء من هذه الدفعة.',
  },
  refundedMeanwhile: {
    en: ({ leftFils }, { money }) =>
      `A refund has been made since you opened this, and ${money(leftFils)} is left. Close this and check the list before making another.`,
    ar: ({ leftFils }, { money }) =>
      `رُدّ مبلغ بعد فتحك هذه النافذة، والمتبقي ${money(leftFils)}. أغلقها وراجع القائمة قبل رد مبلغ آخر.`,
  },
  notRefundable: {
    en: 'What this bought has been used, or sent to an outside system, so it cannot be refunded in full.',
    ar: 'ما اشتُري بهذه الدفعة استُخدم أو أُرسل إلى جهة خارجية، فلا يمكن ردّها كاملة.',
  },
} satisfies Partial<Explanations>;
