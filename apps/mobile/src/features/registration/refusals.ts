import type { Explanations } from '@city/client';

export const refusals = {
  notTheOwner: {
    en: 'Only its owner can renew a vehicle, and the registry does not list this one under your Emirates ID.',
    ar: 'لا يجدد الملكية إلا مالك المركبة، وهذه المركبة غير مسجلة بهويتك الإماراتية.',
  },
  insuranceRequired: {
    en: ({ until }, { date }) =>
      `It must be insured until ${date(until)}. Any insurer can do that, and tells the registry itself.`,
    ar: ({ until }, { date }) =>
      `يلزم تأمين سارٍ حتى ${date(until)}. أمّن لدى أي شركة، وهي تبلغ السجل بنفسها.`,
  },
  vehicleTestRequired: {
    en: 'The vehicle must pass a test first.',
    ar: 'يجب أن تجتاز المركبة الفحص الفني أولًا.',
  },
} satisfies Partial<Explanations>;
