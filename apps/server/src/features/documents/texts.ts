import { defineTexts } from '@city/domain';

export const TITLES = {
  receipt: { en: 'Receipt', ar: 'إيصال' },
  // The law prescribes these words.
  taxInvoice: { en: 'Tax Invoice', ar: 'فاتورة ضريبية' },
  attempt: { en: 'Payment attempt', ar: 'محاولة دفع' },
};

export const paperTexts = defineTexts({
  en: {
    issuer: 'City Transport',
    until: (day: string) => `until ${day}`,
    validUntil: (day: string) => `Valid until ${day}`,
    holder: 'Name',
    plate: 'Plate',
    expiryDate: 'Expiry date',
    registryCopy: 'A copy of the registry’s record. Where the two differ, the registry’s holds.',
    receiptNumber: 'Number',
    date: 'Date (Dubai time)',
    description: 'Description',
    amount: 'Amount',
    totalWithVat: 'Total, including VAT',
    beforeVat: 'Amount before VAT',
    vat: (rate: string) => `VAT at ${rate}`,
    refundedOn: 'Refunded in full',
    taxNumber: (number: string) => `TRN ${number}`,
    notAReceipt: 'This is not a receipt. No payment has been received for this order.',
  },
  ar: {
    issuer: 'مواصلات المدينة',
    until: (day) => `حتى ${day}`,
    validUntil: (day) => `الصلاحية حتى ${day}`,
    holder: 'الاسم',
    plate: 'اللوحة',
    expiryDate: 'تاريخ الانتهاء',
    registryCopy: 'نسخة من السجل الرسمي، ويُعتمد السجل عند الاختلاف.',
    receiptNumber: 'الرقم',
    date: 'التاريخ (بتوقيت دبي)',
    description: 'البيان',
    amount: 'المبلغ',
    totalWithVat: 'الإجمالي شاملًا الضريبة',
    beforeVat: 'المبلغ قبل الضريبة',
    vat: (rate) => `ضريبة القيمة المضافة ${rate}`,
    refundedOn: 'أُعيد المبلغ كاملًا',
    taxNumber: (number) => `رقم التسجيل الضريبي ${number}`,
    notAReceipt: 'هذا المستند ليس إيصالًا، ولم يُستلم أي مبلغ عن هذا الطلب.',
  },
});
