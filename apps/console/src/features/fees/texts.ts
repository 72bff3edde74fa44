import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    fees: 'Fees and terms',
    hint: 'A change applies to what is ordered from now on. Fees include any VAT.',
    unsaved: (saved: string) => `Not saved. It is still ${saved}.`,
    units: { fils: 'AED', minutes: 'minutes', months: 'months', percent: '%' },
    optional: 'It is offered only while this is set.',
  },
  ar: {
    fees: 'الرسوم والمدد',
    hint: 'يسري التغيير على ما يُطلب من الآن فصاعدًا، والرسوم شاملة للضريبة.',
    unsaved: (saved) => `لم يُحفظ التغيير. القيمة الحالية ${saved}.`,
    units: { fils: 'د.إ', minutes: 'دقيقة', months: 'بالأشهر', percent: '%' },
    optional: 'لا تُتاح الخدمة ما لم تُحدَّد هذه القيمة.',
  },
});
