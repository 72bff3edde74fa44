import { defineTexts } from '@city/domain';

export const texts = defineTexts({
  en: {
    columns: [
      'Date',
      'Time',
      'Receipt number',
      'Purchase',
      'Details',
      'Status',
      'Price (AED)',
      'Paid (AED)',
      'VAT included (AED)',
    ],
  },
  ar: {
    columns: [
      'التاريخ',
      'الوقت',
      'رقم الإيصال',
      'الخدمة',
      'التفاصيل',
      'الحالة',
      'السعر (د.إ)',
      'المدفوع (د.إ)',
      'الضريبة المشمولة (د.إ)',
    ],
  },
});
