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
      'Plate',
      'Zone',
      'From',
      'Until',
    ],
    statement: 'Statement of payments',
    statementColumns: ['Date', 'Receipt', 'Purchase', 'VAT included', 'Paid'],
    allMonths: 'All months',
    total: 'Total',
    correctedTo: (subject: string) => `Corrected to ${subject}`,
    afterRefund: (amount: string) => `After a refund of ${amount}`,
    statementNote: (moment: string) =>
      `As of ${moment}, Dubai time. This is not a tax invoice: each payment has its own.`,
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
      'اللوحة',
      'المنطقة',
      'من',
      'حتى',
    ],
    statement: 'كشف المدفوعات',
    statementColumns: ['التاريخ', 'الإيصال', 'الخدمة', 'الضريبة المشمولة', 'المدفوع'],
    allMonths: 'كل الأشهر',
    total: 'الإجمالي',
    correctedTo: (subject) => `صُحّح إلى ${subject}`,
    afterRefund: (amount) => `بعد استرداد ${amount}`,
    statementNote: (moment) =>
      `حتى ${moment} بتوقيت دبي. هذا الكشف ليس فاتورة ضريبية، فلكل دفعة فاتورتها.`,
  },
});
