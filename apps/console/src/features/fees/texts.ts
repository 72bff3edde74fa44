import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    fees: 'Fees and terms',
    hint: 'A change applies to what is ordered from now on. Fees include any VAT.',
    units: { fils: 'AED', months: 'months', percent: '%' },
  },
  ar: {
    fees: 'الرسوم والمدد',
    hint: 'يسري التغيير على ما يُطلب من الآن فصاعدًا، والرسوم شاملة للضريبة.',
    units: { fils: 'د.إ', months: 'بالأشهر', percent: '%' },
  },
});
