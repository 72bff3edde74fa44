import type { Explanations } from '@city/client';

export const refusals = {
  messageUnfit: {
    en: ({ maxLength }) => `Write a message of up to ${maxLength} characters.`,
    ar: ({ maxLength }) => `اكتب رسالة لا يزيد عدد أحرفها على ${maxLength}.`,
  },
  tooManyHelpRequests: {
    en: ({ maxRequests }) =>
      `You can make ${maxRequests} requests in 24 hours. Add to an earlier one, or call us.`,
    ar: ({ maxRequests }) =>
      `الحد الأقصى للطلبات خلال 24 ساعة هو ${maxRequests}. أضف إلى طلب سابق أو اتصل بنا.`,
  },
  threadFull: {
    en: 'This request cannot take more messages. Start a new one, or call us.',
    ar: 'لا يتسع هذا الطلب لرسائل أخرى. ابدأ طلبًا جديدًا أو اتصل بنا.',
  },
} satisfies Partial<Explanations>;
