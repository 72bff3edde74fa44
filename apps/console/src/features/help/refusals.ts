import type { Explanations } from '@city/client';

export const refusals = {
  messageUnfit: {
    en: ({ maxLength }) => `Write a reply of up to ${maxLength} characters.`,
    ar: ({ maxLength }) => `اكتب ردًا لا يزيد عدد أحرفه على ${maxLength}.`,
  },
  overRefundLimit: {
    en: ({ allowedFils }, { money }) =>
      `You may refund ${money(allowedFils)} of this payment today. Lower the amount, or pass it to finance.`,
    ar: ({ allowedFils }, { money }) =>
      `يمكنك رد ${money(allowedFils)} من هذه الدفعة اليوم. خفّض المبلغ أو أحِله إلى المالية.`,
  },
  ownRefundRequest: {
    en: 'You asked for this refund, so a colleague in finance must approve it.',
    ar: 'أنت من طلب رد هذا المبلغ، لذا يجب أن يوافق عليه زميل في المالية.',
  },
  refundAlreadyPassed: {
    en: 'A refund of this payment is already waiting for finance.',
    ar: 'يوجد طلب رد لهذه الدفعة بانتظار المالية.',
  },
} satisfies Partial<Explanations>;
