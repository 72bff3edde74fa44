import type { Explanations } from '@city/client';

export const refusals = {
  eyeTestRequired: {
    en: 'You need a valid eye test before you can renew. Take one at an approved centre, then come back.',
    ar: 'يلزم فحص نظر ساري المفعول قبل التجديد. أجرِ الفحص في مركز معتمد ثم عُد إلى هنا.',
  },
  noLicence: {
    en: 'There is no Dubai driving licence under your Emirates ID.',
    ar: 'لا توجد رخصة قيادة صادرة من دبي مرتبطة بهويتك الإماراتية.',
  },
  roadTestRequired: {
    en: 'This licence expired too long ago to be renewed here. Ask a driving school for a new road test.',
    ar: 'انتهت هذه الرخصة منذ مدة طويلة ولا يمكن تجديدها هنا. راجع معهدًا لتعليم القيادة لإجراء اختبار طريق جديد.',
  },
} satisfies Partial<Explanations>;
